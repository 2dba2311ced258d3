import { ANONYMIZED_MESSAGE } from '../line/anonymize';
import type { DeliveryReport } from '../line/commands';
import type { Draft } from '../line/Draft';
import { whyNotText } from '../line/moves';
import { isLive } from '../line/order';
import { Refusal } from '../refusal';
import type { Message, MessageFailure, MessageStatus } from '../types/message';
import { admitText } from './outbox';

// Any word from the gateway outranks not knowing, and proof of delivery outranks a failure.
const PROGRESS: Record<MessageStatus | 'outcomeUnknown', number> = {
  queued: 0,
  outcomeUnknown: 1,
  sent: 2,
  failed: 3,
  delivered: 4,
  skipped: 4,
  received: 4,
};

function progressOf({ status, failure }: Message | DeliveryReport): number {
  return PROGRESS[failure === 'outcomeUnknown' ? failure : status];
}

/** Failures after which WhatsApp surely did not deliver, so an SMS cannot be a second copy. */
const FALLS_BACK: readonly (MessageFailure | undefined)[] = [
  'refused',
  'undelivered',
  'unreachable',
];

function updateMessage(draft: Draft, message: Message, patch: Partial<Message>): void {
  const { anonymized, lastMessageId } = draft.entry(message.entryId);
  // A send that was under way reports back after its guest was anonymized.
  const updated = { ...message, ...patch, ...(anonymized && ANONYMIZED_MESSAGE) };
  draft.changes.messages.set(message.id, updated);
  if (lastMessageId === message.id) {
    draft.update(message.entryId, { lastMessageStatus: updated.status });
  }
}

export function recordDelivery(draft: Draft, report: DeliveryReport): void {
  const message = draft.message(report.messageId);
  if (!message || progressOf(report) <= progressOf(message)) return;

  if (
    report.status === 'failed' &&
    message.channel === 'whatsapp' &&
    FALLS_BACK.includes(report.failure)
  ) {
    updateMessage(draft, message, {
      status: 'queued',
      channel: 'sms',
      fellBack: true,
      failure: null,
      providerId: null,
    });
    return;
  }
  updateMessage(draft, message, {
    status: report.status,
    providerId: report.providerId ?? message.providerId,
    failure: report.failure ?? null,
  });
  // The visit ended before the guest was called, so Undo must not bring them back as notified.
  if (
    message.kind === 'ready' &&
    report.status === 'skipped' &&
    !isLive(draft.entry(message.entryId))
  )
    draft.update(message.entryId, { notifiedAt: null });
}

/** Returns the id of the text's entry. */
export function retryText(draft: Draft, messageId: string): string {
  const message = draft.message(messageId);
  if (!message) throw new Refusal('missing', 'notFound');
  const entry = draft.entry(message.entryId);
  if (message.status !== 'failed')
    throw new Refusal('conflict', 'nothingToRetry', { entryId: entry.id });
  const problem = whyNotText(entry);
  if (problem) throw new Refusal('conflict', problem.code, { entryId: entry.id });
  updateMessage(draft, message, { ...admitText(draft, entry), providerId: null });
  return entry.id;
}
