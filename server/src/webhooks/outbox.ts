import { eventDataOf, eventTypeOf } from '@turnlark/rules/webhooks';
import type { LocationRow } from '../db/models/locations';
import type { Statement } from '../db/Statement';
import type { AppliedTurn } from '../line/applyTurn';

function deliveriesOf({ batch, commit }: AppliedTurn): object[] {
  // On the server, a batch is made from its location's whole row.
  const location = batch.location as LocationRow;
  if (!location.webhookUrl || batch.changes.purge) return [];
  return batch.entryChanges().flatMap((change) => {
    const type = eventTypeOf(change);
    if (!type) return [];
    const data = eventDataOf(change, location, commit.revision);
    return { locationId: location.id, entryId: change.after.id, type, data };
  });
}

/**
 * The WITH steps that queue the turns' events, for the statement that saves them:
 * `steps.push(...queueWebhooksSteps(sql, turns))`. A location without a webhook adds none.
 */
export function queueWebhooksSteps(sql: Statement, turns: AppliedTurn[]): string[] {
  const deliveries = turns.flatMap(deliveriesOf);
  if (deliveries.length === 0) return [];
  return [
    `new_deliveries AS (INSERT INTO webhook_deliveries (location_id, entry_id, type, data)
      SELECT * FROM json_to_recordset(${sql.json(deliveries)})
        AS sent("locationId" uuid, "entryId" uuid, type text, data json))`,
  ];
}

/** Calls off the matching deliveries and clears their payloads. Only a pending one has any. */
export function dropDeliveriesSql(condition: string): string {
  return `UPDATE webhook_deliveries SET status = 'dropped', data = NULL
    WHERE status = 'pending' AND ${condition}`;
}

/** One of the erasures of `eraseTraces`. `theirs` is `ANY(…)` of the anonymized entries' ids. */
export function eraseWebhooksSql(theirs: string): string {
  return dropDeliveriesSql(`entry_id = ${theirs} AND type <> 'entry.anonymized'`);
}
