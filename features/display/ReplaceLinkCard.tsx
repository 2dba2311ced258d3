import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
import { useServices } from '@/services/ServicesContext';

export function ReplaceLinkCard(): ReactElement {
  const { t } = useTranslation('display', { keyPrefix: 'replace' });
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const storeLocation = useStoreLocation();
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  const replace = useMutation({
    mutationFn: () => api.call('replaceDisplayLink', { id }),
    onSuccess: (location) => {
      storeLocation(location);
      showToast({ tone: 'success', message: t('done') });
    },
  });

  function confirm(): void {
    setAsking(false);
    replace.mutate();
  }

  return (
    <Card title={t('title')}>
      <AppText variant="small" color="textMuted">
        {t('lead')}
      </AppText>
      {replace.error && <Notice message={wordProblem(problemOf(replace.error))} />}
      <Button
        label={t('open')}
        variant="outline"
        tone="danger"
        busy={replace.isPending}
        disabled={!isOnline}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        tone="danger"
        title={t('question')}
        message={t('warning')}
        confirmLabel={t('confirm')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}
