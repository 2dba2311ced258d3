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
  /** The file's rows with this name and phone. Those added in an earlier step don't keep it out. */
  namesakeIds: string[];
}

/** Keeps the file's order among guests with one join time. A whole file fits within a second. */
const TIE_STEP = 1 / LIMITS.importRows;

/** The ids of the live entries that hold each place. */
function holdersByPlace(draft: Draft): Map<string, Set<string>> {
  const holders = new Map<string, Set<string>>();
  for (const entry of draft.loadedLive())
    for (const place of placesHeld(entry))
      holders.set(place, (holders.get(place) ?? new Set<string>()).add(entry.id));
  return holders;
}

/** One step of an import. Whoever has got on the list since the file was read is passed over. */
export function importGuests(
  draft: Draft,
  { guests, readAt, sendTexts }: CommandOf<'import'>,
): Outcome {
  draft.backdate(readAt);
  const holders = holdersByPlace(draft);
  let done = 0;
  for (const guest of guests) {
    const { id, appointmentAt, order } = guest;
    const others = holders.get(placeKey(guest));
    if (others) for (const namesake of guest.namesakeIds) others.delete(namesake);
    if (draft.find(id) || others?.size) continue;
    draft.requireRoom();
    const joinedAt = guest.joinedAt ?? draft.at;
    const place = appointmentAt
      ? bookingSlot(draft, appointmentAt)
      : walkInAt(draft, joinedAt, Date.parse(joinedAt) / 1000 + order * TIE_STEP);
    putNewEntry(draft, guest, place, 'import');
    admitIfDue(draft, id);
    if (sendTexts) queueWelcome(draft, id);
    else draft.update(id, { silent: true });
    done++;
  }
  return { entryIds: [], done };
}
