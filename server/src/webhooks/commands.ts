import type { WebhookEdit } from '@turnlark/rules/types/webhooks';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import { dropDeliveriesSql } from './outbox';
import { newSecret, sealSecret } from './secret';

/**
 * For owners only; `webhookFields` checks the edit. A new webhook gets a generated secret unless
 * one is given. An empty edit runs no statement.
 */
export async function editWebhook(
  { db, settings }: Pick<ServerContext, 'db' | 'settings'>,
  transaction: Transaction,
  locationId: string,
  { webhookUrl, webhookSecret }: WebhookEdit,
): Promise<void> {
  const run = (sql: string, ...values: string[]): Promise<unknown> =>
    db.rows(sql, [locationId, ...values], transaction);

  if (webhookUrl === null) {
    await run('UPDATE locations SET webhook_url = NULL, webhook_secret = NULL WHERE id = $1');
    await run(dropDeliveriesSql('location_id = $1'));
  }
  if (webhookUrl) {
    await run(
      'UPDATE locations SET webhook_url = $2, webhook_secret = coalesce(webhook_secret, $3) WHERE id = $1',
      webhookUrl,
      sealSecret(settings, newSecret()),
    );
    // What failed at a mistyped address should not wait hours for the right one.
    await run(`UPDATE webhook_deliveries SET due_at = now()
      WHERE location_id = $1 AND status = 'pending' AND due_at > now()`);
  }
  if (webhookSecret) {
    const sealed = sealSecret(settings, webhookSecret);
    await run('UPDATE locations SET webhook_secret = $2 WHERE id = $1', sealed);
  }
}
