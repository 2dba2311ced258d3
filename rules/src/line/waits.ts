import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesBetween } from '../time';
import type { Entry, Instant } from '../types/entry';
import { endedAt } from './order';

const LATE_AFTER_MIN = 15;

/** Whole minutes in line, which stop when the wait does. Null for a booking that never entered. */
export function minutesWaited(entry: Entry, now: Instant): number | null {
  if (entry.joinedAt === null) return null;
  return Math.max(0, differenceInMinutes(entry.startedAt ?? endedAt(entry) ?? now, entry.joinedAt));
}

export function isLate(entry: Entry, now: Instant): boolean {
  return (
    entry.status === 'notified' &&
    entry.notifiedAt !== null &&
    minutesBetween(entry.notifiedAt, now) >= LATE_AFTER_MIN + entry.extraTimeMin
  );
}
