import { useInfiniteQuery } from '@tanstack/react-query';
import type { Entry } from '@turnlark/rules/types/entry';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServices } from '@/services/ServicesContext';
import { doneQuery } from './engine/queries';
import { showDone } from './engine/shownLine';
import { loadStateOf, type LoadState } from './loadState';
import { useShownLine } from './useShownLine';

export interface DoneEntries extends LoadState {
  /** Served, cancelled and no-show guests, newest first. */
  entries: Entry[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

export function useDoneEntries(): DoneEntries {
  const { line } = useShownLine();
  const query = useInfiniteQuery(doneQuery(useServices().api, useCurrentLocation().id));
  const { hasNextPage, isFetching, fetchNextPage } = query;
  return {
    entries: showDone(line, query.data),
    hasMore: hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (hasNextPage && !isFetching) void fetchNextPage();
    },
    ...loadStateOf(query),
  };
}
