import { toInstant } from '@turnlark/rules/time';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../../server/src/context';
import type { Database } from '../../server/src/db/database';
import { recordDemoEntry } from './ledger';
import { momentsInOrder, type CastVisit, type Moment } from './moments';

/**
 * Texts, and what goes with them, always happen now, so `madeAt` does not reach them. This moves
 * them into the past as delivered. It also evens out the service gap, which the line would measure
 * from a serve that is later than this one.
 */
async function moveIntoPast(
  db: Database,
  transaction: Transaction,
  { visit, at }: Moment,
): Promise<void> {
  await db.rows(
    `WITH texts AS (
       UPDATE messages SET created_at = $2, status = replace(status, 'queued', 'delivered')
        WHERE entry_id = $1 AND created_at > $2
     ), history AS (
       UPDATE audit_events SET at = $2 WHERE entry_id = $1 AND at > $2
     )
     UPDATE entries SET
       notified_at = CASE WHEN notified_at > $2 THEN $2 ELSE notified_at END,
       cancelled_at = CASE WHEN cancelled_at > $2 THEN $2 ELSE cancelled_at END,
       last_message_status = replace(last_message_status, 'queued', 'delivered'),
       service_min = CASE WHEN service_min IS NOT NULL THEN $3::float END
     WHERE id = $1`,
    [visit.entryId, at, visit.location.defaultServiceMin],
    transaction,
  );
}

/** Plays the visits through the line's write path. */
export async function playVisits(
  { db, line, parts }: ServerContext,
  visits: CastVisit[],
): Promise<void> {
  for (const moment of momentsInOrder(visits, toInstant(parts.clock()))) {
    const { visit, actor, command } = moment;
    await line.write({
      locationId: visit.location.id,
      actor,
      command,
      async alongside(transaction) {
        await moveIntoPast(db, transaction, moment);
        await recordDemoEntry(db, transaction, visit.entryId, visit.name);
      },
    });
  }
}
