import { lruMemoize } from '@reduxjs/toolkit';
import { arrangeLine, isLive } from '@turnlark/rules/line/order';
import { previewCommand } from '@turnlark/rules/line/preview';
import { searchFor } from '@turnlark/rules/line/search';
import { Refusal } from '@turnlark/rules/refusal';
import type { Entry, Instant } from '@turnlark/rules/types/entry';
import type { Location } from '@turnlark/rules/types/location';
import type { PendingEdit } from '@/store/editsSlice';
import type { CachedLine } from './cachedLine';
import type { DonePages } from './queries';

export interface EditedLine {
  byId: ReadonlyMap<string, Entry>;
  /** The entries that have an edit the server has not answered. */
  pendingIds: ReadonlySet<string>;
  /** When bookings come due, latest first. */
  dueTimes: Instant[];
}

export type ShownLine = EditedLine & ReturnType<typeof arrangeLine>;

function preview(byId: Map<string, Entry>, edit: PendingEdit, location: Location): Entry[] {
  const { command, entry, madeAt } = edit;
  const current = byId.get(entry.id);
  if (command.type === 'retryText' || command.type === 'retryLastText') return [];
  // An edit's event can arrive before its answer, and must not count twice.
  if (command.type === 'add' && current) return [];
  const addsTime = command.type === 'act' && command.input.action === 'moreTime';
  if (addsTime && current && current.extraTimeMin > entry.extraTimeMin) return [];
  try {
    return previewCommand(byId, command, location, madeAt);
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

/** Like the others here, it remembers its last result, so that all callers share one. */
export const withPendingEdits = lruMemoize(
  (rows: CachedLine['rows'] | undefined, edits: PendingEdit[], location: Location): EditedLine => {
    const byId = new Map(rows?.map(({ entry }) => [entry.id, entry]));
    const pendingIds = new Set<string>();
    for (const edit of edits) {
      const { entry } = edit;
      if (entry.locationId !== location.id) continue;
      pendingIds.add(entry.id);
      if (!byId.has(entry.id) && !isLive(entry)) byId.set(entry.id, entry);
      for (const changed of preview(byId, edit, location)) byId.set(changed.id, changed);
    }
    const dueTimes = [...byId.values()].flatMap((entry) =>
      entry.dueAt && isLive(entry) ? entry.dueAt : [],
    );
    return { byId, pendingIds, dueTimes: dueTimes.sort().reverse() };
  },
);

/** Changes only when a booking comes due, so that most ticks of the clock cost nothing. */
export function lastDueTime(line: EditedLine, now: Instant): Instant | undefined {
  return line.dueTimes.find((dueAt) => dueAt <= now);
}

export const showLine = lruMemoize(
  (line: EditedLine, dueTime: Instant | undefined, location: Location): ShownLine => {
    if (!dueTime) return { ...line, ...arrangeLine(line.byId.values()) };
    const byId = new Map(line.byId);
    const admitted = previewCommand(line.byId, { type: 'tick' }, location, dueTime);
    for (const entry of admitted) byId.set(entry.id, entry);
    return { ...line, byId, ...arrangeLine(byId.values()) };
  },
);

function entriesOf(history: DonePages | undefined): Entry[] {
  return history?.pages.flatMap((page) => page.entries) ?? [];
}

/** The fetched history, overruled by what has happened since. */
export const showDone = lruMemoize((line: ShownLine, history: DonePages | undefined): Entry[] => {
  const unchanged = entriesOf(history).filter(({ id }) => !line.byId.has(id));
  return arrangeLine([...line.done, ...unchanged]).done;
});

/** The matches in the shown history, with the older ones that the server found. */
export const showMatches = lruMemoize(
  (line: ShownLine, done: Entry[], found: DonePages | undefined, search: string): Entry[] => {
    const doneIds = new Set(done.map(({ id }) => id));
    const older = entriesOf(found).filter(({ id }) => !line.byId.has(id) && !doneIds.has(id));
    return arrangeLine([...done.filter(searchFor(search)), ...older]).done;
  },
);
