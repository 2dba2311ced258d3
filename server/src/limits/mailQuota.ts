import { LINK_LIFE_MIN, type LinkPurpose } from '@turnlark/rules/mailedLinks';
import { Refusal } from '@turnlark/rules/refusal';
import { MINUTE_MS } from '@turnlark/rules/time';
import type { ServerContext } from '../context';
import { sharedLimiter, type Limiter } from './limiter';

export const MAIL_QUOTA = { perAddress: 40, perInboxAndAddress: 3, perInbox: 10 };

/** Links outlive the window, so an inbox whose quota strangers used up holds links that work. */
const WINDOW_MIN = LINK_LIFE_MIN / 2;

type Quota = keyof typeof MAIL_QUOTA;

function limiterOf(context: ServerContext, quota: Quota): Limiter {
  return sharedLimiter(context, {
    name: `mail-${quota}`,
    max: MAIL_QUOTA[quota],
    windowMin: WINDOW_MIN,
  });
}

/** False once a network has asked for too many. It refuses nothing: guests share it with the owner. */
export async function countNetworkMail(context: ServerContext, address: string): Promise<boolean> {
  return (await limiterOf(context, 'perAddress').take(address)).allowed;
}

/** Counts a mail that anyone may ask for. Gives the function that uncounts it, if it never left. */
export async function countInboxMail(
  context: ServerContext,
  { purpose, email, address }: { purpose: LinkPurpose; email: string; address: string },
): Promise<() => Promise<void>> {
  async function take(quota: Quota, key: string): Promise<() => Promise<void>> {
    const max = MAIL_QUOTA[quota];
    const mails = limiterOf(context, quota);
    const { allowed, retryInMs } = await mails.take(key);
    if (allowed) return () => mails.giveBack(key);
    throw new Refusal('throttled', 'tooManyMails', {
      values: { max, minutes: Math.ceil(retryInMs / MINUTE_MS) },
    });
  }

  const taken = [
    await take('perInboxAndAddress', `${purpose} ${email} ${address}`),
    await take('perInbox', `${purpose} ${email}`),
  ];
  return async () => {
    await Promise.all(taken.map((giveBack) => giveBack()));
  };
}
