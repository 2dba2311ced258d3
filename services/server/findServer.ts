import { getItem, setItemAsync } from 'expo-secure-store';
import type { Services } from '../types';
import { checkHealth } from './checkHealth';
import { storageFor } from './storageFor';

const KEY = 'turnlark.server';

function savedUrl(): string | null {
  try {
    return getItem(KEY);
  } catch {
    // A keychain that was restored to another phone cannot be read.
    return null;
  }
}

/** A phone talks to the server its user chose, or else to the one that the build names. */
export function findServer(connect: (serverUrl: string) => Services): Services {
  let chosen = bind(savedUrl() || process.env.EXPO_PUBLIC_SERVER_URL || undefined);

  async function choose(url: string): Promise<Services> {
    await setItemAsync(KEY, url);
    chosen = bind(url);
    return chosen;
  }

  function bind(url: string | undefined): Services {
    const services = connect(url ?? '');
    return {
      ...services,
      ...storageFor(url ?? '', services),
      serverChoice: { url, check: checkHealth, choose, lastChosen: () => chosen },
    };
  }

  return chosen;
}
