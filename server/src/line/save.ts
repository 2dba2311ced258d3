import type { Change } from '@turnlark/rules/line/Batch';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import type { Receipt } from '../db/models/line';
import { Statement } from '../db/Statement';
import { eraseTraces } from '../privacy/traces';
import { queueWebhooksSteps } from '../webhooks/outbox';
import type { AppliedTurn } from './applyTurn';
import { recordVisitsSql, refreshGuests } from './guests';

function created<Row>(changes: Change<Row>[]): Row[] {
  return changes.filter((change) => !change.before).map((change) => change.after);
}

function updated<Row>(changes: Change<Row>[]): Row[] {
  return changes.filter((change) => change.before).map((change) => change.after);
}

function changesLocation({ batch, commit }: AppliedTurn): boolean {
  return (
    commit.events.length > 0 || batch.changes.tally.closeCheckAt !== batch.storedTally.closeCheckAt
  );
}

/** Stores a whole transaction's changes in one statement, made of only the parts it needs. */
export async function saveTurns(
  db: Database,
  transaction: Transaction,
  turns: AppliedTurn[],
  newReceipts: Receipt[],
): Promise<void> {
  const { entries, messages, auditEvents, receipts } = db.raw;
  const batches = turns.map((turn) => turn.batch);
  const entryChanges = batches.flatMap((batch) => batch.entryChanges());
  const messageChanges = batches.flatMap((batch) => batch.messageChanges());
  const sql = new Statement();
  const steps: string[] = [];
  const step = (rows: object[], write: (json: string) => string): void => {
    if (rows.length > 0) steps.push(write(sql.json(rows)));
  };

  step(
    created(entryChanges),
    (rows) => `visits AS (${recordVisitsSql(rows)}),
    new_entries AS (${entries.insert(rows, { guest_id: 'visits.id' })}
      JOIN lines ON lines.id = sent."locationId"
      LEFT JOIN visits ON visits.account_id = lines."accountId" AND visits.phone_e164 = sent.phone)`,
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
  step(
    batches.flatMap((batch) => batch.changes.audits),
    (rows) => `new_audits AS (${auditEvents.insert(rows)})`,
  );
  step(
    batches.flatMap((batch) => batch.changes.signatures),
    (rows) => `new_signatures AS (INSERT INTO signatures (entry_id, waiver_text, signature)
      SELECT * FROM json_to_recordset(${rows}) AS sent("entryId" uuid, "waiverText" text, signature jsonb))`,
  );
  step(newReceipts, (rows) => `new_receipts AS (${receipts.insert(rows)})`);
  steps.push(...queueWebhooksSteps(sql, turns));
  if (steps.length === 0 && !turns.some(changesLocation)) return;

  const lines = turns.map(({ batch, commit }) => ({
    id: commit.locationId,
    accountId: batch.location.accountId,
    revision: commit.revision,
    tally: batch.changes.tally,
  }));
  steps.unshift(`lines AS (
    SELECT * FROM json_to_recordset(${sql.json(lines)}) AS sent(id uuid, "accountId" uuid, revision int, tally jsonb)
  )`);
  await db.rows(
    `WITH ${steps.join(', ')}
     UPDATE locations SET revision = lines.revision, tally = lines.tally FROM lines
     WHERE locations.id = lines.id AND locations.id = ANY(ARRAY(SELECT id FROM lines))`,
    sql.values,
    transaction,
  );
  for (const batch of batches) {
    await refreshGuests(db, transaction, batch.location.accountId, batch.entryChanges());
    await eraseTraces(db, transaction, batch, newReceipts);
  }
}
