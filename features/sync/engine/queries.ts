import type {
  InfiniteData,
  QueryClient,
  QueryFilters,
  QueryKey,
  UseInfiniteQueryOptions,
  UseQueryOptions,
} from '@tanstack/react-query';
import type { EntryDetail } from '@turnlark/rules/types/entry';
import type { LineView } from '@turnlark/rules/types/line';
import type { SignedWaiver } from '@turnlark/rules/waiver';
import type { Api } from '@/services/api/types';

export type DonePages = InfiniteData<LineView>;

type DoneQuery = UseInfiniteQueryOptions<LineView, Error, DonePages, QueryKey, string | null>;

const TYPING_PAUSE_MS = 200;

export function doneQuery(api: Api, locationId: string): DoneQuery {
  return {
    queryKey: ['done', locationId],
    queryFn: ({ pageParam }) =>
      api.call('listEntries', {
        id: locationId,
        input: { view: 'done', cursor: pageParam ?? undefined },
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
  };
}

/** The server reads only so much history per call, so a page here goes on until it has a match. */
export function doneSearchQuery(api: Api, locationId: string, search: string): DoneQuery {
  return {
    ...doneQuery(api, locationId),
    queryKey: ['doneSearch', locationId, search],
    staleTime: 0,
    queryFn: async ({ pageParam, signal }) => {
      if (!pageParam) await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      let cursor = pageParam ?? undefined;
      while (!signal.aborted) {
        const input = { view: 'done', search, cursor } as const;
        const page = await api.call('listEntries', { id: locationId, input });
        if (page.entries.length > 0 || !page.nextCursor) return page;
        cursor = page.nextCursor;
      }
      throw new Error('Another search took over.');
    },
  };
}

export function detailQuery(api: Api, entryId: string): UseQueryOptions<EntryDetail> {
  return { queryKey: ['entry', entryId], queryFn: () => api.call('getEntry', { id: entryId }) };
}

export function waiverQuery(api: Api, entryId: string): UseQueryOptions<SignedWaiver | null> {
  return {
    queryKey: ['entry', entryId, 'waiver'],
    queryFn: () => api.call('getWaiver', { id: entryId }),
  };
}

/** Reads the threads, histories and waivers of these entries again. */
export function refreshDetails(queryClient: QueryClient, entryIds: string[]): Promise<void> {
  return readAgain(queryClient, {
    queryKey: ['entry'],
    predicate: ({ queryKey }) => entryIds.includes(String(queryKey[1])),
  });
}

export async function readAgain(queryClient: QueryClient, filters: QueryFilters): Promise<void> {
  // Invalidating alone would let a first read that is under way finish with older data.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
