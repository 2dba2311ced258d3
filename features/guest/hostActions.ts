import { whyNot } from '@turnlark/rules/line/moves';
import { isUpcoming } from '@turnlark/rules/line/order';
import type { Entry, EntryAction, Instant } from '@turnlark/rules/types/entry';
import ArrowGoBackLine from 'react-native-remix-icon/src/icons/ArrowGoBackLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import CloseLine from 'react-native-remix-icon/src/icons/CloseLine';
import Notification3Line from 'react-native-remix-icon/src/icons/Notification3Line';
import ServiceBellLine from 'react-native-remix-icon/src/icons/ServiceBellLine';
import ThumbUpLine from 'react-native-remix-icon/src/icons/ThumbUpLine';
import TimerLine from 'react-native-remix-icon/src/icons/TimerLine';
import UserFollowLine from 'react-native-remix-icon/src/icons/UserFollowLine';
import UserUnfollowLine from 'react-native-remix-icon/src/icons/UserUnfollowLine';
import WalkLine from 'react-native-remix-icon/src/icons/WalkLine';
import type { Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';

interface ActionLook {
  icon: Glyph;
  tone: Tone;
}

/** In the order they are offered. */
export const HOST_ACTIONS = {
  notify: { icon: Notification3Line, tone: 'brand' },
  notifyAgain: { icon: Notification3Line, tone: 'brand' },
  gettingClose: { icon: WalkLine, tone: 'brand' },
  arrive: { icon: UserFollowLine, tone: 'brand' },
  confirm: { icon: ThumbUpLine, tone: 'success' },
  start: { icon: ServiceBellLine, tone: 'brand' },
  moreTime: { icon: TimerLine, tone: 'warning' },
  noShow: { icon: UserUnfollowLine, tone: 'warning' },
  serve: { icon: CheckLine, tone: 'success' },
  cancel: { icon: CloseLine, tone: 'danger' },
  restore: { icon: ArrowGoBackLine, tone: 'brand' },
} satisfies Partial<Record<EntryAction, ActionLook>>;

export type HostAction = keyof typeof HOST_ACTIONS;

/** Such an action is still offered: it leads to the waiver first. */
export function waitsForWaiver(entry: Entry, action: HostAction, now: Instant): boolean {
  return whyNot(entry, action, now)?.code === 'waiverPending';
}

/** Such an action keeps its tile, so that the others stay put when the text goes out by itself. */
export function isSpent(entry: Entry, action: HostAction, now: Instant): boolean {
  return whyNot(entry, action, now)?.code === 'closeAlreadySent';
}

function allowedActions(entry: Entry, now: Instant): HostAction[] {
  return (Object.keys(HOST_ACTIONS) as HostAction[]).filter(
    (action) =>
      !whyNot(entry, action, now) ||
      waitsForWaiver(entry, action, now) ||
      isSpent(entry, action, now),
  );
}

const OCCASIONAL: HostAction[] = ['confirm', 'start', 'moreTime', 'noShow'];

function isOccasional(entry: Entry, action: HostAction): boolean {
  return action === 'arrive' ? !isUpcoming(entry) : OCCASIONAL.includes(action);
}

/** The everyday actions that a guest's status allows. */
export function offeredActions(entry: Entry, now: Instant): HostAction[] {
  return allowedActions(entry, now).filter((action) => !isOccasional(entry, action));
}

/** The rest, which wait behind More. None of them needs a connection. */
export function furtherActions(entry: Entry, now: Instant): HostAction[] {
  return allowedActions(entry, now).filter((action) => isOccasional(entry, action));
}

const SIDE_STEPS: HostAction[] = ['notifyAgain', 'gettingClose', 'cancel'];

/** The one step that moves a guest on, for their row's button. */
export function nextAction(entry: Entry, now: Instant): HostAction | undefined {
  return offeredActions(entry, now).find((action) => !SIDE_STEPS.includes(action));
}
