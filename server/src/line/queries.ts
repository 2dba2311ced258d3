import { arrangeLine, endedAt } from '@turnlark/rules/line/order';
import { searchFor } from '@turnlark/rules/line/search';
import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import { UUID } from '@turnlark/rules/schemas/parts';
import { isIsoTime, plusDays, startOfDay, toInstant } from '@turnlark/rules/time';
import type {
  AuditEvent,
  Entry,
  EntryAnswer,
  EntryDetail,
  EntryView,
} from '@turnlark/rules/types/entry';
import type { LineView } from '@turnlark/rules/types/line';
import type { Message } from '@turnlark/rules/types/message';
import type { ServerContext } from '../context';
import { jsonRows } from '../db/jsonRows';
import { inSlices } from '../inSlices';
import { POSITION_SQL } from './positions';
import { presentEntry } from './present';
import { readSnapshot } from './snapshot';

const PRESENTED_A_SLICE = 500;
const HISTORY_PAGE = 50;
/** A page of search results holds the matches among this many entries. */
const SEARCHED_PAGE = 2_000;

export async function readLine(context: ServerContext, locationId: string): Promise<LineView> {
  const snapshot = await context.liveLines.read(locationId);
  const { ranked, serving, upcoming } = arrangeLine(snapshot.entries);
  const entries: EntryView[] = [];
  for await (const slice of inSlices(ranked, PRESENTED_A_SLICE))
    for (const entry of slice)
      entries.push(presentEntry(context.settings, entry, entries.length + 1));
  const unranked = (entry: Entry): EntryView => presentEntry(context.settings, entry, null);
  return {
    ...snapshot,
    now: toInstant(context.parts.clock()),
    entries,
    serving: serving.map(unranked),
    upcoming: upcoming.map(unranked),
    nextCursor: null,
  };
}

function parseCursor(cursor: string): [string, string] {
  const [time = '', id = ''] = cursor.split('_');
  if (!isIsoTime(time) || !UUID.test(id)) throw fieldRefusal('cursor', 'cursorInvalid');
  return [toInstant(Date.parse(time)), id];
}

export async function readHistory(
  context: ServerContext,
  locationId: string,
  { cursor, search = '' }: { cursor?: string; search?: string },
): Promise<LineView> {
  const pageSize = search ? SEARCHED_PAGE : HISTORY_PAGE;
  const snapshot = await readSnapshot(
    context.db,
    locationId,
    `ended_at IS NOT NULL ${cursor ? 'AND (ended_at, id) < ($2, $3)' : ''} ORDER BY ended_at DESC, id DESC LIMIT ${pageSize + 1}`,
    cursor ? parseCursor(cursor) : [],
  );
  const lastOfPage =
    snapshot.entries.length > pageSize ? snapshot.entries[pageSize - 1] : undefined;
  return {
    ...snapshot,
    now: toInstant(context.parts.clock()),
    entries: snapshot.entries
      .slice(0, pageSize)
      .filter(searchFor(search))
      .map((entry) => presentEntry(context.settings, entry, null)),
    serving: [],
    upcoming: [],
    nextCursor: lastOfPage ? `${endedAt(lastOfPage)}_${lastOfPage.id}` : null,
  };
}

export function readAppointments(
  context: ServerContext,
  { id, tz }: { id: string; tz: string },
  day: string,
): Promise<{ revision: number; entries: Entry[] }> {
  return readSnapshot(
    context.db,
    id,
    'appointment_at >= $2 AND appointment_at < $3 ORDER BY appointment_at, id',
    [startOfDay(day, tz), startOfDay(plusDays(day, 1), tz)],
  );
}

async function readEntryWith<Extra extends object>(
  { db, settings }: ServerContext,
  entryId: string,
  extraColumns: string[],
): Promise<EntryView & Extra> {
  const columns = [
    db.raw.entries.columns,
    `${POSITION_SQL} AS position`,
    '(SELECT revision FROM locations WHERE id = location_id)',
    ...extraColumns,
  ];
  const [row] = await db.rows<EntryView & Extra>(
    `SELECT ${columns.join(', ')} FROM entries WHERE id = $1`,
    [entryId],
  );
  if (!row) throw new Refusal('missing', 'entryNotFound');
  return { ...row, ...presentEntry(settings, row, row.position) };
}

export function readEntryView(context: ServerContext, entryId: string): Promise<EntryAnswer> {
  return readEntryWith(context, entryId, []);
}

export function readEntryDetail(context: ServerContext, entryId: string): Promise<EntryDetail> {
  const { messages, auditEvents } = context.db.raw;
  return readEntryWith<{ revision: number; messages: Message[]; history: AuditEvent[] }>(
    context,
    entryId,
    [
      `${jsonRows(`SELECT ${messages.columns} FROM messages WHERE entry_id = $1 ORDER BY seq`)} AS messages`,
      `${jsonRows(`SELECT ${auditEvents.columns} FROM audit_events WHERE entry_id = $1 ORDER BY audit_events.at, id`)} AS history`,
    ],
  );
}
