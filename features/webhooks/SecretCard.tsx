import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EyeLine from 'react-native-remix-icon/src/icons/EyeLine';
import EyeOffLine from 'react-native-remix-icon/src/icons/EyeOffLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/showToast';
import { CopyButton } from '@/features/checkin/CopyButton';
import { Snippet } from '@/features/display/Snippet';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
import { useServices } from '@/services/ServicesContext';
import { ButtonRow } from '@/components/ui/ButtonRow';

export function SecretCard(): ReactElement {
  const { t } = useTranslation('webhooks', { keyPrefix: 'secret' });
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const isOnline = useIsOnline();
  const [isAsking, setAsking] = useState(false);
  // Not a query, so that no cache holds the secret once it is hidden.
  const request = useMutation({
    mutationFn: (route: 'revealWebhookSecret' | 'replaceWebhookSecret') => api.call(route, { id }),
    gcTime: 0,
  });
  const secret = request.data?.secret;
  const awaited = request.isPending && request.variables;

  function confirmReplacement(): void {
    setAsking(false);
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
      {request.error && <Notice message={wordProblem(problemOf(request.error))} />}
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
        <Button
          label={t('replace')}
          variant="outline"
          tone="danger"
          busy={awaited === 'replaceWebhookSecret'}
          disabled={!isOnline}
          onPress={() => setAsking(true)}
        />
      </ButtonRow>
      <ConfirmDialog
        visible={isAsking}
        tone="danger"
        title={t('question')}
        message={t('warning')}
        confirmLabel={t('confirm')}
        onConfirm={confirmReplacement}
        onCancel={() => setAsking(false)}
      />
    </Card>
  );
}
