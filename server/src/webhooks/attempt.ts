import type { Instant } from '@turnlark/rules/types/entry';
import type { AttemptResult, WebhookEventType } from '@turnlark/rules/types/webhooks';
import { postWebhook } from '../adapters/webhookPoster';
import type { Settings } from '../settings';
import { openSecret } from './secret';

export interface Endpoint {
  url: string;
  sealedSecret: string;
}

export interface OutgoingEvent extends Endpoint {
  id: string;
  type: WebhookEventType;
  createdAt: Instant;
  data: object;
}

export async function attemptDelivery(
  settings: Settings,
  { url, sealedSecret, id, type, createdAt, data }: OutgoingEvent,
  cutOff = new AbortController(),
): Promise<AttemptResult> {
  const secret = openSecret(settings, sealedSecret);
  if (!secret) return { failure: 'secretUnreadable', httpStatus: null };
  const body = JSON.stringify({ type, timestamp: createdAt, data });
  return postWebhook({ url, secret, id, body }, settings.webhookAllowAddresses, cutOff);
}
