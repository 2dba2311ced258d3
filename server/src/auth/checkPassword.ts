import { Refusal } from '@turnlark/rules/refusal';
import type { ServerContext } from '../context';
import { countGuess } from '../limits/guesses';
import { passwordMatches } from './passwords';

interface Attempt {
  email: string;
  password: string;
  /** Where the guess comes from. Each has its own count, so a stranger cannot lock an owner out. */
  address: string;
}

/** Gives the user whose password this is, or refuses. Guesses are throttled. */
export async function checkPassword(
  context: ServerContext,
  { email, password, address }: Attempt,
  ifWrong = new Refusal('signedOut', 'wrongCredentials'),
): Promise<{ id: string; passwordHash: string }> {
  const forgive = await countGuess(context, 'signIn', `${email} ${address}`);
  const user = await context.db.User.findOne({ where: { email } });
  const matches = await passwordMatches(user?.passwordHash, password);
  if (!user || !matches) throw ifWrong;
  await forgive();
  return user;
}
