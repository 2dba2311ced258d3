import { foldName } from '../names';
import type { Entry } from '../types/entry';

export type Visitor = Pick<Entry, 'name' | 'phone' | 'joinedAt' | 'appointmentAt'>;

/**
 * Equal for two rows that ask for the same place: one person in the line, or booked for one minute.
 * Without a phone, only the time they joined tells two Johns apart.
 */
export function placeKey({ name, phone, joinedAt, appointmentAt }: Visitor): string {
  const time = appointmentAt ?? (phone ? null : joinedAt);
  return `${phone}|${time?.slice(0, 16)}|${foldName(name)}`;
}

/** Equal for two rows with one name and phone, whatever their times. */
export function personKey({ name, phone }: Visitor): string {
  return placeKey({ name, phone, joinedAt: null, appointmentAt: null });
}

/** The keys of the rows that an entry already stands for. */
export function placesHeld({ name, phone, joinedAt, appointmentAt }: Visitor): string[] {
  const person = { name, phone, joinedAt: null, appointmentAt: null };
  return [
    ...(appointmentAt ? [{ ...person, appointmentAt }] : []),
    ...(joinedAt ? [person] : []),
    ...(joinedAt && !phone ? [{ ...person, joinedAt }] : []),
  ].map(placeKey);
}
