import type { Batch, Change } from '@turnlark/rules/line/Batch';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import type { Receipt } from '../db/models/line';
import { Statement } from '../db/Statement';
import { recordVisitsSql, refreshGuests } from './guests';

function created<Row>(changes: Change<Row>[]): Row[] {
  return changes.filter((change) => !change.before).map((change) => change.after);
}

function updated<Row>(changes: Change<Row>[]): Row[] {
  return changes.filter((change) => change.before).map((change) => change.after);
}

/** Stores a whole batch in one statement, made of only the parts it needs. */
export async function saveBatch(
  db: Database,
  transaction: Transaction,
  batch: Batch,
  revision: number,
  newReceipts: Receipt[],
): Promise<void> {
  const { entries, messages, auditEvents, receipts } = db.raw;
  const { id: locationId, accountId } = batch.location;
  const entryChanges = batch.entryChanges();
  const messageChanges = batch.messageChanges();
  const sql = new Statement();
  const steps: string[] = [];
  const step = (rows: object[], write: (json: string) => string): void => {
    if (rows.length > 0) steps.push(write(sql.json(rows)));
  };

  step(
    created(entryChanges),
    (rows) => `visits AS (${recordVisitsSql(sql.bind(accountId), rows)}),
    new_entries AS (${entries.insert(rows, { guest_id: 'visits.id' })} LEFT JOIN visits ON visits.phone_e164 = sent.phone)`,
  );
  step(
    updated(entryChanges),
    (rows) => `changed_entries AS (${entries.insert(rows)} ${entries.orReplace},
    guest_id = CASE WHEN entries.phone = excluded.phone THEN entries.guest_id END)`,
  );
  step(created(messageChanges), (rows) => `new_messages AS (${messages.insert(rows)})`);
  step(
    updated(messageChanges),
    (rows) => `changed_messages AS (${messages.insert(rows)} ${messages.orReplace},
    attempts = 0, claimed_at = NULL, send_after = NULL)`,
  );
  step(batch.changes.audits, (rows) => `new_audits AS (${auditEvents.insert(rows)})`);
  step(newReceipts, (rows) => `new_receipts AS (${receipts.insert(rows)})`);
  if (steps.length === 0) return;

  await db.rows(
    `WITH ${steps.join(', ')} UPDATE locations
     SET revision = ${sql.bind(revision)}, tally = ${sql.json(batch.changes.tally)} WHERE id = ${sql.bind(locationId)}`,
    sql.values,
    transaction,
  );
  await refreshGuests(db, transaction, accountId, entryChanges);
}
