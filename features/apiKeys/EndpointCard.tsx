import { liveFields } from '@turnlark/rules/fields';
import type { ApiAddresses } from '@turnlark/rules/types/apiKeys';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ExternalLinkLine from 'react-native-remix-icon/src/icons/ExternalLinkLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CopyButton } from '@/features/checkin/CopyButton';
import { openLink } from '@/features/checkin/handOff';
import { Snippet } from '@/features/display/Snippet';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { ButtonRow } from '@/components/ui/ButtonRow';

export function EndpointCard({ entriesUrl, openApiUrl }: ApiAddresses): ReactElement {
  const { t } = useTranslation('integrations', { keyPrefix: 'endpoint' });
  const fields = liveFields(useCurrentLocation());
  return (
    <Card title={t('title')}>
      <AppText variant="small" color="textMuted">
        {t('lead')}
      </AppText>
      <Snippet>{entriesUrl}</Snippet>
      <ButtonRow>
        <CopyButton label={t('copy')} text={entriesUrl} />
        <Button
          icon={ExternalLinkLine}
          label={t('reference')}
          variant="tinted"
          onPress={() => openLink(openApiUrl)}
        />
      </ButtonRow>
      {fields.length > 0 && (
        <>
          <AppText variant="small" color="textMuted">
            {t('fields')}
          </AppText>
          <Snippet>{fields.map(({ id, label }) => t('field', { id, label })).join('\n\n')}</Snippet>
        </>
      )}
    </Card>
  );
}
