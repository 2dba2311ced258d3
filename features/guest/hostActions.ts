import { whyNot } from '@turnlark/rules/line/moves';
import { isUpcoming } from '@turnlark/rules/line/order';
import type { Entry, EntryAction, Instant } from '@turnlark/rules/types/entry';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import Notification3Line from 'react-native-remix-icon/src/icons/Notification3Line';
import UserFollowLine from 'react-native-remix-icon/src/icons/UserFollowLine';
import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

interface ActionLook {
  icon: Glyph;
  tone: Tone;
  /** Needs a connection. */
  sendsText: boolean;
}

/** In the order they are offered. */
export const HOST_ACTIONS = {
  notify: { icon: Notification3Line, tone: 'brand', sendsText: true },
  notifyAgain: { icon: Notification3Line, tone: 'brand', sendsText: true },
  arrive: { icon: UserFollowLine, tone: 'brand', sendsText: false },
  serve: { icon: CheckLine, tone: 'success', sendsText: false },
  cancel: { icon: CloseLine, tone: 'danger', sendsText: false },
  restore: { icon: ArrowGoBackLine, tone: 'brand', sendsText: false },
} satisfies Partial<Record<EntryAction, ActionLook>>;

export type HostAction = keyof typeof HOST_ACTIONS;

export function offeredActions(entry: Entry, now: Instant): HostAction[] {
  // A booking is first marked as arrived, and notified once it is in line.
  const premature = isUpcoming(entry) ? 'notify' : 'arrive';
  return (Object.keys(HOST_ACTIONS) as HostAction[]).filter(
    (action) => action !== premature && !whyNot(entry, action, now),
  );
}

/** The one step that moves a guest on, for their row's button. */
export function nextAction(entry: Entry, now: Instant): HostAction | undefined {
  return offeredActions(entry, now).find(
    (action) => action !== 'notifyAgain' && action !== 'cancel',
  );
}
