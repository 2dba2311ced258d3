import { foldName } from '../names';
import { minutesBetween } from '../time';
import type { Entry, FieldAnswer } from '../types/entry';
import type { FieldDef } from '../types/location';
import { timeCellsIn, toTenths } from './cells';
import { GUEST_COLUMNS, SOURCE_WORDS, STATUS_WORDS } from './guestColumns';
import type { Cell, Column } from './types';

export const EXPORTED_ATTRIBUTES = [
  'name',
  'phone',
  'partySize',
  'status',
  'joinedAt',
  'appointmentAt',
  'notifiedAt',
  'startedAt',
  'servedAt',
  'cancelledAt',
  'quotedMin',
  'ticket',
  'source',
  'notes',
  'fields',
] as const;

export type ExportedEntry = Pick<Entry, (typeof EXPORTED_ATTRIBUTES)[number]>;

type ColumnKey = keyof typeof GUEST_COLUMNS;

const COLUMN_KEYS = Object.keys(GUEST_COLUMNS) as ColumnKey[];

/** No two headings are alike, even if a custom field is called "Name". */
export function guestColumns(fields: readonly FieldDef[]): Column[] {
  const columns: Column[] = Object.values(GUEST_COLUMNS);
  const isTaken = (wanted: string): boolean =>
    columns.some(({ heading }) => foldName(heading) === foldName(wanted));

  for (const { label, type, archived } of fields) {
    const wanted = archived ? `${label} (removed)` : label;
    let heading = wanted;
    for (let copy = 2; isTaken(heading); copy++) heading = `${wanted} (${copy})`;
    columns.push({ heading, kind: type === 'number' || type === 'date' ? type : 'text' });
  }
  return columns;
}

function answerCell(answer: FieldAnswer | undefined): Cell {
  if (typeof answer === 'boolean') return answer ? 'Yes' : null;
  return answer ?? null;
}

/** Gives the function that turns an entry into its row under `guestColumns`. */
export function guestRows(
  fields: readonly FieldDef[],
  tz: string,
): (entry: ExportedEntry) => Cell[] {
  const timeCell = timeCellsIn(tz);
  return (entry) => {
    const { joinedAt } = entry;
    const endedAt = entry.servedAt ?? entry.cancelledAt;
    const waitEndedAt = entry.startedAt ?? endedAt;
    const cells: Record<ColumnKey, Cell> = {
      name: entry.name,
      phone: entry.phone,
      partySize: entry.partySize,
      status: STATUS_WORDS[entry.status === 'waiting' && !joinedAt ? 'booked' : entry.status],
      joinedAt: timeCell(joinedAt),
      appointmentAt: timeCell(entry.appointmentAt),
      notifiedAt: timeCell(entry.notifiedAt),
      endedAt: timeCell(endedAt),
      waitedMin: joinedAt && waitEndedAt && toTenths(minutesBetween(joinedAt, waitEndedAt)),
      quotedMin: toTenths(entry.quotedMin),
      ticket: entry.ticket,
      source: SOURCE_WORDS[entry.source],
      notes: entry.notes,
    };
    return [
      ...COLUMN_KEYS.map((key) => cells[key]),
      ...fields.map(({ id }) => answerCell(entry.fields[id])),
    ];
  };
}
