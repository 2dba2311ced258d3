import type { Entry, EntryView } from '@turnlark/rules/types/entry';
import type { BulkAnswer } from '@turnlark/rules/types/shift';
import { guestPageUrl } from '../links';
import type { Settings } from '../settings';
import type { WriteResult } from './types';

export function presentBulk({ revision, done = 0, skips = [] }: WriteResult): BulkAnswer {
  return { revision, done, skipped: skips.length, skips };
}

export function presentEntry(settings: Settings, entry: Entry, position: number | null): EntryView {
  const guestUrl = entry.guestToken
    ? guestPageUrl(settings, 'waitingRoom', entry.guestToken)
    : null;
  return { position, guestUrl, ...entry, guestToken: undefined };
}
