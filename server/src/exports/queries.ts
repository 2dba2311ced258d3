import { Readable } from 'node:stream';
import { EXPORTED_ATTRIBUTES, type ExportedEntry } from '@turnlark/rules/sheets/guestSheet';
import { plusDays, startOfDay } from '@turnlark/rules/time';
import type { DayRange } from '@turnlark/rules/types/analytics';
import type { FieldDef, Location } from '@turnlark/rules/types/location';
import type { Database } from '../db/database';

type Place = Pick<Location, 'id' | 'tz'>;

const ID_BYTES = 16;
/** Few enough to be turned into text between two other requests. */
const BATCH_ROWS = 250;

/**
 * An entry belongs to one day: the one it joined on or, until it has, the one it is booked for.
 * Ended and live entries are named apart because each have an index, and together they have none.
 */
const IN_RANGE = `location_id = $1 AND (ended_at IS NOT NULL AND joined_at >= $2 AND joined_at < $3
  OR ended_at IS NULL AND joined_at >= $2 AND joined_at < $3
  OR joined_at IS NULL AND appointment_at >= $2 AND appointment_at < $3)`;

function bounds({ id, tz }: Place, { from, to }: DayRange): string[] {
  return [id, startOfDay(from, tz), startOfDay(plusDays(to, 1), tz)];
}

export async function countEntries(db: Database, place: Place, range: DayRange): Promise<number> {
  const [row] = await db.rows<{ count: number }>(
    `SELECT count(*)::int FROM entries WHERE ${IN_RANGE}`,
    bounds(place, range),
  );
  return row?.count ?? 0;
}

/** The fields that are asked today, and the removed ones that someone in the range answered. */
export async function readFields(
  db: Database,
  location: Location,
  range: DayRange,
): Promise<FieldDef[]> {
  if (!location.fields.some(({ archived }) => archived)) return location.fields;
  const answered = await db.rows<{ id: string }>(
    `SELECT DISTINCT jsonb_object_keys(fields) AS id FROM entries WHERE ${IN_RANGE}`,
    bounds(location, range),
  );
  return location.fields.filter(
    (field) => !field.archived || answered.some(({ id }) => id === field.id),
  );
}

function* batchesOf(packedIds: Buffer): Generator<string[]> {
  const step = BATCH_ROWS * ID_BYTES;
  for (let start = 0; start < packedIds.length; start += step)
    yield packedIds.toString('hex', start, start + step).match(/.{32}/g) ?? [];
}

/**
 * A range's entries in batches, oldest first. Their ids are fixed at the start, so none is missed
 * or repeated while the line moves. Unlike a cursor, this holds no connection for a slow reader.
 */
export async function* readEntries(
  db: Database,
  place: Place,
  range: DayRange,
): AsyncGenerator<ExportedEntry[]> {
  const [found] = await db.rows<{ ids: Buffer | null }>(
    `SELECT string_agg(uuid_send(id), ''::bytea ORDER BY coalesce(joined_at, appointment_at), sort_key, id) AS ids
     FROM entries WHERE ${IN_RANGE}`,
    bounds(place, range),
  );
  if (!found?.ids) return;

  const exported = new Set<string>(EXPORTED_ATTRIBUTES);
  const unwanted = Object.keys(db.Entry.getAttributes()).filter((name) => !exported.has(name));
  // One JSON value is read much faster than a row for each entry.
  const sql = `SELECT json_agg(entry) AS entries FROM (
    SELECT ${db.raw.entries.columnsWithout(unwanted)}
    FROM unnest($1::uuid[]) WITH ORDINALITY AS batch(id, place) JOIN entries USING (id) ORDER BY place
  ) entry`;
  async function readBatch(ids: string[]): Promise<ExportedEntry[]> {
    const [batch] = await db.rows<{ entries: ExportedEntry[] | null }>(sql, [ids]);
    return batch?.entries ?? [];
  }
  yield* Readable.from(batchesOf(found.ids)).map(readBatch, { concurrency: 2 });
}
