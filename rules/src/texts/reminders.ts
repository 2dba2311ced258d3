import type { Draft } from '../line/Draft';
import { isAwaitingTurn } from '../line/order';
import { plusMinutes } from '../time';
import type { Entry, Instant } from '../types/entry';
import type { Location } from '../types/location';
import { getsAutomaticTexts, queueText } from './outbox';
import { quietPeriodAt } from './quietHours';

const LEAST_NOTICE_MIN = 60;
const BEFORE_QUIET_MIN = 5;

/** One that falls in quiet hours goes after them, or before them if that would be too late. */
function reminderTime(location: Location, appointmentAt: Instant): Instant | null {
  if (!location.reminderBeforeMin) return null;
  const time = plusMinutes(appointmentAt, -location.reminderBeforeMin);
  const quiet = quietPeriodAt(location, time);
  if (!quiet) return time;
  return plusMinutes(quiet.to, LEAST_NOTICE_MIN) <= appointmentAt
    ? quiet.to
    : plusMinutes(quiet.from, -BEFORE_QUIET_MIN);
}

export type ReminderPlan = Pick<Entry, 'remindAt' | 'reminded'>;

/** For a booking that is made or moved now. If that is late, its confirmation is the reminder. */
export function planReminder({ location, occasion }: Draft, appointmentAt: Instant): ReminderPlan {
  const time = reminderTime(location, appointmentAt);
  const reminded = time !== null && time <= occasion.now;
  return { remindAt: reminded ? null : time, reminded };
}

/** Works the time out again, because the settings may have changed since it was planned. */
export function remindIfDue(draft: Draft, id: string): void {
  const entry = draft.entry(id);
  const { remindAt, appointmentAt } = entry;
  if (!remindAt || remindAt > draft.at || !isAwaitingTurn(entry)) return;
  const isExpected =
    appointmentAt !== null &&
    appointmentAt > draft.at &&
    entry.status === 'waiting' &&
    !entry.arrivedAt;
  let time = isExpected ? reminderTime(draft.location, appointmentAt) : null;
  // An overdue one must not wake the guest either.
  if (time && time <= draft.at) time = quietPeriodAt(draft.location, draft.at)?.to ?? time;
  const isDue = time !== null && time <= draft.at;
  draft.update(id, { remindAt: isDue ? null : time, reminded: isDue });
  if (isDue && getsAutomaticTexts(entry)) queueText(draft, id, 'reminder');
}
