import type { Entry, EntryStatus, Instant } from '../types/entry';

export type RankKey = Pick<Entry, 'priority' | 'sortKey' | 'id'>;

/** The gap left between sort keys that would otherwise tie, in seconds. */
export const SORT_STEP = 0.0001;

export function isAwaitingTurn({ status }: { status: EntryStatus }): boolean {
  return status === 'waiting' || status === 'notified' || status === 'confirmed';
}

/** Has a position. */
export function isRanked(entry: Pick<Entry, 'status' | 'joinedAt'>): boolean {
  return isAwaitingTurn(entry) && entry.joinedAt !== null;
}

/** A booking that has not entered the line. */
export function isUpcoming(entry: Pick<Entry, 'status' | 'joinedAt'>): boolean {
  return isAwaitingTurn(entry) && entry.joinedAt === null;
}

/** Ranked, upcoming or being served. */
export function isLive(entry: { status: EntryStatus }): boolean {
  return isAwaitingTurn(entry) || entry.status === 'serving';
}

export function endedAt(entry: Pick<Entry, 'servedAt' | 'cancelledAt'>): Instant | null {
  return entry.servedAt ?? entry.cancelledAt;
}

export function compareText(a: string | null, b: string | null): number {
  return a === b ? 0 : (a ?? '') < (b ?? '') ? -1 : 1;
}

export function compareRank(a: RankKey, b: RankKey): number {
  return (
    Number(b.priority) - Number(a.priority) || a.sortKey - b.sortKey || compareText(a.id, b.id)
  );
}

interface ArrangedLine<Item> {
  ranked: Item[];
  serving: Item[];
  upcoming: Item[];
  /** Newest first. */
  done: Item[];
}

/** Puts every entry in exactly one section, each in its display order. */
export function arrangeLine<Item extends Entry>(entries: Iterable<Item>): ArrangedLine<Item> {
  const all = [...entries];
  const byTime =
    (timeOf: (entry: Item) => Instant | null) =>
    (a: Item, b: Item): number =>
      compareText(timeOf(a), timeOf(b)) || compareText(a.id, b.id);
  return {
    ranked: all.filter(isRanked).sort(compareRank),
    serving: all
      .filter((entry) => entry.status === 'serving')
      .sort(byTime((entry) => entry.startedAt)),
    upcoming: all.filter(isUpcoming).sort(byTime((entry) => entry.appointmentAt)),
    done: all
      .filter((entry) => !isLive(entry))
      .sort(byTime(endedAt))
      .reverse(),
  };
}
