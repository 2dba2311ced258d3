import { ANONYMIZED_MESSAGE } from '@turnlark/rules/line/anonymize';
import type { Batch } from '@turnlark/rules/line/Batch';
import type { Message } from '@turnlark/rules/types/message';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import type { Receipt } from '../db/models/line';
import { Statement } from '../db/Statement';
import { eraseWebhooksSql } from '../webhooks/outbox';

function assignments(db: Database, sql: Statement, patch: Partial<Message>): string {
  const columns = db.Message.getAttributes();
  return Object.entries(patch)
    .map(([name, value]) => `${columns[name as keyof Message].field} = ${sql.bind(value)}`)
    .join(', ');
}

/**
 * Clears every other table of the entries that a batch anonymized. A new table that holds a
 * guest's details must be added here. Guest records are rebuilt by `refreshGuests`.
 */
export async function eraseTraces(
  db: Database,
  transaction: Transaction,
  batch: Batch,
  ownReceipts: Receipt[],
): Promise<void> {
  const entryIds = batch
    .entryChanges()
    .flatMap(({ before, after }) => (after.anonymized && !before?.anonymized ? after.id : []));
  if (entryIds.length === 0) return;

  const sql = new Statement();
  const theirs = `ANY(${sql.bind(entryIds)}::uuid[])`;
  const erasures = [
    // A claimed text is already with the gateway, and its sender will report what came of it.
    `UPDATE messages SET ${assignments(db, sql, ANONYMIZED_MESSAGE)},
       status = CASE WHEN status = 'queued' AND claimed_at IS NULL THEN 'skipped' ELSE status END
     WHERE entry_id = ${theirs}`,
    `DELETE FROM early_statuses WHERE provider_id IN (SELECT provider_id FROM messages WHERE entry_id = ${theirs})`,
    `DELETE FROM signatures WHERE entry_id = ${theirs}`,
    eraseWebhooksSql(theirs),
    // A draw's receipt and this command's own are hashes of no details, and their retries need them.
    `DELETE FROM receipts WHERE (outcome->'entryIds'->>0)::uuid = ${theirs}
       AND outcome->'poolSize' IS NULL AND key <> ALL(${sql.bind(ownReceipts.map(({ key }) => key))}::text[])`,
    // Large notices between servers. One that goes unread is repaired like any lost notice.
    `DELETE FROM socket_io_attachments WHERE position(convert_to(${sql.bind(batch.location.id)}, 'UTF8') IN payload) > 0`,
  ];
  await db.rows(
    `WITH ${erasures.map((erasure, index) => `erasure_${index} AS (${erasure})`).join(', ')} SELECT 1`,
    sql.values,
    transaction,
  );
}
