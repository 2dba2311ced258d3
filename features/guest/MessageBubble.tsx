import type { Entry } from '@turnlark/rules/types/entry';
import type { Message } from '@turnlark/rules/types/message';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import RefreshLine from 'react-native-remix-icon/src/icons/RefreshLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useLineActions } from '@/features/sync/useLineActions';
import { themedStyles } from '@/theme/themedStyles';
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
  const stamp = [
    localTime(message.createdAt),
    t(`channel.${message.channel}`),
    t(`delivery.${message.status}`),
  ];
  return (
    <View
      role="listitem"
      style={[styles.bubble, styles[message.direction], failed && styles.failed]}
    >
      <AppText selectable variant="small">
        {message.body}
      </AppText>
      <AppText variant="meta" color="textMuted">
        {stamp.join(' · ')}
      </AppText>
      {message.fellBack && (
        <AppText variant="meta" color="textMuted">
          {t('messages.fellBack')}
        </AppText>
      )}
      {message.failure && (
        <AppText variant="badge" tone="danger">
          {t(`failure.${message.failure}`)}
        </AppText>
      )}
      {failed && entry.phone !== null && !entry.optedOut && (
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
  retry: { alignSelf: 'flex-start', minHeight: size.target, marginVertical: space.xs },
}));
