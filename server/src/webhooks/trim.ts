import type { Database } from '../db/database';
import { LOG_LENGTH } from './queries';

const LOG_DAYS = 30;
/** Events can come faster than a silent receiver uses up their attempts. */
const PENDING_DAYS = 3;

export async function trimDeliveries(db: Database): Promise<void> {
  // SKIP LOCKED, so that housekeeping can never deadlock with a write to the line.
  await db.rows(
    `UPDATE webhook_deliveries SET status = 'failed', data = NULL WHERE id IN (
       SELECT id FROM webhook_deliveries
       WHERE status = 'pending' AND created_at < now() - interval '${PENDING_DAYS} days'
       FOR UPDATE SKIP LOCKED)`,
  );
  await db.rows(
    `WITH ranked AS (
       SELECT id, row_number() OVER (PARTITION BY location_id ORDER BY seq DESC) AS place
       FROM webhook_deliveries)
     DELETE FROM webhook_deliveries WHERE id IN (
       SELECT id FROM webhook_deliveries JOIN ranked USING (id)
       WHERE status <> 'pending' AND (place > ${LOG_LENGTH} OR created_at < now() - interval '${LOG_DAYS} days')
       FOR UPDATE OF webhook_deliveries SKIP LOCKED)`,
  );
}
