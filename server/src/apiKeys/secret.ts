import { randomUUID } from 'node:crypto';
import { keyedHash } from '../hashing';
import type { Settings } from '../settings';

/** No sign-in token has an underscore, so a token says by itself where to look it up. */
const PREFIX = 'tlk_';
const SECRET_BYTES = 20;

export function isApiKey(token: string | undefined): token is `${typeof PREFIX}${string}` {
  return token?.startsWith(PREFIX) ?? false;
}

/** Derived, so that a call whose answer was lost gets the same secret without it being stored. */
export function secretFor(
  settings: Settings,
  keyId: string,
  idempotencyKey: string = randomUUID(),
): string {
  const hash = Buffer.from(keyedHash(settings, `apiKey ${keyId} ${idempotencyKey}`), 'base64url');
  return PREFIX + hash.toString('hex', 0, SECRET_BYTES);
}
