import { checkNewKey, keyEnding } from '@turnlark/rules/apiKeys';
import { Refusal } from '@turnlark/rules/refusal';
import type { apiKeysRoutes } from '@turnlark/rules/routes/apiKeys';
import type { gatewayRoutes } from '@turnlark/rules/routes/gateway';
import { routes } from '@turnlark/rules/routes/table';
import type { webhooksRoutes } from '@turnlark/rules/routes/webhooks';
import type { ApiKey } from '@turnlark/rules/types/apiKeys';
import { openApiDocument } from '../../../server/src/openapi/document';
import { KEY_PREFIX } from '../admit';
import { editWebhook, newWebhookSecret } from '../places';
import type { Place, Store } from '../Store';
import type { Handlers } from './types';

const DELIVERIES_LISTED = 100;

function keysAt({ apiKeys }: Store, id: string): ApiKey[] {
  return [...apiKeys.values()].flatMap(({ accountId, locationId, ...key }) =>
    locationId === id ? key : [],
  );
}

function webhookOf({ webhook }: Place): NonNullable<Place['webhook']> {
  if (!webhook) throw new Refusal('conflict', 'noWebhook');
  return webhook;
}

export const integrationHandlers: Handlers<
  typeof apiKeysRoutes & typeof webhooksRoutes & typeof gatewayRoutes
> = {
  listApiKeys: (store, { id }) => ({
    keys: keysAt(store, id),
    entriesUrl: store.publicUrl + routes.addEntry.path.replace(':id', id),
    openApiUrl: store.publicUrl + routes.getOpenApi.path,
  }),
  createApiKey: (store, { member, id: locationId, input: { name }, once }) =>
    once(() => {
      checkNewKey(name, keysAt(store, locationId));
      const key = KEY_PREFIX + store.newSecret();
      const made = {
        id: store.newId(),
        name,
        ending: keyEnding(key),
        createdAt: store.now(),
        lastUsedAt: null,
      };
      store.apiKeys.set(key, { ...made, accountId: member.accountId, locationId });
      return { ...made, key };
    }),
  revokeApiKey: ({ apiKeys }, { member, id, once }) =>
    once(() => {
      const [secret] =
        [...apiKeys].find(([, key]) => key.id === id && key.accountId === member.accountId) ?? [];
      if (!secret) throw new Refusal('missing', 'apiKeyNotFound');
      apiKeys.delete(secret);
    }),
  getOpenApi: ({ publicUrl }) => openApiDocument(publicUrl),

  getWebhook: (_store, { place }) => ({ url: place.webhook?.url ?? null }),
  setWebhook: (store, { place, input: { url } }) => {
    editWebhook(store, place, { webhookUrl: url });
    return { url };
  },
  removeWebhook: (store, { place }) => editWebhook(store, place, { webhookUrl: null }),
  revealWebhookSecret: (_store, { place }) => ({ secret: webhookOf(place).secret }),
  replaceWebhookSecret: (store, { place, once }) => {
    const webhook = webhookOf(place);
    once(() => (webhook.secret = newWebhookSecret(store)));
    return { secret: webhook.secret };
  },
  testWebhook: (store, { place }) => {
    webhookOf(place);
    return store.failDelivery(place, 'webhook.test');
  },
  listWebhookDeliveries: (_store, { place }) => ({
    pending: 0,
    deliveries: place.deliveries.slice(-DELIVERIES_LISTED).reverse(),
  }),

  getTexting: () => ({ connected: { sms: true, whatsapp: true }, takesReplies: true }),
  // Its purpose is to prove that a real phone can be reached, and from here none can.
  sendTestText: ({ optedOut }, { input: { phone = '' } }) => ({
    status: 'failed',
    failure: optedOut.has(phone) ? 'optedOut' : 'unreachable',
  }),
};
