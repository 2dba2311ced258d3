import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EyeLine from 'react-native-remix-icon/src/icons/EyeLine';
import EyeOffLine from 'react-native-remix-icon/src/icons/EyeOffLine';
import { CallError } from '@/components/form/CallError';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/showToast';
import { CopyButton } from '@/features/checkin/CopyButton';
import { Snippet } from '@/features/display/Snippet';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { DangerButton } from '@/features/settings/DangerButton';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServices } from '@/services/ServicesContext';

export function SecretCard(): ReactElement {
  const { t } = useTranslation('webhooks', { keyPrefix: 'secret' });
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const isOnline = useIsOnline();
  // Not a query, so that no cache holds the secret once it is hidden.
  const request = useMutation({
    mutationFn: (route: 'revealWebhookSecret' | 'replaceWebhookSecret') => api.call(route, { id }),
    gcTime: 0,
  });
  const secret = request.data?.secret;
  const awaited = request.isPending && request.variables;

  function confirmReplacement(): void {
    request.mutate('replaceWebhookSecret', {
      onSuccess: () => showToast({ tone: 'success', message: t('replaced') }),
    });
  }

  return (
    <Card title={t('title')}>
      <AppText variant="small" color="textMuted">
        {t('lead')}
      </AppText>
      {secret !== undefined && <Snippet>{secret}</Snippet>}
      <CallError error={request.error} />
      <ButtonRow>
        {secret !== undefined && <CopyButton label={t('copy')} text={secret} />}
        <Button
          icon={secret ? EyeOffLine : EyeLine}
          label={secret ? t('hide') : t('reveal')}
          variant="tinted"
          busy={awaited === 'revealWebhookSecret'}
          disabled={!secret && !isOnline}
          onPress={() => (secret ? request.reset() : request.mutate('revealWebhookSecret'))}
        />
        <DangerButton
          label={t('replace')}
          question={t('question')}
          warning={t('warning')}
          confirmLabel={t('confirm')}
          busy={awaited === 'replaceWebhookSecret'}
          onConfirm={confirmReplacement}
        />
      </ButtonRow>
    </Card>
  );
}
