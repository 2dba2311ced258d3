import type { Entry, EntryView } from '@turnlark/rules/types/entry';
import { guestPageUrl } from '../links';
import type { Settings } from '../settings';

export function presentEntry(settings: Settings, entry: Entry, position: number | null): EntryView {
  const guestUrl = entry.guestToken
    ? guestPageUrl(settings, 'waitingRoom', entry.guestToken)
    : null;
  return { position, guestUrl, ...entry, guestToken: undefined };
}
