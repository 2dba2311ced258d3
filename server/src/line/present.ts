import type { Outcome } from '@turnlark/rules/line/commands';
import type { Entry, EntryView } from '@turnlark/rules/types/entry';
import type { BulkAnswer } from '@turnlark/rules/types/shift';
import { guestPageUrl } from '../links';

export function presentBulk({
  revision,
  done = 0,
  skips = [],
}: Outcome & { revision: number }): BulkAnswer {
  return { revision, done, skipped: skips.length, skips };
}

export function presentEntry(
  settings: { publicUrl: string },
  entry: Entry,
  position: number | null,
): EntryView {
  const guestUrl = entry.guestToken
    ? guestPageUrl(settings, 'waitingRoom', entry.guestToken)
    : null;
  return { position, guestUrl, ...entry, guestToken: undefined };
}
