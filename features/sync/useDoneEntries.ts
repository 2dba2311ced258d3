import { useInfiniteQuery } from '@tanstack/react-query';
import type { Entry } from '@turnlark/rules/types/entry';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServices } from '@/services/ServicesContext';
import { doneQuery, doneSearchQuery } from './engine/queries';
import { showDone, showMatches } from './engine/shownLine';
import { loadStateOf, type LoadState } from './loadState';
import { useIsOnline } from './useIsOnline';
import { useShownLine } from './useShownLine';

export interface DoneEntries extends LoadState {
  /** Served, cancelled and no-show guests, newest first. */
  entries: Entry[];
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore(): void;
}

/** A search shows the matches on this device at once, and the server adds older ones. */
export function useDoneEntries(typedSearch = ''): DoneEntries {
  const search = typedSearch.trim();
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const { line } = useShownLine();
  const isOnline = useIsOnline();
  const history = useInfiniteQuery(doneQuery(api, id));
  const asksServer = search !== '' && isOnline && history.hasNextPage;
  const found = useInfiniteQuery({ ...doneSearchQuery(api, id, search), enabled: asksServer });

  const done = showDone(line, history.data);
  const entries = search ? showMatches(line, done, found.data, search) : done;
  const query = asksServer ? found : history;
  const { hasNextPage, isFetching, fetchNextPage } = query;
  const hasMore = hasNextPage && (asksServer || !search);
  return {
    entries,
    hasMore,
    isLoadingMore: asksServer ? isFetching : query.isFetchingNextPage,
    loadMore: () => {
      if (hasMore && !isFetching) void fetchNextPage();
    },
    ...loadStateOf(search && entries.length > 0 ? history : query),
  };
}
