import { Refusal } from '@turnlark/rules/refusal';
import type { DeliveryLog, WebhookDelivery } from '@turnlark/rules/types/webhooks';
import type { Database } from '../db/database';
import { isoText } from '../db/rawTable';
import type { Endpoint } from './attempt';

export const LOG_LENGTH = 100;

export async function findEndpoint(db: Database, locationId: string): Promise<Endpoint | null> {
  const [endpoint] = await db.rows<Endpoint>(
    `SELECT webhook_url AS url, webhook_secret AS "sealedSecret" FROM locations
     WHERE id = $1 AND webhook_url IS NOT NULL`,
    [locationId],
  );
  return endpoint ?? null;
}

export async function requireEndpoint(db: Database, locationId: string): Promise<Endpoint> {
  const endpoint = await findEndpoint(db, locationId);
  if (!endpoint) throw new Refusal('conflict', 'noWebhook');
  return endpoint;
}

export async function readDeliveryLog(db: Database, locationId: string): Promise<DeliveryLog> {
  const rows = await db.rows<WebhookDelivery & Pick<DeliveryLog, 'pending'>>(
    `SELECT id, type, status, attempts, failure, http_status AS "httpStatus",
       ${isoText('created_at')} AS "createdAt",
       CASE WHEN status = 'pending' AND attempts > 0 THEN ${isoText('due_at')} END AS "retryAt",
       (SELECT count(*)::int FROM webhook_deliveries WHERE location_id = $1 AND status = 'pending') AS pending
     FROM webhook_deliveries WHERE location_id = $1 ORDER BY seq DESC LIMIT ${LOG_LENGTH}`,
    [locationId],
  );
  return {
    pending: rows[0]?.pending ?? 0,
    deliveries: rows.map(({ pending: _pending, ...delivery }) => delivery),
  };
}
