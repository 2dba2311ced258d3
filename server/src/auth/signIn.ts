import { Refusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import type { ServerContext } from '../context';
import type { HandlerRequest } from '../http/handlers';
import { countGuess } from '../limits/guesses';
import { passwordMatches } from './passwords';
import { openSession } from './sessions';

export async function signIn(
  context: ServerContext,
  { input: { email, password }, address }: HandlerRequest<Routes['signIn']>,
): Promise<{ token: string }> {
  const { db } = context;
  // With the address in the key, a stranger cannot lock an owner out.
  const forgive = await countGuess(context, 'signIn', `${email} ${address}`);

  const user = await db.User.findOne({ where: { email } });
  const matches = await passwordMatches(user?.passwordHash, password);
  const member =
    user && matches && (await db.Member.findOne({ where: { userId: user.id, status: 'active' } }));
  if (!member) throw new Refusal('signedOut', 'wrongCredentials');

  await forgive();
  return { token: await openSession(context, member.id) };
}
