import type { Instant } from './entry';

export type WebhookEventType =
  'entry.created' | 'entry.updated' | 'entry.status_changed' | 'entry.anonymized' | 'webhook.test';

/** "dropped": its guest was anonymized, or the webhook removed, before it got through. */
export type DeliveryStatus = 'pending' | 'delivered' | 'failed' | 'dropped';

export type DeliveryFailure =
  | 'refused'
  | 'redirected'
  | 'timedOut'
  | 'unreachable'
  | 'unknownHost'
  | 'insecure'
  | 'privateAddress'
  | 'secretUnreadable';

export interface AttemptResult {
  /** Null for a success. */
  failure: DeliveryFailure | null;
  httpStatus: number | null;
}

/** A line of the delivery log, with the result of its last attempt. It names no guest. */
export interface WebhookDelivery extends AttemptResult {
  /** Sent as `webhook-id`. */
  id: string;
  type: WebhookEventType;
  status: DeliveryStatus;
  attempts: number;
  createdAt: Instant;
  retryAt: Instant | null;
}

export interface DeliveryLog {
  /** How many have yet to get through, listed or not. */
  pending: number;
  /** Newest first. */
  deliveries: WebhookDelivery[];
}

export interface WebhookView {
  url: string | null;
}

/** What is left out stays as it is. A null URL removes the webhook. */
export interface WebhookEdit {
  webhookUrl?: string | null;
  webhookSecret?: string;
}
