import { LIMITS } from '@turnlark/rules/limits';
import { Refusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import { MINUTE_MS } from '@turnlark/rules/time';
import type { ServerContext } from '../context';
import type { HandlerRequest } from '../http/handlers';
import { sharedLimiter } from '../limits/limiter';
import { passwordMatches } from './passwords';
import { openSession } from './sessions';

const GUESSES = { name: 'signIn', max: LIMITS.failedGuesses, windowMin: LIMITS.guessWindowMin };

export async function signIn(
  context: ServerContext,
  { input: { email, password }, address }: HandlerRequest<Routes['signIn']>,
): Promise<{ token: string }> {
  const { db } = context;
  const guesses = sharedLimiter(context, GUESSES);
  // With the address in the key, a stranger cannot lock an owner out.
  const guesser = `${email} ${address}`;
  // Counted before the check, or simultaneous guesses would all get through.
  const { allowed, retryInMs } = await guesses.take(guesser);
  if (!allowed) {
    const values = { max: GUESSES.max, minutes: Math.ceil(retryInMs / MINUTE_MS) };
    throw new Refusal('throttled', 'tooManyGuesses', { values });
  }

  const user = await db.User.findOne({ where: { email } });
  const matches = await passwordMatches(user?.passwordHash, password);
  const member =
    user && matches && (await db.Member.findOne({ where: { userId: user.id, status: 'active' } }));
  if (!member) throw new Refusal('signedOut', 'wrongCredentials');

  await guesses.reset(guesser);
  return { token: await openSession(context, member.id) };
}
