import type { Permission } from '../permissions';
import type { Problem, ProblemCode } from '../refusal';
import { minutesBetween } from '../time';
import type { Entry, EntryAction, EntryStatus, Instant } from '../types/entry';
import { ENTRY_STATUSES } from '../types/entry';
import { endedAt, isUpcoming } from './order';

const RESTORE_HOURS = 24;

const AWAITING = ['waiting', 'notified', 'confirmed'] as const;

const ALLOWED_FROM: Record<EntryAction, readonly EntryStatus[]> = {
  notify: ['waiting'],
  notifyAgain: ['notified', 'confirmed'],
  confirm: ['notified'],
  moreTime: AWAITING,
  arrive: AWAITING,
  start: AWAITING,
  serve: [...AWAITING, 'serving'],
  cancel: [...AWAITING, 'serving'],
  noShow: AWAITING,
  restore: ['serving', 'served', 'cancelled', 'no_show'],
  markRead: ENTRY_STATUSES,
  anonymize: ENTRY_STATUSES,
};

const BLOCKED_BY: Record<EntryStatus, ProblemCode> = {
  waiting: 'notNotified',
  notified: 'alreadyNotified',
  confirmed: 'alreadyConfirmed',
  serving: 'alreadyBeingServed',
  served: 'alreadyServed',
  cancelled: 'alreadyCancelled',
  no_show: 'alreadyNoShow',
};

/** Such an action happens now or not at all: it never waits in a device's queue. */
export function textsGuest(action: EntryAction): boolean {
  return action === 'notify' || action === 'notifyAgain';
}

export function permissionFor(action: EntryAction): Permission {
  return action === 'anonymize' ? 'anonymize' : 'runLine';
}

/** Why an action cannot be taken on an entry now, or null if it can. */
export function whyNot(entry: Entry, action: EntryAction, now: Instant): Problem | null {
  if (entry.anonymized) return { code: 'anonymized' };
  if (!ALLOWED_FROM[action].includes(entry.status)) {
    return { code: action === 'restore' ? 'stillInLine' : BLOCKED_BY[entry.status] };
  }
  if (action === 'notify' && isUpcoming(entry)) return { code: 'notInLineYet' };
  if (action === 'arrive' && (entry.kind === 'walkin' || entry.arrivedAt))
    return { code: 'notExpected' };
  if ((action === 'serve' || action === 'start') && entry.waiverPending)
    return { code: 'waiverPending' };
  if (action === 'restore' && minutesBetween(endedAt(entry) ?? now, now) > RESTORE_HOURS * 60) {
    return { code: 'restoreExpired', values: { hours: RESTORE_HOURS } };
  }
  return null;
}
