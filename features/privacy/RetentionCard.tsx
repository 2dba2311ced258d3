import { useMutation } from '@tanstack/react-query';
import { locationEditSchema } from '@turnlark/rules/schemas/location';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { showRefusal } from '@/components/form/showRefusal';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { OnlineButton } from '@/features/settings/OnlineButton';
import { useServices } from '@/services/ServicesContext';
import { LossDialog } from './LossDialog';

const formSchema = locationEditSchema.pick(['retentionDays']);

interface Retention {
  days: number;
  /** The visits that are already older. */
  count: number;
}

export function RetentionCard(): ReactElement {
  const { t } = useTranslation(['privacy', 'common']);
  const { api } = useServices();
  const { id, retentionDays } = useCurrentLocation();
  const storeLocation = useStoreLocation();
  const form = useSchemaForm(formSchema, { retentionDays: String(retentionDays ?? '') });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const [asked, setAsked] = useState<Retention>();

  /** A form that was submitted no longer guards what is typed in it. */
  const reopen = (): void => form.reset(undefined, { keepValues: true, keepDirty: true });

  const saving = useMutation({
    mutationFn: (retention: Retention | null) =>
      api.call('updateLocation', { id, input: { retentionDays: retention?.days ?? null } }),
    onSuccess: (location, retention) => {
      storeLocation(location);
      const message = retention
        ? t('retention.saved', { count: retention.count })
        : t('retention.savedKeep');
      showToast({ tone: 'success', message });
    },
    onSettled: (_location, error) => {
      reopen();
      if (error) showRefusal(form, error);
    },
  });

  const submit = submitWith(form, async ({ retentionDays: days }) => {
    if (!days) return saving.mutate(null);
    const { count } = await api.call('countPurgeable', { id, input: { days } });
    if (count > 0) {
      Keyboard.dismiss();
      setAsked({ days, count });
    } else saving.mutate({ days, count });
  });

  function stopAsking(): void {
    setAsked(undefined);
    reopen();
  }

  return (
    <Card title={t('retention.title')}>
      <AppText variant="small" color="textMuted">
        {t('retention.lead')}
      </AppText>
      <SubmitContext value={submit}>
        <FormText
          control={control}
          name="retentionDays"
          label={t('retention.label')}
          placeholder={t('retention.forever')}
          help={t('retention.help')}
          inputMode="numeric"
        />
      </SubmitContext>
      <FormError control={control} />
      <OnlineButton
        label={t('common:save')}
        busy={isSubmitting || saving.isPending}
        onPress={submit}
      />
      {asked && (
        <LossDialog
          title={t('retention.question', { count: asked.days })}
          lead={t('retention.takes', { count: asked.count })}
          visits={asked.count}
          confirmLabel={t('retention.confirm')}
          onConfirm={() => saving.mutate(asked)}
          onClose={stopAsking}
        />
      )}
      <UnsavedGuard control={control} />
    </Card>
  );
}
