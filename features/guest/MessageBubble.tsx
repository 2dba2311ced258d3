import { LIMITS } from '@turnlark/rules/limits';
import { whyNotText } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useLineActions } from '@/features/sync/useLineActions';
import { themedStyles } from '@/theme/themedStyles';
import { DELIVERY_ICONS } from './deliveryIcons';
import { useLocalTime } from './useLocalTime';

export function MessageBubble({
  entry,
  message,
}: {
  entry: Entry;
  message: Message;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const localTime = useLocalTime();
  const isOnline = useIsOnline();
  const actions = useLineActions();
  const failed = message.status === 'failed';
  const stamp = [localTime(message.createdAt), t(`channel.${message.channel}`)];
  const status = t(`delivery.${message.status}`);
  const tick = DELIVERY_ICONS[message.status];
  return (
    <View
      role="listitem"
      style={[styles.bubble, styles[message.direction], failed && styles.failed]}
    >
      <AppText selectable variant="small">
        {message.body}
      </AppText>
      <View style={styles.stamp}>
        <AppText variant="meta" color="textMuted" style={styles.stampWords}>
          {(failed ? stamp : [...stamp, status]).join(' · ')}
        </AppText>
        {failed && <Badge tone="danger" icon={tick} label={status} />}
        {!failed && message.direction === 'out' && (
          <Icon icon={tick} size={16} tone={message.status === 'delivered' ? 'brand' : 'neutral'} />
        )}
      </View>
      {message.fellBack && (
        <AppText variant="meta" color="textMuted">
          {t('messages.fellBack')}
        </AppText>
      )}
      {message.failure && (
        <AppText variant="badge" tone="danger">
          {t(`failure.${message.failure}`, LIMITS)}
        </AppText>
      )}
      {failed && !whyNotText(entry) && (
        <Button
          label={t('messages.retry')}
          icon={RefreshLine}
          variant="outline"
          tone="danger"
          disabled={!isOnline}
          onPress={() => void actions.retryMessage(entry, message.id)}
          style={styles.retry}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ radius, size, space, tones }) => ({
  bubble: {
    maxWidth: '86%',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  out: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: tones.brand.tint },
  in: { alignSelf: 'flex-start', borderBottomLeftRadius: 4, backgroundColor: tones.neutral.tint },
  failed: { backgroundColor: tones.danger.tint },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  stampWords: { flexShrink: 1 },
  retry: { alignSelf: 'flex-start', minHeight: size.target, marginVertical: space.xs },
}));
