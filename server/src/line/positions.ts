import type { Batch } from '@turnlark/rules/line/Batch';
import { compareRank, isRanked, type RankKey } from '@turnlark/rules/line/order';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import type { RankShift } from './types';

/** Past this many, reading every key once is cheaper than counting for each. */
const COUNT_EACH_UP_TO = 24;

/** How many ranked entries are ahead of the row `key`. Two ranges of the rank index. */
function countAheadSql(key: string): string {
  const ranked = `SELECT count(*) FROM entries other WHERE other.ranked AND other.location_id = ${key}.location_id`;
  return `((${ranked} AND other.priority AND NOT ${key}.priority)
    + (${ranked} AND other.priority = ${key}.priority AND (other.sort_key, other.id) < (${key}.sort_key, ${key}.id)))::int`;
}

/** The position of a row of `entries`, or null. */
export const POSITION_SQL = `CASE WHEN entries.ranked THEN 1 + ${countAheadSql('entries')} END`;

function rankKey(entry: Entry | undefined): RankKey | null {
  return entry && isRanked(entry)
    ? { priority: entry.priority, sortKey: entry.sortKey, id: entry.id }
    : null;
}

export function rankShifts(batch: Batch): RankShift[] {
  return batch
    .entryChanges()
    .map(({ before, after }) => ({ before: rankKey(before), after: rankKey(after) }))
    .filter(({ before, after }) =>
      before && after ? compareRank(before, after) !== 0 : before !== after,
    );
}

export function isBehindStoredLine(batch: Batch, key: RankKey): boolean {
  return !key.priority && key.sortKey > batch.storedTally.backKey;
}

function aheadCounter(keys: RankKey[]): (key: RankKey) => number {
  const sorted = keys.sort(compareRank);
  return (key) => {
    let [low, high] = [0, sorted.length];
    while (low < high) {
      const middle = (low + high) >> 1;
      if (compareRank(sorted[middle] ?? key, key) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  };
}

async function countStoredAhead(
  db: Database,
  transaction: Transaction,
  locationId: string,
  entries: Entry[],
): Promise<Map<string, number>> {
  if (entries.length === 0) return new Map();
  if (entries.length > COUNT_EACH_UP_TO) {
    const countAhead = aheadCounter(
      await db.rows<RankKey>(
        'SELECT priority, sort_key AS "sortKey", id FROM entries WHERE location_id = $1 AND ranked',
        [locationId],
        transaction,
      ),
    );
    return new Map(entries.map((entry) => [entry.id, countAhead(entry)]));
  }
  const rows = await db.rows<{ id: string; ahead: number }>(
    `SELECT key.id, ${countAheadSql('key')} AS ahead FROM (
       SELECT $1::uuid AS location_id, * FROM unnest($2::uuid[], $3::boolean[], $4::float8[]) AS sent(id, priority, sort_key)
     ) key`,
    [
      locationId,
      entries.map((entry) => entry.id),
      entries.map((entry) => entry.priority),
      entries.map((entry) => entry.sortKey),
    ],
    transaction,
  );
  return new Map(rows.map(({ id, ahead }) => [id, ahead]));
}

/** Where entries will stand once the batch is stored: their stored rank, corrected by its shifts. */
export async function positionsAfter(
  db: Database,
  transaction: Transaction,
  batch: Batch,
  entryIds: string[],
): Promise<Map<string, number>> {
  const entries = [...new Set(entryIds)]
    .flatMap((id) => batch.entries.get(id) ?? [])
    .filter(isRanked);
  const amongStored = entries.filter((entry) => !isBehindStoredLine(batch, entry));
  const storedAhead = await countStoredAhead(db, transaction, batch.location.id, amongStored);
  const shifts = rankShifts(batch);
  const leftAhead = aheadCounter(shifts.flatMap((shift) => shift.before ?? []));
  const enteredAhead = aheadCounter(shifts.flatMap((shift) => shift.after ?? []));
  return new Map(
    entries.map((entry) => [
      entry.id,
      1 +
        (storedAhead.get(entry.id) ?? batch.storedTally.ranked) -
        leftAhead(entry) +
        enteredAhead(entry),
    ]),
  );
}
