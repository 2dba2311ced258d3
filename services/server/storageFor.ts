import type { KeyValueStorage } from '../storage/types';
import type { Services } from '../types';

type Stores = Pick<Services, 'secrets' | 'storage' | 'cacheStorage'>;

/** Fit for a keychain or a file name, and never the start of another server's prefix. */
function prefixOf(serverUrl: string): string {
  return `${serverUrl.replace(/[^a-z\d.-]/gi, (sign) => `_${sign.charCodeAt(0).toString(16)}`)}__`;
}

function prefixed(store: KeyValueStorage, prefix: string): KeyValueStorage {
  return {
    getItem: (key) => store.getItem(prefix + key),
    setItem: (key, value) => store.setItem(prefix + key, value),
    removeItem: (key) => store.removeItem(prefix + key),
  };
}

/** One server's share of the device, so that no token, guest or edit can reach another server. */
export function storageFor(serverUrl: string, { secrets, storage, cacheStorage }: Stores): Stores {
  const prefix = prefixOf(serverUrl);
  return {
    secrets: prefixed(secrets, prefix),
    cacheStorage: prefixed(cacheStorage, prefix),
    storage: {
      ...prefixed(storage, prefix),
      getAllKeys: async () =>
        (await storage.getAllKeys())
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
    },
  };
}
