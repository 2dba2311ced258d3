import { CHANNELS } from '@turnlark/rules/types/message';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SendPlaneLine from 'react-native-remix-icon/src/icons/SendPlaneLine';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { problemOf } from '@/services/api/ApiError';
import { ConnectionStatus } from './ConnectionStatus';
import { TestTextSheet } from './TestTextSheet';
import { useTexting } from './useTexting';

export function ConnectionCard(): ReactElement {
  const { t } = useTranslation('texts');
  const { data: texting, error, refetch } = useTexting();
  const [isTesting, setIsTesting] = useState(false);
  if (!texting) {
    return (
      <Card>
        {error ? (
          <ErrorState problem={problemOf(error)} onRetry={() => void refetch()} />
        ) : (
          <LoadingState />
        )}
      </Card>
    );
  }

  const channels = CHANNELS.filter((channel) => texting.connected[channel]);
  const isConnected = channels.length > 0;
  return (
    <Card title={t(isConnected ? 'connection.titleOn' : 'connection.titleOff')}>
      <ConnectionStatus texting={texting} />
      {isConnected && (
        <>
          <Button
            variant="outline"
            icon={SendPlaneLine}
            label={t('test.title')}
            onPress={() => setIsTesting(true)}
          />
          <TestTextSheet
            visible={isTesting}
            channels={channels}
            onClose={() => setIsTesting(false)}
          />
        </>
      )}
    </Card>
  );
}
