import { isLive } from '@turnlark/rules/line/order';
import type { Entry } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chat3Fill from 'react-native-remix-icon/src/icons/Chat3Fill';
import ChatOffLine from 'react-native-remix-icon/src/icons/ChatOffLine';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import { Badge } from '@/components/ui/Badge';
import type { Glyph } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { DELIVERY_ICONS } from '@/features/guest/deliveryIcons';
import { guestName } from '@/features/guest/guestName';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useLineActions } from '@/features/sync/useLineActions';
import { themedStyles } from '@/theme/themedStyles';
import { RowFigure } from './RowFigure';
import { useRowMetrics } from './useRowMetrics';

interface Props {
  entry: Entry;
  tabIndex: 0 | -1;
}

/** The one thing about a guest's texts that a host most needs to know. */
export function LastMessage({ entry, tabIndex }: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation(['waitlist', 'guest']);
  const { isTight } = useRowMetrics();
  const isOnline = useIsOnline();
  const actions = useLineActions();
  const { lastMessageStatus: status, unreadReplies: count, optedOut } = entry;

  if (count > 0) {
    const label = isTight ? t('row.newReplyShort') : t('row.newReply', { count });
    return (
      <View style={styles.inert}>
        <Badge tone="brand" icon={Chat3Fill} label={label} />
      </View>
    );
  }
  if (status === 'failed' && isLive(entry) && entry.phone !== null && !optedOut) {
    const label = isTight ? t('guest:messages.retry') : t('row.failed');
    return (
      <Touchable
        aria-label={t('row.retry', { name: guestName(entry) })}
        tabIndex={tabIndex}
        disabled={!isOnline}
        onPress={() => void actions.retryLastMessage(entry)}
        style={styles.retry}
      >
        <Badge tone="danger" icon={ErrorWarningLine} label={label} />
      </Touchable>
    );
  }

  const figure = (icon: Glyph, label: string): ReactElement => (
    <RowFigure icon={icon} label={label} text={isTight ? undefined : label} />
  );
  if (entry.anonymized) return figure(EraserLine, t('guest:anonymized'));
  if (entry.phone === null) return figure(ChatOffLine, t('guest:noPhone'));
  // A badge says so.
  if (optedOut) return null;
  return status && figure(DELIVERY_ICONS[status], t(`guest:delivery.${status}`));
}

const useStyles = themedStyles(({ radius, space }) => ({
  inert: { pointerEvents: 'none' },
  // A full-size target that takes up no more room than its badge.
  retry: { paddingVertical: space.md, marginVertical: -space.md, borderRadius: radius.chip },
}));
