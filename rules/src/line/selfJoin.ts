import { checkAnswers } from '../fields';
import { LIMITS } from '../limits';
import { foldName } from '../names';
import { fieldRefusal, Refusal } from '../refusal';
import type { SelfJoin } from '../schemas/entry';
import { textLink } from '../texts/outbox';
import { localDay } from '../time';
import type { Entry, EntrySource } from '../types/entry';
import { takeAction } from './actions';
import { add } from './add';
import type { Outcome } from './commands';
import type { Draft } from './Draft';
import { edit } from './edit';
import { whyNot } from './moves';
import { whyClosed } from './opening';
import { isUpcoming } from './order';
import { requireSignature } from './signing';

/** A booking for another day is no reason to turn someone away today. */
function holdsPlaceToday(draft: Draft, entry: Entry): boolean {
  return (
    !isUpcoming(entry) ||
    localDay(entry.appointmentAt ?? draft.at, draft.location.tz) <= draft.today
  );
}

/** Every check-in form shows the consent line by its button. */
function noteConsent(draft: Draft, id: string): void {
  if (!draft.entry(id).consentAt) draft.update(id, { consentAt: draft.at });
}

/** Anyone can type a guest's name and phone, so this fills gaps and overwrites nothing. */
function rejoin(draft: Draft, own: Entry, input: SelfJoin, source: EntrySource): Outcome {
  requireSignature(draft, input.signature);
  const answers = checkAnswers(draft.location.fields, input.fields);
  // Staff can correct an answer but not a signature, so that needs their device or the guest's link.
  const signature = source === 'kiosk' ? input.signature : undefined;
  edit(draft, own.id, { fields: { ...answers, ...own.fields }, signature });
  if (!whyNot(own, 'arrive', draft.at)) takeAction(draft, own.id, 'arrive');
  noteConsent(draft, own.id);
  textLink(draft, own.id, { askToSign: draft.entry(own.id).waiverPending });
  return { entryIds: [own.id], repeated: true };
}

export function selfJoin(draft: Draft, input: SelfJoin, source: EntrySource): Outcome {
  const places = draft
    .loadedLive()
    .filter((entry) => entry.phone === input.phone && holdsPlaceToday(draft, entry));

  const own = places.find((entry) => foldName(entry.name) === foldName(input.name));
  if (own) return rejoin(draft, own, input, source);

  const closed = whyClosed(draft.location, draft.tally.ranked, draft.at);
  if (closed) throw new Refusal('conflict', closed);
  requireSignature(draft, input.signature);
  if (draft.location.onePlacePerPhone && places.length > 0)
    throw fieldRefusal('phone', 'onePlacePerPhone');
  if (places.length >= LIMITS.placesPerPhone)
    throw fieldRefusal('phone', 'placesPerPhone', { max: LIMITS.placesPerPhone });
  const id = add(draft, input, source);
  noteConsent(draft, id);
  return { entryIds: [id] };
}
