import type { Batch } from '@turnlark/rules/line/Batch';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';

/**
 * Loads whoever will be within the getting-close position once the batch is stored: they are either
 * in the batch already, or first among the rest.
 */
export async function loadFront(
  db: Database,
  transaction: Transaction,
  batch: Batch,
): Promise<void> {
  const sides = ['priority', 'NOT priority'].map(
    (side) => `(SELECT * FROM entries WHERE location_id = $1 AND ranked AND ${side}
      AND id <> ALL($2::uuid[]) ORDER BY sort_key, id LIMIT $3)`,
  );
  const entries = await db.rows<Entry>(
    `SELECT ${db.raw.entries.columns} FROM (${sides.join(' UNION ALL ')}) entries`,
    [batch.location.id, [...batch.entries.keys()], batch.location.gettingClosePosition],
    transaction,
  );
  batch.load({ entries });
}
