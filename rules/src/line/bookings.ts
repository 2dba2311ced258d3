import { fieldRefusal, Refusal } from '../refusal';
import { planReminder, type ReminderPlan } from '../texts/reminders';
import { localDay, plusMinutes, resolveTime } from '../time';
import type { Entry, Instant } from '../types/entry';
import type { Draft } from './Draft';
import { isAwaitingTurn } from './order';
import { issueTicket } from './tickets';

const DUE_BEFORE_MIN = 15;

type Slot = Pick<Entry, 'kind' | 'priority' | 'sortKey' | 'dueAt'> &
  ReminderPlan & { appointmentAt: Instant };

/** Times are picked by the minute, so the current minute has not passed. */
export function hasPassed(appointmentAt: Instant, now: Instant): boolean {
  return plusMinutes(appointmentAt, 1) <= now;
}

export function bookingSlot(draft: Draft, isoTime: string): Slot {
  const appointmentAt = resolveTime(isoTime, draft.location.tz);
  if (appointmentAt === null) throw fieldRefusal('appointmentAt', 'timeDoesNotExist');
  if (hasPassed(appointmentAt, draft.at)) throw fieldRefusal('appointmentAt', 'bookingInPast');
  const dueAt = plusMinutes(appointmentAt, -DUE_BEFORE_MIN);
  return {
    kind: 'appointment',
    appointmentAt,
    priority: false,
    sortKey: Date.parse(appointmentAt) / 1000 - 1,
    dueAt: dueAt > draft.at ? dueAt : draft.at,
    ...planReminder(draft, appointmentAt),
  };
}

/** Gives a booking its place and ticket, unless it has them. */
export function enterLine(draft: Draft, id: string, joinedAt: Instant): void {
  if (draft.entry(id).joinedAt === null) draft.update(id, { joinedAt, ticket: issueTicket(draft) });
}

export function isDue(entry: Entry, now: Instant): entry is Entry & { dueAt: Instant } {
  return entry.dueAt !== null && entry.dueAt <= now && isAwaitingTurn(entry);
}

/** A booking enters at its due time, however much later anyone gets round to it. */
export function admitIfDue(draft: Draft, id: string): void {
  const entry = draft.entry(id);
  if (!isDue(entry, draft.at)) return;
  enterLine(draft, id, entry.dueAt);
  draft.update(id, { priority: true, dueAt: null });
  draft.audit(id, 'admit', null, 'system');
}

/** Returns whether the time changed. */
export function reschedule(draft: Draft, id: string, isoTime: string): boolean {
  const entry = draft.entry(id);
  const { tz } = draft.location;
  if (entry.appointmentAt && resolveTime(isoTime, tz) === entry.appointmentAt) return false;
  if (!isAwaitingTurn(entry)) throw new Refusal('conflict', 'notABooking', { entryId: id });

  const slot = bookingSlot(draft, isoTime);
  const stillHere =
    entry.arrivedAt !== null && localDay(slot.appointmentAt, tz) === localDay(entry.arrivedAt, tz);
  draft.update(id, {
    ...slot,
    status: 'waiting',
    notifiedAt: null,
    closeSentAt: null,
    quotedMin: null,
    extraTimeMin: 0,
    ...(!stillHere && { joinedAt: null, arrivedAt: null, ticket: null }),
  });
  draft.audit(id, 'reschedule', { from: entry.appointmentAt, to: slot.appointmentAt });
  admitIfDue(draft, id);
  return true;
}
