import type { DeliveryReport } from '@turnlark/rules/line/commands';
import { isPointless, isReplaceable } from '@turnlark/rules/texts/pointless';
import type { MessageFailure } from '@turnlark/rules/types/message';
import type { ServerContext } from '../context';
import { traitsOf } from '../gateway/channels';
import { guestPageUrl } from '../links';
import type { SendDetails, SendResult } from '../parts';
import type { Settings } from '../settings';
import { BACKOFF_MS } from './deadlines';
import type { ClaimedText, Postponement } from './queue';
import { sleepUntil } from './slots';
import { readVariables } from './variables';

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

function outcomeOf(
  { id, attempts, claimedAt }: ClaimedText,
  { status, providerId }: SendResult,
): SendOutcome {
  if (status === 'failed') return failed(id, 'refused');
  if (status !== 'unreachable') return { messageId: id, status, providerId: providerId ?? id };
  const pauseMs = BACKOFF_MS[attempts];
  return pauseMs === undefined ? failed(id, 'unreachable') : { id, claimedAt, pauseMs };
}

/** Correcting a guest's number replaces their link, which an earlier text may still hold. */
function holdsDeadLink(settings: Settings, { body, guestToken }: ClaimedText): boolean {
  const holdsLink = body.includes(guestPageUrl(settings, 'waitingRoom', ''));
  return holdsLink && (guestToken === null || !body.includes(guestToken));
}

/** The outcome of a text that must not, or cannot, go to a gateway. */
export function withhold(
  { parts, settings }: ServerContext,
  text: ClaimedText,
): DeliveryReport | undefined {
  const { id, kind, phone } = text;
  if (
    phone === null ||
    isPointless(kind, { status: text.entryStatus }) ||
    (text.hasNewer && isReplaceable(kind)) ||
    holdsDeadLink(settings, text)
  )
    return { messageId: id, status: 'skipped' };
  if (text.optedOut) return failed(id, 'optedOut');
  if (traitsOf(parts, text.channel)) return undefined;
  // An unreachable WhatsApp text falls back to SMS.
  return failed(id, traitsOf(parts, 'sms') ? 'unreachable' : 'noGateway');
}

export function logUnknownOutcome({ log }: ServerContext, messageId: string, error: unknown): void {
  // The error's message may quote the gateway's answer, and that the guest's number.
  const { name, code }: Partial<NodeJS.ErrnoException> = error instanceof Error ? error : {};
  log.warn({ messageId, cause: name, code }, 'The outcome of a text is unknown');
}

/** Hands a text to the gateway at most once. Never rejects. */
export async function attemptSend(context: ServerContext, text: ClaimedText): Promise<SendOutcome> {
  const { gateway } = context.parts;
  const { id, kind, channel, phone } = text;
  const withheld = withhold(context, text);
  if (withheld || !gateway || phone === null) return withheld ?? failed(id, 'noGateway');

  const details: SendDetails = { ref: id, kind };
  try {
    if (traitsOf(context.parts, channel)?.needsVariables?.(kind))
      details.variables = await readVariables(context, text);
  } catch (error) {
    context.log.error({ err: error, messageId: id }, 'Could not read the variables of a text');
    return outcomeOf(text, { providerId: null, status: 'unreachable' });
  }

  if (text.slotAt !== undefined) await sleepUntil(text.slotAt);
  // After a freeze, the text goes back in the queue if it is still this server's to put there.
  if (Date.now() >= text.lapsesAt) return { id, claimedAt: text.claimedAt, pauseMs: 0 };
  try {
    return outcomeOf(text, await gateway.send(channel, phone, text.body, details));
  } catch (error) {
    logUnknownOutcome(context, id, error);
    // With our id in its place, a delivery receipt can still settle it.
    return { ...failed(id, 'outcomeUnknown'), providerId: id };
  }
}
