import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LinkActions } from '@/features/checkin/LinkActions';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { Snippet } from './Snippet';

export function LinkCard(): ReactElement {
  const { t } = useTranslation('display', { keyPrefix: 'link' });
  const { name, displayUrl: url } = useCurrentLocation();
  return (
    <Card title={t('title')}>
      <AppText variant="small" color="textMuted">
        {t('lead')}
      </AppText>
      <Snippet>{url}</Snippet>
      <LinkActions url={url} shareText={t('shareText', { name, url })} />
    </Card>
  );
}
