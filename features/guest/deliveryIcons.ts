import type { MessageStatus } from '@turnlark/rules/types/message';
import ChatOffLine from 'react-native-remix-icon/src/icons/ChatOffLine';
import CheckDoubleLine from 'react-native-remix-icon/src/icons/CheckDoubleLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import ReplyLine from 'react-native-remix-icon/src/icons/ReplyLine';
import SendPlaneLine from 'react-native-remix-icon/src/icons/SendPlaneLine';
import type { Glyph } from '@/components/ui/Icon';

export const DELIVERY_ICONS: Record<MessageStatus, Glyph> = {
  queued: SendPlaneLine,
  sent: CheckLine,
  delivered: CheckDoubleLine,
  failed: ErrorWarningLine,
  skipped: ChatOffLine,
  received: ReplyLine,
};
