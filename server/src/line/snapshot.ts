import { STARTING_PACE } from '@turnlark/rules/line/quotes';
import { Refusal } from '@turnlark/rules/refusal';
import type { Entry, EntryBookkeeping } from '@turnlark/rules/types/entry';
import type { Pace } from '@turnlark/rules/types/line';
import { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import { readInBatches, ROWS_A_BATCH } from '../db/readInBatches';

const NOT_LISTED: (keyof EntryBookkeeping)[] = [
  'serviceMin',
  'lastMessageId',
  'linkTextedAt',
  'toldPosition',
  'silent',
  'remindAt',
  'reminded',
  'followUpAt',
  'consentAt',
];

export interface Snapshot {
  revision: number;
  pace: Pace;
  entries: Entry[];
}

/** A location's entries that match `filter`, exactly as of one revision. `bind` starts at `$2`. */
export function readSnapshot(
  db: Database,
  locationId: string,
  filter: string,
  bind: unknown[] = [],
): Promise<Snapshot> {
  const isolationLevel = Transaction.ISOLATION_LEVELS.REPEATABLE_READ;
  return db.sequelize.transaction({ isolationLevel }, async (transaction) => {
    const [line] = await db.rows<{ revision: number; pace: Pace | null; isLong: boolean | null }>(
      `SELECT revision, tally->'pace' AS pace, (tally->>'live')::int > ${ROWS_A_BATCH} AS "isLong"
       FROM locations WHERE id = $1`,
      [locationId],
      transaction,
    );
    if (!line) throw new Refusal('missing', 'notFound');
    const select = `SELECT ${db.raw.entries.columnsWithout(NOT_LISTED)} FROM entries WHERE location_id = $1 AND ${filter}`;
    const values = [locationId, ...bind];
    const entries = await (line.isLong
      ? readInBatches<Entry>(db, select, values, transaction)
      : db.rows<Entry>(select, values, transaction));
    return { revision: line.revision, pace: line.pace ?? STARTING_PACE, entries };
  });
}
