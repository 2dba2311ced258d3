import { liveFields } from './fields';
import { nextOpening, whyClosed } from './line/opening';
import { waitRange } from './line/quotes';
import type { KioskPlace, KioskView } from './routes/kiosk';
import type { EntryView, Instant } from './types/entry';
import type { Pace } from './types/line';
import type { Location } from './types/location';

export function kioskView(location: Location, ranked: number, now: Instant): KioskView {
  const { id, name, tz, country, whatsappEnabled, waiverText } = location;
  const closed = whyClosed(location, ranked, now);
  return {
    location: { id, name, tz, country, whatsappEnabled, waiverText, fields: liveFields(location) },
    closed,
    opensAt: closed === 'outsideHours' ? nextOpening(location, now) : null,
  };
}

export function kioskPlace(
  { entries: [entry], repeated }: { entries: EntryView[]; repeated?: boolean },
  pace: Pace,
  location: Location,
): KioskPlace {
  // Anyone can type another person's details, so a place already held is only ever texted.
  if (repeated || !entry?.position) return { position: null, ticket: null, range: null };
  const { position, ticket } = entry;
  return { position, ticket, range: waitRange(position, pace, location) };
}
