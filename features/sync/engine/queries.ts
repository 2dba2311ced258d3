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
import type { Api } from '@/services/api/types';

export type DonePages = InfiniteData<LineView>;

export function doneQuery(
  api: Api,
  locationId: string,
): UseInfiniteQueryOptions<LineView, Error, DonePages, QueryKey, string | null> {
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

export function detailQuery(api: Api, entryId: string): UseQueryOptions<EntryDetail> {
  return { queryKey: ['entry', entryId], queryFn: () => api.call('getEntry', { id: entryId }) };
}

/** Reads threads and histories again: those of the given entries, or all. */
export async function refreshDetails(queryClient: QueryClient, entryIds?: string[]): Promise<void> {
  const filters: QueryFilters = {
    queryKey: ['entry'],
    predicate: ({ queryKey }) => entryIds?.includes(String(queryKey[1])) ?? true,
  };
  // Invalidating alone would let a first read that is under way finish with older data.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
