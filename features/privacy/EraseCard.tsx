import { personSchema } from '@turnlark/rules/schemas/privacy';
import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CountryPrefix } from '@/features/guest/CountryPrefix';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { EraseDialog } from './EraseDialog';
import { useErasure } from './useErasure';

export function EraseCard(): ReactElement {
  const { t } = useTranslation(['privacy', 'guest']);
  const location = useCurrentLocation();
  const { country } = location;
  const isOnline = useIsOnline();
  const form = useSchemaForm(personSchema, { phone: '', country }, location);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const typed = useWatch({ control, name: 'phone' });
  const erasure = useErasure(() => form.reset());

  const submit = submitWith(form, async ({ phone }) => {
    if (await erasure.find(phone)) Keyboard.dismiss();
    else form.setError('phone', { message: t('erase.none') });
  });

  return (
    <Card title={t('erase.title')}>
      <AppText variant="small" color="textMuted">
        {t('erase.lead')}
      </AppText>
      <SubmitContext value={submit}>
        <FormText
          control={control}
          name="phone"
          label={t('guest:form.phone')}
          help={t('guest:form.phoneHelp')}
          leading={!typed.includes('+') && <CountryPrefix country={country} />}
          inputMode="tel"
          autoComplete="off"
        />
      </SubmitContext>
      <FormError control={control} />
      <Button
        label={t('erase.find')}
        variant="outline"
        busy={isSubmitting || erasure.isErasing}
        disabled={!isOnline}
        onPress={submit}
      />
      <EraseDialog erasure={erasure} />
    </Card>
  );
}
