import type { KeyedList } from './listKeys';

/** A phone moves the focus by itself; the browser's version is beside this file. */
export function useListKeys(_list: KeyedList): void {}
