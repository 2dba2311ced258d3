import type { WebhookDelivery } from '@turnlark/rules/types/webhooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { useLocalTime } from '@/features/guest/useLocalTime';
import { themedStyles } from '@/theme/themedStyles';

const EVENT_WORDS = {
  'entry.created': 'event.created',
  'entry.updated': 'event.updated',
  'entry.status_changed': 'event.statusChanged',
  'entry.anonymized': 'event.anonymized',
  'webhook.test': 'event.test',
} as const;

const TONES = {
  pending: 'info',
  retrying: 'warning',
  delivered: 'success',
  failed: 'danger',
  dropped: 'neutral',
} as const;

export function DeliveryRow({ delivery }: { delivery: WebhookDelivery }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('webhooks');
  const localTime = useLocalTime();
  const { type, attempts, httpStatus, retryAt } = delivery;
  const status = retryAt ? 'retrying' : delivery.status;
  const time = localTime(delivery.createdAt);
  const failure = delivery.failure && t(`failure.${delivery.failure}`, { httpStatus });
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.top}>
        <View style={styles.event}>
          <AppText variant="label">{t(EVENT_WORDS[type])}</AppText>
          <AppText variant="caption" color="textMuted">
            {attempts > 1 ? t('log.attempts', { time, attempts }) : time}
          </AppText>
        </View>
        <Badge label={t(`status.${status}`)} tone={TONES[status]} />
      </View>
      {failure !== null && (
        <AppText variant="caption" color="textSecondary">
          {retryAt ? t('log.nextTry', { failure, time: localTime(retryAt) }) : failure}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, space }) => ({
  row: {
    gap: space.xs,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  event: { flex: 1 },
}));
