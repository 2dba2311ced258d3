import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CallError } from '@/components/form/CallError';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { DangerButton } from '@/features/settings/DangerButton';
import { useServices } from '@/services/ServicesContext';

export function ReplaceLinkCard(): ReactElement {
  const { t } = useTranslation('display', { keyPrefix: 'replace' });
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const storeLocation = useStoreLocation();
  const replace = useMutation({
    mutationFn: () => api.call('replaceDisplayLink', { id }),
    onSuccess: (location) => {
      storeLocation(location);
      showToast({ tone: 'success', message: t('done') });
    },
  });

  return (
    <Card title={t('title')}>
      <AppText variant="small" color="textMuted">
        {t('lead')}
      </AppText>
      <CallError error={replace.error} />
      <DangerButton
        label={t('open')}
        question={t('question')}
        warning={t('warning')}
        confirmLabel={t('confirm')}
        busy={replace.isPending}
        onConfirm={replace.mutate}
      />
    </Card>
  );
}
