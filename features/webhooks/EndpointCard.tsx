import { webhookSchema } from '@turnlark/rules/schemas/webhooks';
import type { WebhookView } from '@turnlark/rules/types/webhooks';
import { useEffect, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServices } from '@/services/ServicesContext';
import { EndpointActions } from './EndpointActions';
import { useWebhookCache } from './useWebhook';

export function EndpointCard({ url }: WebhookView): ReactElement {
  const { t } = useTranslation('webhooks');
  const { api } = useServices();
  const { id } = useCurrentLocation();
  const { storeWebhook } = useWebhookCache();
  const form = useSchemaForm(webhookSchema, { url: url ?? '' });
  const { control, reset } = form;
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({ control });
  const isSaved = url !== null && !isDirty;
  const submit = submitWith(form, async (input) => {
    storeWebhook(await api.call('setWebhook', { id, input }));
    showToast({ tone: 'success', message: t('endpoint.saved') });
  });

  // The form stays on the page after a save, and must guard the next edit too.
  useEffect(() => reset({ url: url ?? '' }), [url, isSubmitSuccessful, reset]);

  return (
    <Card title={t('title')}>
      <AppText variant="small" color="textMuted">
        {t('endpoint.lead')}
      </AppText>
      <FormText
        control={control}
        name="url"
        label={t('endpoint.url')}
        placeholder={t('endpoint.example')}
        help={t('endpoint.help')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      {isSaved && /^http:/i.test(url) && (
        <Notice tone="warning" message={t('endpoint.unencrypted')} />
      )}
      {isSaved ? (
        <EndpointActions />
      ) : (
        <Button label={t('endpoint.save')} busy={isSubmitting} onPress={submit} />
      )}
      <UnsavedGuard control={control} />
    </Card>
  );
}
