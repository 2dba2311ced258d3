import type { Entry } from '@turnlark/rules/types/entry';
import { guestName } from '@/features/guest/guestName';
import { i18n } from '@/i18n';

const MOST_NAMES = 6;

/** Names each guest once, and counts those that do not fit. */
export function listGuests(entries: Pick<Entry, 'id' | 'name' | 'ticket'>[]): string {
  const guests = [...new Map(entries.map((entry) => [entry.id, entry])).values()];
  const names = guests.slice(0, MOST_NAMES).map(guestName).join(', ');
  const count = guests.length - MOST_NAMES;
  return count > 0 ? i18n.t('sync:andMore', { names, count }) : names;
}
