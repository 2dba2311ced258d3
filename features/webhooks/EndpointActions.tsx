import { useMutation } from '@tanstack/react-query';
import type { AttemptResult } from '@turnlark/rules/types/webhooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import SendPlaneLine from 'react-native-remix-icon/src/icons/SendPlaneLine';
import { CallError } from '@/components/form/CallError';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { DangerButton } from '@/features/settings/DangerButton';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';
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
        <DangerButton
          label={t('remove.open')}
          question={t('remove.question')}
          warning={t('remove.warning')}
          confirmLabel={t('remove.confirm')}
          busy={remove.isPending}
          onConfirm={confirmRemoval}
        />
      </ButtonRow>
      {test.data && <TestResult {...test.data} />}
      <CallError error={error} />
    </>
  );
}
