import { LIMITS } from '@turnlark/rules/limits';
import { Refusal } from '@turnlark/rules/refusal';
import { MINUTE_MS } from '@turnlark/rules/time';

/** What a keychain holds so that a kiosk can be left without the server. */
export interface OfflinePin {
  salt: string;
  hash: string;
  guesses: number;
  firstGuessAt: number;
}

const WINDOW_MS = LIMITS.guessWindowMin * MINUTE_MS;

/** Counts one guess, under the same limit as the server's. */
export function withGuess(kept: OfflinePin, now: number): OfflinePin {
  const leftMs = kept.firstGuessAt + WINDOW_MS - now;
  if (leftMs <= 0) return { ...kept, guesses: 1, firstGuessAt: now };
  if (kept.guesses < LIMITS.failedGuesses) return { ...kept, guesses: kept.guesses + 1 };
  const values = { max: LIMITS.failedGuesses, minutes: Math.ceil(leftMs / MINUTE_MS) };
  throw new Refusal('throttled', 'tooManyPins', { values });
}
