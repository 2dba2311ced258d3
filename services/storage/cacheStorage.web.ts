import { del, get, set } from 'idb-keyval';
import type { KeyValueStorage } from './types';

/** IndexedDB, because a long line would fill the localStorage that queued edits need. */
export const cacheStorage: KeyValueStorage = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
};
