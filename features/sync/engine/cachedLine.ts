import { replaceEqualDeep } from '@tanstack/react-query';
import { compareRank, isLive, isRanked } from '@turnlark/rules/line/order';
import type { Entry, EntryView } from '@turnlark/rules/types/entry';
import type { LineEvent, LineView, Pace } from '@turnlark/rules/types/line';

interface CachedEntry {
  entry: Entry;
  /** When this was true. A write's answer can put it ahead of the line's revision. */
  revision: number;
}

/** What the server has said about a line. It never includes pending edits. */
export interface CachedLine {
  /** Every event up to this one is included. */
  revision: number;
  /**
   * The last revision reached without hearing which entries changed: by a snapshot or a purge.
   * Anything read before it is stale.
   */
  skippedTo: number;
  pace: Pace;
  /** The live entries, and ended ones that the fetched history may not have yet. */
  rows: CachedEntry[];
}

function rowsById(rows: CachedEntry[]): Map<string, CachedEntry> {
  return new Map(rows.map((row) => [row.entry.id, row]));
}

/** A position is left out because it goes stale whenever someone else leaves the line. */
const NOT_CACHED = { position: undefined, guestUrl: undefined };

/** Copies nothing, since a refetch asks this of thousands of entries that have not changed. */
function isSame(known: Entry, told: Entry): boolean {
  let key: keyof Entry;
  for (key in told) {
    if (known[key] === told[key] || key in NOT_CACHED) continue;
    if (replaceEqualDeep(known[key], told[key]) !== known[key]) return false;
  }
  return true;
}

function newer(known: CachedEntry | undefined, told: Entry, revision: number): CachedEntry {
  if (known && known.revision > revision) return known;
  const entry = known && isSame(known.entry, told) ? known.entry : { ...told, ...NOT_CACHED };
  return { entry, revision };
}

export function withEntries(line: CachedLine, entries: Entry[], revision: number): CachedLine {
  if (revision <= line.revision) return line;
  const rows = rowsById(line.rows);
  // A purge goes through all of history, which must not pile up here.
  const wanted = entries.filter(({ id, anonymized }) => !anonymized || rows.has(id));
  if (wanted.length === 0) return line;
  for (const entry of wanted) rows.set(entry.id, newer(rows.get(entry.id), entry, revision));
  return { ...line, rows: [...rows.values()] };
}

/** Applies the events that directly follow the line's revision, up to the first gap. */
export function withEvents(line: CachedLine, events: ReadonlyMap<number, LineEvent>): CachedLine {
  let result = line;
  for (let next; (next = events.get(result.revision + 1));) {
    const { payload } = next;
    if ('entries' in payload) {
      result = { ...withEntries(result, payload.entries, payload.revision), pace: payload.pace };
      if (payload.purgedThrough) result.skippedTo = payload.revision;
    }
    result = { ...result, revision: payload.revision };
  }
  return result;
}

export function fromSnapshot(view: LineView, previous: CachedLine | undefined): CachedLine {
  const { revision, pace } = view;
  const known = rowsById(previous?.rows ?? []);
  const listed = [...view.entries, ...view.serving, ...view.upcoming].map((entry) =>
    newer(known.get(entry.id), entry, revision),
  );
  const isUnchanged = listed.every(({ entry }) => known.get(entry.id)?.entry === entry);
  listed.forEach(({ entry }) => known.delete(entry.id));
  const kept = [...known.values()].filter((row) => row.revision > revision || !isLive(row.entry));
  const skippedTo = previous && previous.revision >= revision ? previous.skippedTo : revision;
  // The same rows spare every screen a render.
  const rows =
    previous && isUnchanged && kept.length === known.size ? previous.rows : [...listed, ...kept];
  return { revision, skippedTo, pace: replaceEqualDeep(previous?.pace, pace), rows };
}

/** Forgets the ended entries that a history fetched at `revision` now speaks for. */
export function withoutHistory(line: CachedLine, revision: number): CachedLine {
  const settled = Math.min(revision, line.revision);
  const rows = line.rows.filter((row) => isLive(row.entry) || row.revision > settled);
  return rows.length === line.rows.length ? line : { ...line, rows };
}

/** Whether the entry, put among the cached ones, would have the position that the server gave it. */
export function fitsIn(line: CachedLine, told: EntryView): boolean {
  const ahead = line.rows.filter(
    ({ entry }) => entry.id !== told.id && isRanked(entry) && compareRank(entry, told) < 0,
  );
  return told.position === null || told.position === ahead.length + 1;
}
