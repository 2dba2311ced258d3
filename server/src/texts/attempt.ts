import type { DeliveryReport } from '@turnlark/rules/line/commands';
import { isPointless } from '@turnlark/rules/texts/pointless';
import type { MessageFailure } from '@turnlark/rules/types/message';
import pTimeout from 'p-timeout';
import type { ServerContext } from '../context';
import { guestPageUrl } from '../links';
import type { SendResult } from '../parts';
import type { Settings } from '../settings';
import { BACKOFF_MS, SEND_TIMEOUT_MS } from './deadlines';
import type { ClaimedText, Postponement } from './queue';

export type SendOutcome = DeliveryReport | Postponement;

export function failed(messageId: string, failure: MessageFailure): DeliveryReport {
  return { messageId, status: 'failed', failure };
}

/** Whether the gateway answered, be it with a refusal. */
export function gotThrough(outcome: SendOutcome): boolean {
  if (!('status' in outcome)) return false;
  return (
    outcome.status === 'sent' || outcome.status === 'delivered' || outcome.failure === 'refused'
  );
}

function outcomeOf({ id, attempts }: ClaimedText, { status, providerId }: SendResult): SendOutcome {
  if (status === 'failed') return failed(id, 'refused');
  if (status !== 'unreachable') return { messageId: id, status, providerId: providerId ?? id };
  const pauseMs = BACKOFF_MS[attempts];
  return pauseMs === undefined ? failed(id, 'unreachable') : { id, attempts, pauseMs };
}

/** Correcting a guest's number replaces their link, which an earlier text may still hold. */
function holdsDeadLink(settings: Settings, { body, guestToken }: ClaimedText): boolean {
  const holdsLink = body.includes(guestPageUrl(settings, 'waitingRoom', ''));
  return holdsLink && (guestToken === null || !body.includes(guestToken));
}

/** Hands a text to the gateway at most once. Never rejects. */
export async function attemptSend(
  { parts: { gateway }, log, settings }: ServerContext,
  text: ClaimedText,
): Promise<SendOutcome> {
  const { id, kind, phone } = text;
  if (
    phone === null ||
    isPointless(kind, { status: text.entryStatus }) ||
    holdsDeadLink(settings, text)
  )
    return { messageId: id, status: 'skipped' };
  if (!gateway) return failed(id, 'noGateway');
  try {
    const sending = gateway.send(text.channel, phone, text.body, { ref: id, kind });
    return outcomeOf(text, await pTimeout(sending, { milliseconds: SEND_TIMEOUT_MS }));
  } catch (error) {
    // The error's message may quote the gateway's answer, and that the guest's number.
    const { name, code }: Partial<NodeJS.ErrnoException> = error instanceof Error ? error : {};
    log.warn({ messageId: id, cause: name, code }, 'The outcome of a text is unknown');
    // With our id in its place, a delivery receipt can still settle it.
    return { ...failed(id, 'outcomeUnknown'), providerId: id };
  }
}
