import { Refusal } from '@turnlark/rules/refusal';
import { toInstant } from '@turnlark/rules/time';
import type { AttemptResult } from '@turnlark/rules/types/webhooks';
import { finalStatusOf } from '@turnlark/rules/webhooks';
import { v7 } from 'uuid';
import type { ServerContext } from '../context';
import { sharedLimiter } from '../limits/limiter';
import { attemptDelivery, type OutgoingEvent } from './attempt';
import { requireEndpoint } from './queries';

const TESTS = { name: 'webhookTests', max: 20, windowMin: 1 };

/** One attempt, made at once and logged like any other. */
export async function sendTestEvent(
  context: ServerContext,
  locationId: string,
): Promise<AttemptResult> {
  const { db, parts, settings } = context;
  const endpoint = await requireEndpoint(db, locationId);
  const { allowed } = await sharedLimiter(context, TESTS).take(locationId);
  if (!allowed)
    throw new Refusal('throttled', 'tooManyWebhookTests', { values: { max: TESTS.max } });

  const event: OutgoingEvent = {
    ...endpoint,
    id: v7(),
    type: 'webhook.test',
    createdAt: toInstant(parts.clock()),
    data: { locationId },
  };
  const result = await attemptDelivery(settings, event);
  await db.rows(
    `INSERT INTO webhook_deliveries (location_id, id, type, status, attempts, failure, http_status)
     SELECT id, $2, $3, $4, 1, $5, $6 FROM locations WHERE id = $1`,
    [locationId, event.id, event.type, finalStatusOf(result), result.failure, result.httpStatus],
  );
  return result;
}
