import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/showToast';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { announceFailure } from '@/features/sync/announceFailure';
import { loadStateOf } from '@/features/sync/loadState';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';
import { LossDialog } from './LossDialog';

const RECOUNT_MS = 2_000;

export function PurgeCard(): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'purge' });
  const { api } = useServices();
  const { id, retentionDays: days } = useCurrentLocation();
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  const purging = useMutation({
    mutationFn: () => api.call('purge', { id }),
    onError: announceFailure,
    onSuccess: ({ count }) => showToast({ tone: 'success', message: t('started', { count }) }),
  });
  const due = useQuery({
    queryKey: ['purgeable', id, days],
    queryFn: days ? () => api.call('countPurgeable', { id, input: { days } }) : skipToken,
    enabled: isOnline,
    staleTime: 0,
    gcTime: 0,
    // A purge runs in the background, and the count shows how far it is.
    refetchInterval: ({ state }) => (state.data?.count ? RECOUNT_MS : false),
  });
  const count = due.data?.count ?? 0;

  return (
    <Card title={t('title')}>
      {days && !due.data ? (
        <NotLoaded state={loadStateOf(due)} />
      ) : (
        <AppText aria-live="polite" variant="small" color="textMuted">
          {days ? t('due', { count, age: t('days', { count: days }) }) : t('off')}
        </AppText>
      )}
      <Button
        label={t('label')}
        variant="outline"
        tone="danger"
        busy={purging.isPending}
        disabled={!isOnline || count === 0}
        onPress={() => setAsking(true)}
      />
      {isAsking && count > 0 && (
        <LossDialog
          title={t('question', { count })}
          visits={count}
          confirmLabel={t('confirm')}
          onConfirm={() => purging.mutate()}
          onClose={() => setAsking(false)}
        />
      )}
    </Card>
  );
}
