import type { GatewayStatus, StatusUpdate } from '@turnlark/rules/schemas/gateway';
import type { Channel, Message } from '@turnlark/rules/types/message';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { failed } from './attempt';

type SentText = Pick<Message, 'id' | 'locationId' | 'channel' | 'failure'>;

/**
 * The latest one, since a gateway may use an id again. One channel's gateway has no say over
 * another's texts, such as the SMS that took over a failed WhatsApp text and its id.
 */
function sentTextSql(providerId: string, channel: string): string {
  return `SELECT id, location_id AS "locationId", channel, failure FROM messages
    WHERE provider_id = ${providerId} AND ${channel} IN ('any', messages.channel) ORDER BY seq DESC LIMIT 1`;
}

async function applyStatus(
  { line }: ServerContext,
  { id, locationId, channel, failure }: SentText,
  status: GatewayStatus,
): Promise<void> {
  // Any other text with a provider's id is at least sent, so the line need not be locked.
  if (status === 'sent' && failure !== 'outcomeUnknown') return;
  const report = status === 'failed' ? failed(id, 'undelivered') : { messageId: id, status };
  await line.write({
    locationId,
    command: { type: 'report', reports: [report] },
    actor: 'system',
    // A second copy of a WhatsApp failure must not fail the SMS that replaces it.
    idempotencyKey: status === 'failed' && channel === 'whatsapp' ? `fallback ${id}` : undefined,
  });
}

/** A status can overtake the answer that gives us its id, so an unknown one is kept for a while. */
export async function receiveStatus(
  context: ServerContext,
  { providerId, status }: StatusUpdate,
  channel: Channel | 'any' = 'any',
): Promise<void> {
  const [text] = await context.db.rows<SentText>(sentTextSql('$1', '$2::text'), [
    providerId,
    channel,
  ]);
  if (text) return applyStatus(context, text, status);
  await context.db.rows(
    'INSERT INTO early_statuses (provider_id, status, channel) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [providerId, status, channel],
  );
}

export async function applyEarlyStatuses(context: ServerContext): Promise<void> {
  // Of several for one text, the furthest sorts first and wins: delivered, failed, sent.
  const matched = await context.db.rows<SentText & StatusUpdate>(
    `SELECT DISTINCT ON (provider_id) provider_id AS "providerId", status, sent.*
     FROM early_statuses early, LATERAL (${sentTextSql('early.provider_id', 'early.channel')}) sent
     ORDER BY provider_id, status`,
  );
  if (matched.length === 0) return;
  await Promise.all(matched.map((text) => applyStatus(context, text, text.status)));
  // A further status that was stored meanwhile stays for the next round.
  await context.db.rows(
    `DELETE FROM early_statuses early USING json_to_recordset($1::json) AS applied("providerId" text, status text)
     WHERE early.provider_id = applied."providerId" AND early.status >= applied.status`,
    [JSON.stringify(matched)],
  );
}

export async function forgetUnmatchedStatuses(db: Database): Promise<void> {
  await db.rows(`DELETE FROM early_statuses WHERE created_at < now() - interval '10 minutes'`);
}
