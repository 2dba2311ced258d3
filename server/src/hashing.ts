import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

/** Recognises a text again without storing it. Useless to anyone who has only the database. */
export function keyedHash(settings: Pick<Settings, 'secretKey'>, text: string): string {
  return createHmac('sha256', settings.secretKey).update(text).digest('base64url');
}
