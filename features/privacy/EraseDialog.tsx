import { formatPhone } from '@turnlark/rules/phones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { LossDialog } from './LossDialog';
import type { Erasure } from './useErasure';

export function EraseDialog({ erasure }: { erasure: Erasure }): ReactElement | null {
  const { t } = useTranslation('privacy', { keyPrefix: 'erase' });
  const { country } = useCurrentLocation();
  if (!erasure.found) return null;
  const { phone, entries, live } = erasure.found;
  return (
    <LossDialog
      title={t('question', { phone: formatPhone(phone, country) })}
      lead={t('found', { count: entries })}
      visits={entries}
      live={live}
      confirmLabel={t('confirm')}
      onConfirm={() => erasure.erase(phone)}
      onClose={erasure.close}
    />
  );
}
