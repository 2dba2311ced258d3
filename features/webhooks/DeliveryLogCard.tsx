import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DeliveryRow } from './DeliveryRow';
import { UnloadedCard } from './UnloadedCard';
import { useDeliveryLog } from './useWebhook';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 20;

export function DeliveryLogCard(): ReactElement {
  const { t } = useTranslation('webhooks', { keyPrefix: 'log' });
  const log = useDeliveryLog();
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (!log.data) return <UnloadedCard title={t('title')} query={log} />;

  const { deliveries, pending } = log.data;
  const isEmpty = deliveries.length === 0;
  return (
    <Card title={t('title')}>
      {(isEmpty || pending > 0) && (
        <AppText variant="small" color="textMuted">
          {isEmpty ? t('empty') : t('pending', { count: pending })}
        </AppText>
      )}
      {!isEmpty && (
        <View role="list" aria-label={t('title')}>
          {deliveries.slice(0, shown).map((delivery) => (
            <DeliveryRow key={delivery.id} delivery={delivery} />
          ))}
        </View>
      )}
      {deliveries.length > shown && (
        <Button label={t('more')} variant="plain" onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
    </Card>
  );
}
