import { LINK_LIFE_MIN, type LinkPurpose } from '@turnlark/rules/mailedLinks';
import { Refusal } from '@turnlark/rules/refusal';
import { MINUTE_MS } from '@turnlark/rules/time';
import type { ServerContext } from '../context';
import { sharedLimiter } from './limiter';

export const MAIL_QUOTA = { perAddress: 40, perInboxAndAddress: 3, perInbox: 10 };

/** Links outlive the window, so an inbox whose quota strangers used up holds links that work. */
const WINDOW_MIN = LINK_LIFE_MIN / 2;

/** Counts a mail that anyone may ask for. Gives the function that uncounts it, if it never left. */
export async function countMail(
  context: ServerContext,
  { purpose, email, address }: { purpose: LinkPurpose; email: string; address: string },
): Promise<() => Promise<void>> {
  async function take(quota: keyof typeof MAIL_QUOTA, key: string): Promise<() => Promise<void>> {
    const max = MAIL_QUOTA[quota];
    const mails = sharedLimiter(context, { name: `mail-${quota}`, max, windowMin: WINDOW_MIN });
    const { allowed, retryInMs } = await mails.take(key);
    if (allowed) return () => mails.giveBack(key);
    throw new Refusal('throttled', quota === 'perAddress' ? 'tooManyMailsAsked' : 'tooManyMails', {
      values: { max, minutes: Math.ceil(retryInMs / MINUTE_MS) },
    });
  }

  await take('perAddress', address);
  const taken = [
    await take('perInboxAndAddress', `${purpose} ${email} ${address}`),
    await take('perInbox', `${purpose} ${email}`),
  ];
  return async () => {
    await Promise.all(taken.map((giveBack) => giveBack()));
  };
}
