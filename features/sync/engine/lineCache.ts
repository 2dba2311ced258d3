import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { Entry } from '@turnlark/rules/types/entry';
import type { LineEvent } from '@turnlark/rules/types/line';
import type { Api } from '@/services/api/types';
import { nextTask } from '@/services/nextTask';
import {
  fromSnapshot,
  withEntries,
  withEvents,
  withoutHistory,
  type CachedLine,
} from './cachedLine';
import type { ServerClock } from './serverClock';

/** One location's line in the query cache, and every way it changes. */
export interface LineCache {
  query: UseQueryOptions<CachedLine>;
  read(): CachedLine | undefined;
  takeEvent(event: LineEvent): void;
  takeAnswer(entry: Entry, revision: number): void;
  takeHistory(revision: number): void;
  /** Notes that the server has reached this revision. */
  expect(revision: number): void;
  /** Applies the events that are waiting. False if some are still missing. */
  catchUp(): boolean;
  /** Reads the line again unless it has this revision. Resolves even if that fails. */
  reach(revision: number): Promise<void>;
}

export function createLineCache(
  locationId: string,
  api: Api,
  queryClient: QueryClient,
  clock: ServerClock,
): LineCache {
  const queryKey = ['line', locationId];
  const events = new Map<number, LineEvent>();
  let expected = 0;

  const read = (): CachedLine | undefined => queryClient.getQueryData(queryKey);

  function update(change: (line: CachedLine) => CachedLine): void {
    const line = read();
    const changed = line && change(line);
    if (changed !== line) queryClient.setQueryData(queryKey, changed);
  }

  async function fetchLine(): Promise<CachedLine> {
    // The snapshot will include all that was heard before asking for it.
    events.clear();
    expected = 0;
    const revisionBefore = read()?.revision ?? 0;
    const view = await api.call('listEntries', { id: locationId, input: { view: 'line' } });
    clock.correct(view.now);
    await nextTask();
    // Revisions go back only when the server's database was restored from a backup.
    const previous = view.revision < revisionBefore ? undefined : read();
    return withEvents(fromSnapshot(view, previous), events);
  }

  function expect(revision: number): void {
    expected = Math.max(expected, revision);
  }

  function catchUp(): boolean {
    update((line) => withEvents(line, events));
    const isCurrent = (read()?.revision ?? -1) >= expected;
    // A snapshot on its way may be older than these events, and will need them again.
    if (isCurrent && !queryClient.isFetching({ queryKey })) events.clear();
    return isCurrent;
  }

  // Entries are shared by id here; the default would compare them by index.
  const query = { queryKey, queryFn: fetchLine, staleTime: Infinity, structuralSharing: false };

  async function reach(revision: number): Promise<void> {
    const isBehind = (): boolean => (read()?.revision ?? revision) < revision;
    const refetch = (): Promise<void> => queryClient.prefetchQuery({ ...query, staleTime: 0 });
    // The first may only join a read that began too early.
    if (isBehind() && queryClient.isFetching({ queryKey })) await refetch();
    if (isBehind()) await refetch();
  }

  return {
    query,
    reach,
    read,
    expect,
    catchUp,
    takeEvent: (event) => {
      events.set(event.payload.revision, event);
      expect(event.payload.revision);
    },
    takeAnswer: (entry, revision) => update((line) => withEntries(line, [entry], revision)),
    takeHistory: (revision) => update((line) => withoutHistory(line, revision)),
  };
}
