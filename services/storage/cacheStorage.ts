import { File, Paths } from 'expo-file-system';
import type { KeyValueStorage } from './types';

/** Files, because an AsyncStorage row holds only 2 MB on Android. */
export const cacheStorage: KeyValueStorage = {
  getItem: async (key) => {
    const file = new File(Paths.cache, key);
    return file.exists ? file.text() : null;
  },
  setItem: async (key, value) => {
    const file = new File(Paths.cache, key);
    file.create({ overwrite: true });
    file.write(value);
  },
  removeItem: async (key) => {
    const file = new File(Paths.cache, key);
    if (file.exists) file.delete();
  },
};
