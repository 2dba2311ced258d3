import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
  type PersistedClient,
  type PersistedQueryClientSaveOptions,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { DAY_MS } from '@turnlark/rules/time';
import { shallowEqual } from 'react-redux';
import type { KeyValueStorage } from '@/services/storage/types';
import { stringifyInSlices } from './stringifyInSlices';

/** Raise this when the shape of cached data changes. */
const CACHE_VERSION = 1;
const MAX_AGE_MS = 30 * DAY_MS;

/** The queries that an offline start needs, by the first part of their key. */
const KEPT_OFFLINE: unknown[] = ['account', 'line', 'done'];

const FREE_OF_GUESTS: unknown[] = ['account', 'kiosk'];

interface SavedCache {
  /** Loads what this member left on the device, and keeps it current from then on. */
  open(memberId: string): Promise<void>;
  close(): void;
  wipe(): Promise<void>;
  /** Spares the member's role and locations, without which the app cannot open offline. */
  wipeGuests(): Promise<void>;
}

/** Any query's every step asks for a save, and a long line is megabytes to write. */
function savingOnlyChanges(persister: Persister): Persister {
  let saved: unknown[] = [];
  return {
    ...persister,
    persistClient: (client) => {
      const data = client.clientState.queries.map(({ state }) => state.data);
      if (shallowEqual(data, saved)) return;
      saved = data;
      return persister.persistClient(client);
    },
    removeClient: () => {
      saved = [];
      return persister.removeClient();
    },
  };
}

/** The copy is only a convenience: the app carries on when it cannot be read or written. */
export function createSavedCache(queryClient: QueryClient, storage: KeyValueStorage): SavedCache {
  let wipes = 0;

  /** A save that signing out overtakes must not bring the guests back. */
  async function serialize(client: PersistedClient): Promise<string> {
    const wipesBefore = wipes;
    const text = await stringifyInSlices(client);
    return wipes === wipesBefore ? text : '';
  }

  const persister = savingOnlyChanges(
    createAsyncStoragePersister({ storage, key: 'turnlark.cache', serialize }),
  );
  let saving: PersistedQueryClientSaveOptions | undefined;
  let stopSaving: (() => void) | undefined;
  KEPT_OFFLINE.forEach((kind) => queryClient.setQueryDefaults([kind], { gcTime: Infinity }));

  return {
    open: async (memberId) => {
      const options = { queryClient, persister, buster: `${CACHE_VERSION} ${memberId}` };
      await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => undefined);
      await queryClient.invalidateQueries({ refetchType: 'none' });
      stopSaving?.();
      saving = {
        ...options,
        dehydrateOptions: {
          // The default leaves out a query whose last fetch failed, as they all do offline.
          shouldDehydrateQuery: ({ queryKey, state }) =>
            KEPT_OFFLINE.includes(queryKey[0]) && state.data !== undefined,
        },
      };
      stopSaving = persistQueryClientSubscribe(saving);
    },
    close: () => stopSaving?.(),
    wipe: async () => {
      // Cleared while still subscribed, so that a throttled save has nothing left to write.
      queryClient.clear();
      wipes += 1;
      stopSaving?.();
      await Promise.allSettled([persister.removeClient()]);
    },
    wipeGuests: async () => {
      const queries = queryClient.getQueryCache();
      const withGuests = queries.findAll({
        predicate: ({ queryKey }) => !FREE_OF_GUESTS.includes(queryKey[0]),
      });
      queryClient.getMutationCache().clear();
      if (withGuests.length === 0) return;
      withGuests.forEach((query) => queries.remove(query));
      wipes += 1;
      await Promise.allSettled([persister.removeClient()]);
      if (saving) void persistQueryClientSave(saving);
    },
  };
}
