/** A phone app has no tab to close or reload; the browser's version is beside this file. */
export function useUnloadWarning(_active: boolean): void {}
