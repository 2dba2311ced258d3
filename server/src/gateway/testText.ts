import { randomUUID } from 'node:crypto';
import { Refusal } from '@turnlark/rules/refusal';
import type { TestText } from '@turnlark/rules/schemas/gateway';
import { MINUTE_MS } from '@turnlark/rules/time';
import type { TestTextResult } from '@turnlark/rules/types/gateway';
import type { MessageFailure } from '@turnlark/rules/types/message';
import pTimeout from 'p-timeout';
import type { ScopedLocation } from '../auth/access';
import type { ServerContext } from '../context';
import { sharedLimiter } from '../limits/limiter';
import { logUnknownOutcome } from '../texts/attempt';
import { hasOptedOut } from '../texts/optOuts';
import { awaitSlot } from '../texts/slots';
import { traitsOf } from './channels';

const PER_ACCOUNT = { name: 'testTexts', max: 10, windowMin: 60 };
/** Someone is waiting to hear how it went, and the app gives up on a call after 10 seconds. */
const DEADLINE_MS = 8_000;
/** It can go to any number, so it holds nothing that a member typed. */
const BODY = 'This is a test from Turnlark. Your texts are getting through.';

function failed(failure: MessageFailure): TestTextResult {
  return { status: 'failed', failure };
}

/** Goes past the queue, is tried once and is stored nowhere. */
export async function sendTestText(
  context: ServerContext,
  location: ScopedLocation,
  { phone = '', channel }: TestText,
): Promise<TestTextResult> {
  const { gateway } = context.parts;
  const traits = traitsOf(context.parts, channel);
  if (!gateway || !traits) return failed('noGateway');

  const { allowed, retryInMs } = await sharedLimiter(context, PER_ACCOUNT).take(location.accountId);
  if (!allowed) {
    const values = { max: PER_ACCOUNT.max, minutes: Math.ceil(retryInMs / MINUTE_MS) };
    throw new Refusal('throttled', 'tooManyTestTexts', { values });
  }
  if (await hasOptedOut(context, phone)) return failed('optedOut');
  if (traits.perSecond) await awaitSlot(context.db, { channel, perSecond: traits.perSecond });

  const ref = randomUUID();
  try {
    const sending = gateway.send(channel, phone, BODY, { ref, kind: 'custom' });
    const { status } = await pTimeout(sending, { milliseconds: DEADLINE_MS });
    if (status === 'failed') return failed('refused');
    return status === 'unreachable' ? failed(status) : { status, failure: null };
  } catch (error) {
    logUnknownOutcome(context, ref, error);
    return failed('outcomeUnknown');
  }
}
