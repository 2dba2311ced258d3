import { LIMITS } from '@turnlark/rules/limits';
import { Refusal, type ProblemCode } from '@turnlark/rules/refusal';
import { MINUTE_MS } from '@turnlark/rules/time';
import type { ServerContext } from '../context';
import { sharedLimiter } from './limiter';

const REFUSALS = {
  signIn: 'tooManyGuesses',
  code: 'tooManyCodes',
  pin: 'tooManyPins',
} satisfies Record<string, ProblemCode>;

/**
 * Call it before checking a secret, or simultaneous guesses would all get through. It gives the
 * function that clears the count, for when the guess was right.
 */
export async function countGuess(
  context: ServerContext,
  name: keyof typeof REFUSALS,
  guesser: string,
): Promise<() => Promise<void>> {
  const max = LIMITS.failedGuesses;
  const guesses = sharedLimiter(context, { name, max, windowMin: LIMITS.guessWindowMin });
  const { allowed, retryInMs } = await guesses.take(guesser);
  if (!allowed) {
    const values = { max, minutes: Math.ceil(retryInMs / MINUTE_MS) };
    throw new Refusal('throttled', REFUSALS[name], { values });
  }
  return () => guesses.reset(guesser);
}
