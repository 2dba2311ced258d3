import type { Batch } from '@turnlark/rules/line/Batch';
import { compareRank, isRanked, type RankKey } from '@turnlark/rules/line/order';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import { RankedKeys } from './RankedKeys';
import type { LockedTurn, RankShift, StoredRanks } from './types';

/** How many ranked entries are ahead of the row `key`. Two ranges of the rank index. */
export function countAheadSql(key: string): string {
  const ranked = `SELECT count(*) FROM entries other WHERE other.ranked AND other.location_id = ${key}.location_id`;
  return `((${ranked} AND other.priority AND NOT ${key}.priority)
    + (${ranked} AND other.priority = ${key}.priority AND (other.sort_key, other.id) < (${key}.sort_key, ${key}.id)))::int`;
}

/** The position of a row of `entries`, or null. */
export const POSITION_SQL = `CASE WHEN entries.ranked THEN 1 + ${countAheadSql('entries')} END`;

export function rankKey(entry: Entry | undefined): RankKey | null {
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

function rankedAmong(batch: Batch, entryIds: string[]): Entry[] {
  return [...new Set(entryIds)]
    .flatMap((id) => batch.entries.get(id) ?? [])
    .filter((entry) => isRanked(entry) && entry.locationId === batch.location.id);
}

/** Tells the batch the stored positions that its commands need, before any is applied. */
export async function loadPositions(
  ranks: StoredRanks,
  transaction: Transaction,
  turn: LockedTurn,
): Promise<void> {
  const { batch, needs } = turn;
  const ids = needs.flatMap(({ behind, entryIds = [] }) => (behind ? entryIds : []));
  for (const [id, ahead] of await ranks.countAhead(transaction, turn, rankedAmong(batch, ids)))
    batch.positions.set(id, ahead + 1);
}

/** Where entries will stand once the batch is stored: their stored rank, corrected by its shifts. */
export async function positionsAfter(
  ranks: StoredRanks,
  transaction: Transaction,
  turn: LockedTurn,
  entryIds: string[],
): Promise<Map<string, number>> {
  const { batch } = turn;
  const entries = rankedAmong(batch, entryIds);
  const amongStored = entries.filter((entry) => !isBehindStoredLine(batch, entry));
  const storedAhead = await ranks.countAhead(transaction, turn, amongStored);
  const shifts = rankShifts(batch);
  const left = new RankedKeys(shifts.flatMap((shift) => shift.before ?? []));
  const entered = new RankedKeys(shifts.flatMap((shift) => shift.after ?? []));
  return new Map(
    entries.map((entry) => [
      entry.id,
      1 +
        (storedAhead.get(entry.id) ?? batch.storedTally.ranked) -
        left.countAhead(entry) +
        entered.countAhead(entry),
    ]),
  );
}
