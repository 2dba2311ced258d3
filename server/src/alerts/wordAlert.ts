import type { StaffAlert } from '@turnlark/rules/types/line';
import { createInstance } from 'i18next';
import english from './en.json';
import type { AlertKind } from './happenings';
import type { AlertFacts } from './queries';

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  showSupportNotice: false,
  // An alert is plain text.
  interpolation: { escapeValue: false },
});

interface Counts {
  count: number;
  guestCount: number;
}

export function wordAlert(
  kind: AlertKind,
  { count, guestCount }: Counts,
  { location, guests, text }: AlertFacts,
): StaffAlert {
  const title = i18n.t(`${kind}.title`, { count, place: location.name });
  const names = guests
    .map(({ name, ticket }) => name || i18n.t(ticket === null ? 'unnamed' : 'ticket', { ticket }))
    .join(', ');
  if (count === 1) {
    const values = { name: names, partySize: guests[0]?.partySize, text: text ?? '' };
    return { title, body: i18n.t(`${kind}.body`, values) };
  }
  const others = guestCount - guests.length;
  return { title, body: others > 0 ? i18n.t('andMore', { names, count: others }) : names };
}
