import type { EntryStatus } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import type { Database } from '../../server/src/db/database';

/** Whatever a person can leave on an entry. Delivery reports and timers change none of it. */
const MARKS = `concat_ws('|',
  (SELECT count(*) FROM audit_events WHERE entry_id = entries.id AND actor <> 'system'),
  (SELECT count(*) FROM messages WHERE entry_id = entries.id AND kind IN ('reply', 'link', 'custom')),
  entries.unread_replies)`;

export interface DemoEntry {
  id: string;
  locationId: string;
  status: EntryStatus;
  endedAt: Date | null;
  visitName: string;
  touched: boolean;
}

/** The ledger says which entries the demo made, and how it left them. */
export async function createLedger(db: Database): Promise<void> {
  await db.sequelize.query(`
    CREATE SCHEMA IF NOT EXISTS demo;
    CREATE TABLE IF NOT EXISTS demo.ledger (
      id uuid PRIMARY KEY REFERENCES entries ON DELETE CASCADE,
      visit_name text NOT NULL,
      marks text NOT NULL
    )`);
}

export function listDemoEntries(db: Database): Promise<DemoEntry[]> {
  return db.rows(`
    SELECT id, location_id AS "locationId", status, ended_at AS "endedAt",
           visit_name AS "visitName", marks <> ${MARKS} AS touched
      FROM demo.ledger JOIN entries USING (id)`);
}

export async function recordDemoEntry(
  db: Database,
  transaction: Transaction,
  id: string,
  visitName: string,
): Promise<void> {
  await db.rows(
    `INSERT INTO demo.ledger SELECT id, $2, ${MARKS} FROM entries WHERE id = $1
     ON CONFLICT (id) DO UPDATE SET marks = excluded.marks`,
    [id, visitName],
    transaction,
  );
}

/** Throws if someone has touched the entry meanwhile, which undoes the transaction. */
export async function deleteUntouched(
  db: Database,
  transaction: Transaction,
  id: string,
): Promise<void> {
  const deleted = await db.rows(
    `WITH deleted AS (
       DELETE FROM entries USING demo.ledger
        WHERE entries.id = $1 AND ledger.id = $1 AND marks = ${MARKS} RETURNING guest_id
     ), uncounted AS (
       UPDATE guests SET visit_count = visit_count - 1 FROM deleted WHERE id = guest_id
     )
     SELECT 1 FROM deleted`,
    [id],
    transaction,
  );
  if (deleted.length === 0) throw new Error('A demo guest was touched during the refresh.');
}
