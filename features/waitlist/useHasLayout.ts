/** A phone keeps a covered screen laid out; the browser's version is beside this file. */
export function useHasLayout(): boolean {
  return true;
}
