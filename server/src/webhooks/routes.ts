import { Refusal } from '@turnlark/rules/refusal';
import type { webhooksRoutes } from '@turnlark/rules/routes/webhooks';
import type { Member } from '@turnlark/rules/types/account';
import type { WebhookEdit, WebhookView } from '@turnlark/rules/types/webhooks';
import type { ServerContext } from '../context';
import type { Handlers } from '../http/handlers';
import { writeOnce } from '../http/writeOnce';
import { editWebhook } from './commands';
import { findEndpoint, readDeliveryLog, requireEndpoint } from './queries';
import { newSecret, openSecret } from './secret';
import { sendTestEvent } from './sendTest';

interface Request {
  id: string;
  member: Member;
  idempotencyKey?: string;
}

async function editOnce(
  context: ServerContext,
  { id, member, idempotencyKey }: Request,
  edit: WebhookEdit,
): Promise<void> {
  // Without the secret, which a repeated request generates afresh.
  const request = ['webhook', id, { url: edit.webhookUrl }];
  const attempt = { scope: member.accountId, actor: member.id, idempotencyKey, request };
  await writeOnce(context, attempt, async (transaction) => {
    await editWebhook(context, transaction, id, edit);
    return { id };
  });
}

async function getWebhook({ db }: ServerContext, { id }: Request): Promise<WebhookView> {
  return { url: (await findEndpoint(db, id))?.url ?? null };
}

async function revealWebhookSecret(
  { db, settings }: ServerContext,
  { id }: Request,
): Promise<{ secret: string }> {
  const secret = openSecret(settings, (await requireEndpoint(db, id)).sealedSecret);
  if (!secret) throw new Refusal('conflict', 'webhookSecretUnreadable');
  return { secret };
}

export const webhooksHandlers: Handlers<typeof webhooksRoutes> = {
  getWebhook,
  setWebhook: async (context, request) => {
    await editOnce(context, request, { webhookUrl: request.input.url });
    return getWebhook(context, request);
  },
  removeWebhook: (context, request) => editOnce(context, request, { webhookUrl: null }),
  revealWebhookSecret,
  replaceWebhookSecret: async (context, request) => {
    await requireEndpoint(context.db, request.id);
    await editOnce(context, request, { webhookSecret: newSecret() });
    return revealWebhookSecret(context, request);
  },
  testWebhook: (context, { id }) => sendTestEvent(context, id),
  listWebhookDeliveries: ({ db }, { id }) => readDeliveryLog(db, id),
};
