import { checkAnswers, tightenedSince } from '../fields';
import { Refusal } from '../refusal';
import type { EntryEdit } from '../schemas/entry';
import { queueWelcome } from '../texts/outbox';
import type { Entry } from '../types/entry';
import { reschedule } from './bookings';
import type { Draft } from './Draft';
import { isAwaitingTurn } from './order';
import { requireSignature, sign } from './signing';

const DETAILS = ['name', 'phone', 'partySize', 'channel', 'notes', 'followUpOff'] as const;

/** Returns whether any answer changed. Those that are not sent stay. */
function mergeAnswers(draft: Draft, entry: Entry, input: EntryEdit): boolean {
  const { fields: asked } = draft.location;
  const stored = entry.fields;
  const olderForm = tightenedSince(draft.location, input.formAt ?? draft.at);
  const fields = checkAnswers(asked, input.fields, { stored, olderForm });
  const changed = asked.some(({ id }) => fields[id] !== stored[id]);
  if (changed) draft.update(entry.id, { fields });
  return changed;
}

export function edit(draft: Draft, id: string, input: EntryEdit): void {
  const entry = draft.entry(id);
  if (entry.anonymized) throw new Refusal('conflict', 'anonymized', { entryId: id });
  draft.backdate(input.madeAt);

  const wanted = { ...input, phone: input.noPhone ? null : input.phone };
  const details = DETAILS.filter(
    (detail) => wanted[detail] !== undefined && wanted[detail] !== entry[detail],
  );
  if (details.length > 0)
    draft.update(id, Object.fromEntries(details.map((detail) => [detail, wanted[detail]])));
  const changed: string[] = [...details];
  if (mergeAnswers(draft, entry, input)) changed.push('fields');
  if (sign(draft, id, input.signature)) changed.push('signature');
  if (changed.length > 0) draft.audit(id, 'edit', { changed });

  const phoneChanged = details.includes('phone');
  if (phoneChanged) draft.update(id, { optedOut: draft.hasOptedOut(wanted.phone ?? null) });
  // The old number may be a stranger's, and it was sent the link.
  if (phoneChanged && entry.phone) draft.update(id, { guestToken: draft.occasion.newSecret() });

  const rescheduled =
    input.appointmentAt !== undefined && reschedule(draft, id, input.appointmentAt);
  if ((phoneChanged || rescheduled) && isAwaitingTurn(entry)) queueWelcome(draft, id);

  // A signature for an outdated waiver is refused, but not at the cost of the rest of a queued edit.
  const worthKeeping = input.madeAt !== undefined && (changed.length > 0 || rescheduled);
  if (input.signature && !entry.waiverSignedAt && !worthKeeping)
    requireSignature(draft, input.signature);
}
