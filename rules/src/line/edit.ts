import { Refusal } from '../refusal';
import type { EntryEdit } from '../schemas/entry';
import { queueWelcome } from '../texts/outbox';
import { reschedule } from './bookings';
import type { Draft } from './Draft';
import { isAwaitingTurn } from './order';

const DETAILS = ['name', 'phone', 'partySize', 'channel', 'notes'] as const;

export function edit(draft: Draft, id: string, input: EntryEdit): void {
  const entry = draft.entry(id);
  if (entry.anonymized) throw new Refusal('conflict', 'anonymized', { entryId: id });
  draft.backdate(input.madeAt);

  const wanted = { ...input, phone: input.noPhone ? null : input.phone };
  const changed = DETAILS.filter(
    (detail) => wanted[detail] !== undefined && wanted[detail] !== entry[detail],
  );
  if (changed.length > 0) {
    draft.update(id, Object.fromEntries(changed.map((detail) => [detail, wanted[detail]])));
    draft.audit(id, 'edit', { changed });
  }

  const phoneChanged = changed.includes('phone');
  // The old number may be a stranger's, and it was sent the link.
  if (phoneChanged && entry.phone)
    draft.update(id, { guestToken: draft.occasion.newSecret(), optedOut: false });

  const rescheduled =
    input.appointmentAt !== undefined && reschedule(draft, id, input.appointmentAt);
  if ((phoneChanged || rescheduled) && isAwaitingTurn(entry)) queueWelcome(draft, id);
}
