/** On a phone a gesture cancels the press under it; the browser's version is beside this file. */
export function ignoreClick(): void {}
