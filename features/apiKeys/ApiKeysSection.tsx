import type { NewApiKey } from '@turnlark/rules/types/apiKeys';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { problemOf } from '@/services/api/ApiError';
import { EndpointCard } from './EndpointCard';
import { KeyRow } from './KeyRow';
import { NewKeyForm } from './NewKeyForm';
import { NewSecret } from './NewSecret';
import { useApiKeys } from './useApiKeys';

export function ApiKeysSection(): ReactElement {
  const { t } = useTranslation('integrations', { keyPrefix: 'keys' });
  const { data, error, refetch } = useApiKeys();
  // Kept out of the query cache, which is saved on the device.
  const [made, setMade] = useState<NewApiKey>();

  function forgetSecret(id: string): void {
    setMade((shown) => (shown?.id === id ? undefined : shown));
  }

  return (
    <>
      <Card title={t('title')}>
        <AppText variant="small" color="textMuted">
          {t('lead')}
        </AppText>
        {!data && error && <ErrorState problem={problemOf(error)} onRetry={() => void refetch()} />}
        {!data && !error && <LoadingState />}
        {data && data.keys.length > 0 && (
          <View role="list" aria-label={t('title')}>
            {data.keys.map((apiKey) => (
              <KeyRow key={apiKey.id} apiKey={apiKey} onRevoked={() => forgetSecret(apiKey.id)} />
            ))}
          </View>
        )}
        {made && <NewSecret made={made} onDone={() => forgetSecret(made.id)} />}
        {data && !made && <NewKeyForm onMade={setMade} />}
      </Card>
      {data && <EndpointCard entriesUrl={data.entriesUrl} openApiUrl={data.openApiUrl} />}
    </>
  );
}
