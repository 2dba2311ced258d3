import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CopyButton } from '@/features/checkin/CopyButton';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { embedCode } from './embedCode';
import { Snippet } from './Snippet';

export function EmbedCard(): ReactElement {
  const { t } = useTranslation('display', { keyPrefix: 'embed' });
  const { name, displayUrl } = useCurrentLocation();
  const code = embedCode(displayUrl, t('frameTitle', { name }));
  return (
    <Card title={t('title')}>
      <AppText variant="small" color="textMuted">
        {t('lead')}
      </AppText>
      <Snippet>{code}</Snippet>
      <CopyButton label={t('copy')} text={code} />
    </Card>
  );
}
