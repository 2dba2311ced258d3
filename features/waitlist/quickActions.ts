import type { Entry, Instant } from '@turnlark/rules/types/entry';
import { offeredActions, type HostAction } from '@/features/guest/hostActions';

const QUICK: HostAction[] = ['notify', 'notifyAgain', 'arrive', 'serve', 'cancel', 'restore'];

/** What a host can do without opening the guest: at most three things. */
export function quickActions(entry: Entry, now: Instant): HostAction[] {
  const offered = offeredActions(entry, now);
  return QUICK.filter((action) => offered.includes(action));
}
