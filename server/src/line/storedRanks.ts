import type { RankKey } from '@turnlark/rules/line/order';
import { LRUCache } from 'lru-cache';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import { countAheadSql, rankKey } from './positions';
import { RankedKeys } from './RankedKeys';
import type { LockedTurn, StoredRanks } from './types';
import type { WriterContext } from './writerContext';

/** Past this many, reading every key once is cheaper than counting for each. */
const COUNT_EACH_UP_TO = 24;
/** A shorter line is as quick to count. */
const KEPT_FROM = 100;
const KEPT_KEYS = 100_000;
const KEPT_MS = 5 * 60_000;
/** While other servers' notices come late, a fresh copy would be lost again at once. */
const REST_MS = 5_000;

async function countEach(
  db: Database,
  transaction: Transaction,
  locationId: string,
  keys: RankKey[],
): Promise<Map<string, number>> {
  const rows = await db.rows<{ id: string; ahead: number }>(
    `SELECT key.id, ${countAheadSql('key')} AS ahead FROM (
       SELECT $1::uuid AS location_id, * FROM unnest($2::uuid[], $3::boolean[], $4::float8[]) AS sent(id, priority, sort_key)
     ) key`,
    [
      locationId,
      keys.map((key) => key.id),
      keys.map((key) => key.priority),
      keys.map((key) => key.sortKey),
    ],
    transaction,
  );
  return new Map(rows.map(({ id, ahead }) => [id, ahead]));
}

/**
 * Counting in SQL takes longer the longer the line, so a long line's keys are kept and follow its
 * commits. A copy is trusted only at the very revision that the turn has locked.
 */
export function createStoredRanks({ db, notices }: WriterContext): StoredRanks {
  const copies = new LRUCache<string, { revision: number; keys: RankedKeys }>({
    maxSize: KEPT_KEYS,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });
  const resting = new LRUCache<string, true>({ ttl: REST_MS, ttlAutopurge: true });

  notices.subscribe('commit', ({ locationId, revision, events }) => {
    const copy = copies.peek(locationId);
    if (!copy) return;
    if (copy.revision !== revision - events.length) {
      copies.delete(locationId);
      resting.set(locationId, true);
      return;
    }
    for (const { payload } of events) {
      if ('entries' in payload)
        copy.keys.update(payload.entries.map((entry) => ({ id: entry.id, key: rankKey(entry) })));
    }
    copy.revision = revision;
  });

  /** Gives nothing where counting is cheaper. */
  async function keysOf(
    transaction: Transaction,
    { locationId, storedRevision: revision, batch }: LockedTurn,
    asked: number,
  ): Promise<RankedKeys | undefined> {
    const copy = copies.get(locationId);
    if (copy?.revision === revision) return copy.keys;
    const size = batch.storedTally.ranked;
    const keep = size >= KEPT_FROM && !copy && !resting.has(locationId);
    if (!keep && asked <= COUNT_EACH_UP_TO) return undefined;

    const keys = new RankedKeys(
      await db.rows<RankKey>(
        'SELECT priority, sort_key AS "sortKey", id FROM entries WHERE location_id = $1 AND ranked',
        [locationId],
        transaction,
      ),
    );
    if (keep) copies.set(locationId, { revision, keys }, { size });
    return keys;
  }

  return {
    async countAhead(transaction, turn, asked) {
      if (asked.length === 0) return new Map();
      const keys = await keysOf(transaction, turn, asked.length);
      if (!keys) return countEach(db, transaction, turn.locationId, asked);
      return new Map(asked.map((key) => [key.id, keys.countAhead(key)]));
    },
  };
}
