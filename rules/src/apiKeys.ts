import { foldName } from './names';
import { fieldRefusal, Refusal } from './refusal';
import type { ApiKey } from './types/apiKeys';

const KEYS_PER_LOCATION = 20;
const ENDING_LENGTH = 4;

export function checkNewKey(newName: string, others: ApiKey[]): void {
  if (others.length >= KEYS_PER_LOCATION)
    throw new Refusal('overLimit', 'tooManyApiKeys', { values: { max: KEYS_PER_LOCATION } });
  // Histories and retry receipts know a key by its name.
  if (others.some(({ name }) => foldName(name) === foldName(newName)))
    throw fieldRefusal('name', 'apiKeyNameTaken');
}

export function keyEnding(secret: string): string {
  return secret.slice(-ENDING_LENGTH);
}
