import type { Entry, EntryAction } from '@turnlark/rules/types/entry';
import { router } from 'expo-router';

/** Opens the waiver for a guest to sign on this device. `next` is what was waiting for it. */
export function askToSign({ id }: Entry, next?: EntryAction): void {
  router.navigate({ pathname: '/guests/[id]/waiver', params: next ? { id, next } : { id } });
}
