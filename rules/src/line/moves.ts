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
  gettingClose: ['waiting'],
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
  return action === 'notify' || action === 'notifyAgain' || action === 'gettingClose';
}

/** Why a guest cannot be texted, or null if they can. */
export function whyNotText(entry: Entry): Problem | null {
  if (entry.anonymized) return { code: 'anonymized' };
  if (entry.phone === null) return { code: 'noPhone' };
  return entry.optedOut ? { code: 'optedOut' } : null;
}

/** Why an action cannot be taken on an entry now, or null if it can. */
export function whyNot(entry: Entry, action: EntryAction, now: Instant): Problem | null {
  if (entry.anonymized) return { code: 'anonymized' };
  if (!ALLOWED_FROM[action].includes(entry.status)) {
    return { code: action === 'restore' ? 'stillInLine' : BLOCKED_BY[entry.status] };
  }
  if (textsGuest(action) && isUpcoming(entry)) return { code: 'notInLineYet' };
  if (action === 'gettingClose')
    return entry.closeSentAt ? { code: 'closeAlreadySent' } : whyNotText(entry);
  if (action === 'arrive' && (entry.kind === 'walkin' || entry.arrivedAt))
    return { code: 'notExpected' };
  if ((action === 'serve' || action === 'start') && entry.waiverPending)
    return { code: 'waiverPending' };
  if (action === 'restore' && minutesBetween(endedAt(entry) ?? now, now) > RESTORE_HOURS * 60) {
    return { code: 'restoreExpired', values: { hours: RESTORE_HOURS } };
  }
  return null;
}
