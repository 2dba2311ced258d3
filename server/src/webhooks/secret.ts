import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import type { Settings } from '../settings';

const PREFIX = 'whsec_';
const SECRET_BYTES = 24;
const CIPHER = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function storageKey({ secretKey }: Settings): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', 'webhook secrets', KEY_BYTES));
}

export function newSecret(): string {
  return PREFIX + randomBytes(SECRET_BYTES).toString('base64');
}

/** Signing needs the secret itself, so it is stored encrypted and not hashed. */
export function sealSecret(settings: Settings, secret: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, storageKey(settings), nonce);
  const encrypted = [cipher.update(secret.slice(PREFIX.length), 'base64'), cipher.final()];
  return Buffer.concat([nonce, ...encrypted, cipher.getAuthTag()]).toString('base64');
}

/** Null if it was sealed under another SECRET_KEY. */
export function openSecret(settings: Settings, sealed: string): string | null {
  const bytes = Buffer.from(sealed, 'base64');
  try {
    const decipher = createDecipheriv(CIPHER, storageKey(settings), bytes.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const opened = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
    return PREFIX + Buffer.concat(opened).toString('base64');
  } catch {
    return null;
  }
}
