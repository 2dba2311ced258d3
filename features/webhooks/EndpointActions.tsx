import { useMutation } from '@tanstack/react-query';
import type { AttemptResult } from '@turnlark/rules/types/webhooks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import SendPlaneLine from 'react-native-remix-icon/src/icons/SendPlaneLine';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
import { useServices } from '@/services/ServicesContext';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useWebhookCache } from './useWebhook';

function TestResult({ failure, httpStatus }: AttemptResult): ReactElement {
  const { t } = useTranslation('webhooks');
  return failure ? (
    <Notice message={t(`failure.${failure}`, { httpStatus })} />
  ) : (
    <Notice tone="success" icon={CheckLine} message={t('test.passed', { httpStatus })} />
  );
}

export function EndpointActions(): ReactElement {
  const { t } = useTranslation('webhooks');
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const { storeWebhook, refreshLog } = useWebhookCache();
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  const test = useMutation({
    mutationFn: () => api.call('testWebhook', { id }),
    onSuccess: refreshLog,
  });
  const remove = useMutation({
    mutationFn: () => api.call('removeWebhook', { id }),
    onSuccess: () => {
      storeWebhook({ url: null });
      showToast({ tone: 'success', message: t('remove.done') });
    },
  });
  const error = remove.error ?? test.error;

  function sendTest(): void {
    remove.reset();
    test.mutate();
  }

  function confirmRemoval(): void {
    setAsking(false);
    test.reset();
    remove.mutate();
  }

  return (
    <>
      <ButtonRow>
        <Button
          icon={SendPlaneLine}
          label={t('test.send')}
          variant="tinted"
          busy={test.isPending}
          disabled={!isOnline}
          onPress={sendTest}
        />
        <Button
          label={t('remove.open')}
          variant="outline"
          tone="danger"
          busy={remove.isPending}
          disabled={!isOnline}
          onPress={() => setAsking(true)}
        />
      </ButtonRow>
      {test.data && <TestResult {...test.data} />}
      {error && <Notice message={wordProblem(problemOf(error))} />}
      <ConfirmDialog
        visible={isAsking}
        tone="danger"
        title={t('remove.question')}
        message={t('remove.warning')}
        confirmLabel={t('remove.confirm')}
        onConfirm={confirmRemoval}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
