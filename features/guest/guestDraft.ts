import { formatPhone } from '@turnlark/rules/phones';
import type { EntryEdit, NewEntry } from '@turnlark/rules/schemas/entry';
import { wallTime } from '@turnlark/rules/time';
import type { Entry, FieldAnswers } from '@turnlark/rules/types/entry';
import type { Location } from '@turnlark/rules/types/location';
import type { Channel } from '@turnlark/rules/types/message';
import type { Signature } from '@turnlark/rules/waiver';
import type { SchemaForm } from '@/components/form/useSchemaForm';
import { answerDraft } from '@/features/fields/answerDraft';

export const DETAILS = ['phone', 'name', 'partySize', 'channel', 'notes'] as const;

/** A guest's details as they are typed. */
export interface GuestDraft {
  phone: string;
  noPhone: boolean;
  name: string;
  partySize: string;
  channel: Channel;
  notes: string;
  fields: FieldAnswers;
  signature: Signature | null;
  /** On the location's clock, as 2027-03-01T19:30. Null for a walk-in. */
  appointmentAt: string | null;
}

export type GuestFormState = SchemaForm<GuestDraft, NewEntry>;

export const NEW_GUEST: GuestDraft = {
  phone: '',
  noPhone: false,
  name: '',
  partySize: '1',
  channel: 'sms',
  notes: '',
  fields: {},
  signature: null,
  appointmentAt: null,
};

export function draftOf(entry: Entry, location: Location): GuestDraft {
  const { country, tz } = location;
  const { phone, name, partySize, channel, notes, appointmentAt } = entry;
  return {
    phone: phone ? formatPhone(phone, country) : '',
    noPhone: phone === null,
    name,
    partySize: String(partySize),
    channel,
    notes,
    fields: answerDraft(location, entry.fields),
    signature: null,
    appointmentAt: appointmentAt && wallTime(appointmentAt, tz),
  };
}

/** Only what this host changed, so that a colleague's edit to another detail survives. */
export function changesTo(opened: Entry, saved: NewEntry, tz: string): EntryEdit {
  const wanted = { ...saved, phone: saved.noPhone ? null : saved.phone };
  const shown = {
    ...opened,
    appointmentAt: opened.appointmentAt ? wallTime(opened.appointmentAt, tz) : undefined,
  };
  const changed = ([...DETAILS, 'appointmentAt'] as const).filter(
    (detail) => wanted[detail] !== shown[detail],
  );
  const details: EntryEdit = Object.fromEntries(
    changed.map((detail) =>
      wanted[detail] === null ? ['noPhone', true] : [detail, wanted[detail]],
    ),
  );
  const answers = Object.entries(saved.fields ?? {}).filter(([id, answer]) =>
    id in opened.fields ? answer !== opened.fields[id] : Boolean(answer),
  );
  return {
    ...details,
    ...(answers.length > 0 && { fields: Object.fromEntries(answers) }),
    ...(saved.signature && { signature: saved.signature }),
  };
}
