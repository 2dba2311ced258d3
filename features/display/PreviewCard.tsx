import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { PagePreview } from './PagePreview';

const PAGES = ['display', 'room'] as const;

export function PreviewCard(): ReactElement {
  const { t } = useTranslation('display', { keyPrefix: 'preview' });
  const { displayUrl, joinUrl } = useCurrentLocation();
  const [page, setPage] = useState<(typeof PAGES)[number]>('display');
  return (
    <Card>
      <ChipRow
        label={t('title')}
        options={PAGES.map((value) => ({ value, label: t(`${value}.tab`) }))}
        value={page}
        onChange={setPage}
      />
      {page === 'display' ? (
        <PagePreview device="monitor" url={displayUrl} title={t('display.title')} />
      ) : (
        <PagePreview device="phone" url={`${joinUrl}/preview`} title={t('room.title')} />
      )}
      <AppText centered variant="caption" color="textMuted">
        {t(`${page}.caption`)}
      </AppText>
    </Card>
  );
}
