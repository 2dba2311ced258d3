import type { Query, QueryClient } from '@tanstack/react-query';
import type { Entry, EntryDetail } from '@turnlark/rules/types/entry';
import type { PastDraw } from '@turnlark/rules/types/shift';
import type { CachedLine } from './cachedLine';
import { readAgain, type DonePages } from './queries';

/** Gives a guest's anonymized form if they have one, and otherwise the same object. */
type Blank = <Guest extends { id: string }>(guest: Guest) => Guest;

/** Every kind of query that lists guests, and where it has them. Their keys go on with a location. */
const LISTS: Record<string, (data: never, blank: Blank) => unknown> = {
  line: (line: CachedLine, blank) => ({
    ...line,
    rows: line.rows.map((row) => ({ ...row, entry: blank(row.entry) })),
  }),
  done: (history: DonePages, blank) => ({
    ...history,
    pages: history.pages.map((page) => ({ ...page, entries: page.entries.map(blank) })),
  }),
  doneSearch: (found: DonePages, blank) => ({
    ...found,
    pages: found.pages.map((page) => ({
      ...page,
      entries: page.entries.filter((entry) => blank(entry) === entry),
    })),
  }),
  appointments: (day: { entries: Entry[] }, blank) => ({ ...day, entries: day.entries.map(blank) }),
  draws: (draws: PastDraw[], blank) =>
    draws.map((draw) => ({ ...draw, winners: draw.winners.map(blank) })),
};

/** Unlike the line and its history, these are not compared with the server's revision. */
const READ_ON_DEMAND = ['entry', 'doneSearch', 'appointments', 'draws', 'prefill'];

const kindOf = ({ queryKey }: Query): string => String(queryKey[0]);
const isUnwatched = (query: Query): boolean => query.getObserversCount() === 0;

function blankQuery(queryClient: QueryClient, query: Query, erased: Map<string, Entry>): void {
  const { queryKey, state } = query;
  const write = (data: unknown): unknown =>
    queryClient.setQueryData(queryKey, (cached) => (cached === undefined ? undefined : data), {
      updatedAt: state.dataUpdatedAt,
    });
  if (!state.data) return;

  if (kindOf(query) === 'entry') {
    const entry = erased.get(String(queryKey[1]));
    const detail = { ...(state.data as EntryDetail), ...entry, guestUrl: null, messages: [] };
    if (entry) write(queryKey[2] === 'waiver' ? null : detail);
    return;
  }

  let holdsAny = false;
  const data = LISTS[kindOf(query)]?.(state.data as never, (guest) => {
    const entry = erased.get(guest.id);
    holdsAny ||= entry !== undefined;
    return entry ? { ...guest, ...entry, guestUrl: null } : guest;
  });
  if (holdsAny) write(data);
}

/** Puts anonymized entries in place of what was known of them, without waiting for the network. */
export function blankCachedGuests(queryClient: QueryClient, erased: Map<string, Entry>): void {
  // A search's key may be the guest's name.
  queryClient.removeQueries({ queryKey: ['doneSearch'], predicate: isUnwatched });
  for (const query of queryClient.getQueryCache().getAll()) {
    const blank = (): void => blankQuery(queryClient, query, erased);
    blank();
    // A read that is under way may be older, and would bring them back.
    if (query.state.fetchStatus === 'fetching') void query.promise?.then(blank, blank);
  }
  void queryClient.invalidateQueries({ queryKey: ['prefill'] });
}

/** After missed events anyone may have been anonymized, so what is on no screen is dropped. */
export function distrustCachedGuests(queryClient: QueryClient): void {
  queryClient.removeQueries({
    predicate: (query) => READ_ON_DEMAND.includes(kindOf(query)) && isUnwatched(query),
  });
  const watched = { predicate: (query: Query) => READ_ON_DEMAND.includes(kindOf(query)) };
  void readAgain(queryClient, watched);
}

export function keepGuestsOnlyAt(queryClient: QueryClient, locationIds: unknown[]): void {
  queryClient.removeQueries({
    predicate: (query) => kindOf(query) in LISTS && !locationIds.includes(query.queryKey[1]),
  });
}
