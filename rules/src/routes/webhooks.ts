import { webhookSchema } from '../schemas/webhooks';
import type { AttemptResult, DeliveryLog, WebhookView } from '../types/webhooks';
import { answers, type RouteGroup } from './define';

const FOR_OWNERS = { access: 'manageIntegrations', scope: 'location' } as const;

export const webhooksRoutes = {
  getWebhook: {
    ...FOR_OWNERS,
    method: 'GET',
    path: '/api/locations/:id/webhook',
    summary: "Read where the location's events are sent",
    answer: answers<WebhookView>(),
  },
  setWebhook: {
    ...FOR_OWNERS,
    method: 'PUT',
    path: '/api/locations/:id/webhook',
    summary: "Send the location's events to a URL. A new webhook gets a secret",
    input: webhookSchema,
    answer: answers<WebhookView>(),
  },
  removeWebhook: {
    ...FOR_OWNERS,
    method: 'DELETE',
    path: '/api/locations/:id/webhook',
    summary: 'Remove the webhook, its secret and the events that have yet to get through',
    answer: answers<void>(204),
  },
  revealWebhookSecret: {
    ...FOR_OWNERS,
    method: 'GET',
    path: '/api/locations/:id/webhook/secret',
    summary: 'Read the secret that signs deliveries',
    answer: answers<{ secret: string }>(),
  },
  replaceWebhookSecret: {
    ...FOR_OWNERS,
    method: 'POST',
    path: '/api/locations/:id/webhook/secret',
    summary: 'Sign with a new secret from now on',
    answer: answers<{ secret: string }>(),
  },
  testWebhook: {
    ...FOR_OWNERS,
    method: 'POST',
    path: '/api/locations/:id/webhook/test',
    summary: 'Send a test event once, and tell what came of it',
    answer: answers<AttemptResult>(),
  },
  listWebhookDeliveries: {
    ...FOR_OWNERS,
    method: 'GET',
    path: '/api/locations/:id/webhook/deliveries',
    summary: 'List the latest deliveries',
    answer: answers<DeliveryLog>(),
  },
} as const satisfies RouteGroup;
