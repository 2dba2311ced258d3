import { LIMITS } from '../limits';
import type { ImportedGuest } from '../line/importing';
import { compareText } from '../line/order';
import { Refusal } from '../refusal';
import type { ImportOptions } from '../schemas/imports';
import type { Instant } from '../types/entry';
import type { DateOrder, ImportPreview, ImportResult } from '../types/imports';
import { personKey } from './places';
import { countRows, idsByPerson, markSkips, type Candidate, type KnownGuests } from './skips';

export interface FileReading extends Omit<ImportPreview, 'rows' | 'counts' | 'room'> {
  candidates: Candidate[];
}

export interface ImportPlan {
  preview: ImportPreview;
  newGuests: ImportedGuest[];
  readAt: Instant;
}

export function planFrom(
  { candidates, ...reading }: FileReading,
  known: KnownGuests,
  options: ImportOptions,
  now: Instant,
): ImportPlan {
  const rows = markSkips(candidates, known, options.skipEnded);
  const room = Math.max(0, LIMITS.liveEntries - known.live.length);
  const people = idsByPerson(candidates);
  return {
    preview: { rows, ...reading, counts: countRows(rows, reading.problems), room },
    newGuests: candidates.flatMap(({ id, guest }, order) =>
      rows[order]?.skip
        ? []
        : { ...guest, id, order, namesakeIds: people.get(personKey(guest)) ?? [] },
    ),
    readAt: now,
  };
}

/** In the line's order, so that tickets count up along it. Refuses a plan that cannot go ahead. */
export function guestsToAdd(
  { preview, newGuests, readAt }: ImportPlan,
  dateOrder: DateOrder | undefined,
): ImportedGuest[] {
  const { dateQuestion, room } = preview;
  const { ready } = preview.counts;
  const max = LIMITS.liveEntries;
  if (dateQuestion && !dateOrder)
    throw new Refusal('invalid', 'importDateOrderNeeded', { values: { ...dateQuestion } });
  if (ready > room)
    throw new Refusal('overLimit', 'importNoRoom', { values: { ready, room, max } });
  return [...newGuests].sort((a, b) => compareText(a.joinedAt ?? readAt, b.joinedAt ?? readAt));
}

export function importResult(
  { counts, problems, sheets, sheet }: ImportPreview,
  added: number,
): ImportResult {
  const { ready, ...skipped } = counts;
  return {
    added,
    ...skipped,
    onList: skipped.onList + ready - added,
    problems,
    otherSheets: sheets.filter((_, index) => index !== sheet).map(({ name }) => name),
  };
}
