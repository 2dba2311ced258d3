import { placeKey, placesHeld } from '../imports/places';
import { LIMITS } from '../limits';
import { queueWelcome } from '../texts/outbox';
import type { ImportRow } from '../types/imports';
import { putNewEntry, walkInAt } from './add';
import { admitIfDue, bookingSlot } from './bookings';
import type { CommandOf, Outcome } from './commands';
import type { Draft } from './Draft';

export interface ImportedGuest extends Omit<ImportRow, 'row' | 'ended' | 'skip'> {
  id: string;
  /** Its place among the file's guests, from 0. */
  order: number;
}

/** Keeps the file's order among guests with one join time. A whole file fits within a second. */
const TIE_STEP = 1 / LIMITS.importRows;

/** One step of an import. Whoever has got on the list since the file was read is passed over. */
export function importGuests(
  draft: Draft,
  { guests, readAt, sendTexts }: CommandOf<'import'>,
): Outcome {
  draft.backdate(readAt);
  const held = new Set(draft.loadedLive().flatMap(placesHeld));
  let done = 0;
  for (const guest of guests) {
    const { id, appointmentAt, order } = guest;
    if (draft.find(id) || held.has(placeKey(guest))) continue;
    draft.requireRoom();
    const joinedAt = guest.joinedAt ?? draft.at;
    const place = appointmentAt
      ? bookingSlot(draft, appointmentAt)
      : walkInAt(draft, joinedAt, Date.parse(joinedAt) / 1000 + order * TIE_STEP);
    putNewEntry(draft, guest, place, 'import');
    admitIfDue(draft, id);
    if (sendTexts) queueWelcome(draft, id);
    done++;
  }
  return { entryIds: [], done };
}
