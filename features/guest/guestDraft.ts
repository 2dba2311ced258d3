import { formatPhone } from '@turnlark/rules/phones';
import type { EntryEdit, NewEntry } from '@turnlark/rules/schemas/entry';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Country } from '@turnlark/rules/types/location';
import type { Channel } from '@turnlark/rules/types/message';

/** A guest's details as they are typed. */
export interface GuestDraft {
  phone: string;
  noPhone: boolean;
  name: string;
  partySize: string;
  channel: Channel;
  notes: string;
}

export const NEW_GUEST: GuestDraft = {
  phone: '',
  noPhone: false,
  name: '',
  partySize: '1',
  channel: 'sms',
  notes: '',
};

export function draftOf(entry: Entry, country: Country): GuestDraft {
  const { phone, name, partySize, channel, notes } = entry;
  return {
    phone: phone ? formatPhone(phone, country) : '',
    noPhone: phone === null,
    name,
    partySize: String(partySize),
    channel,
    notes,
  };
}

/** Only what this host changed, so that a colleague's edit to another detail survives. */
export function changesTo(opened: Entry, saved: NewEntry): EntryEdit {
  const wanted = { ...saved, phone: saved.noPhone ? null : saved.phone };
  const changed = (['phone', 'name', 'partySize', 'channel', 'notes'] as const).filter(
    (detail) => wanted[detail] !== opened[detail],
  );
  return Object.fromEntries(
    changed.map((detail) =>
      wanted[detail] === null ? ['noPhone', true] : [detail, wanted[detail]],
    ),
  );
}
