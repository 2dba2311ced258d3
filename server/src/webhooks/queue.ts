import { MINUTE_MS, toInstant } from '@turnlark/rules/time';
import type { AttemptResult } from '@turnlark/rules/types/webhooks';
import { finalStatusOf, retryDelayMs } from '@turnlark/rules/webhooks';
import type { ServerContext } from '../context';
import { isoText } from '../db/rawTable';
import type { OutgoingEvent } from './attempt';

/** How long the deliveries of a server that was killed wait for another. */
const CLAIM_MS = MINUTE_MS;
const CLAIMED_AT_ONCE = 8;

export interface ClaimedDelivery extends OutgoingEvent {
  attempts: number;
}

/** `$1` is the time. */
const DUE_SQL = `status = 'pending' AND due_at <= $1 AND (claimed_until IS NULL OR claimed_until <= $1)`;

export async function findDueLocations({ db, parts }: ServerContext): Promise<string[]> {
  const locations = await db.rows<{ id: string }>(
    `SELECT id FROM locations WHERE webhook_url IS NOT NULL
       AND EXISTS (SELECT FROM webhook_deliveries WHERE location_id = locations.id AND ${DUE_SQL})`,
    [toInstant(parts.clock())],
  );
  return locations.map(({ id }) => id);
}

/** A guest's event is not taken until their earlier ones have each had an attempt. */
export function claimDeliveries(
  { db, parts }: ServerContext,
  locationId: string,
): Promise<ClaimedDelivery[]> {
  const now = parts.clock();
  return db.rows(
    `WITH taken AS MATERIALIZED (
       SELECT id FROM webhook_deliveries due WHERE location_id = $2 AND ${DUE_SQL}
         AND NOT EXISTS (SELECT FROM webhook_deliveries
           WHERE entry_id = due.entry_id AND seq < due.seq AND status = 'pending' AND attempts = 0)
       ORDER BY due_at, seq LIMIT ${CLAIMED_AT_ONCE} FOR UPDATE SKIP LOCKED)
     UPDATE webhook_deliveries delivery SET claimed_until = $3 FROM taken, locations
     WHERE delivery.id = taken.id AND locations.id = $2 AND webhook_url IS NOT NULL
     RETURNING delivery.id, type, data, attempts, ${isoText('delivery.created_at')} AS "createdAt",
       webhook_url AS url, webhook_secret AS "sealedSecret"`,
    [toInstant(now), locationId, toInstant(now + CLAIM_MS)],
  );
}

export async function releaseClaim({ db }: ServerContext, { id }: ClaimedDelivery): Promise<void> {
  await db.rows('UPDATE webhook_deliveries SET claimed_until = NULL WHERE id = $1', [id]);
}

export async function recordAttempt(
  { db, parts }: ServerContext,
  { id, attempts }: ClaimedDelivery,
  result: AttemptResult,
): Promise<void> {
  const delayMs = result.failure ? retryDelayMs(attempts + 1) : null;
  const status = delayMs === null ? finalStatusOf(result) : 'pending';
  const dueAt = toInstant(parts.clock() + (delayMs ?? 0));
  await db.rows(
    `UPDATE webhook_deliveries SET attempts = attempts + 1, status = $3, due_at = $4, failure = $5,
       http_status = $6, claimed_until = NULL, data = CASE WHEN $3 = 'pending' THEN data END
     WHERE id = $1 AND attempts = $2 AND status = 'pending'`,
    [id, attempts, status, dueAt, result.failure, result.httpStatus],
  );
}
