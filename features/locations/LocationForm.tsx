import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSelect, FormSwitch, FormText } from '@/components/form/fields';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import type { BandProps } from '@/components/layout/Band';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GeofenceFields } from './GeofenceFields';
import type { LocationDraft } from './locationDraft';
import { locationFormSchema, type LocationInput } from './locationFormSchema';
import { countryOptions, timeZoneOptions } from './placeOptions';

interface Props extends BandProps {
  draft: LocationDraft;
  submitLabel: string;
  onSave: (input: LocationInput) => Promise<void>;
}

export function LocationForm({ draft, submitLabel, onSave, ...band }: Props): ReactElement {
  const { t, i18n } = useTranslation('locations');
  const form = useSchemaForm(locationFormSchema, draft);
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, onSave);
  const footer = (
    <>
      <FormError control={control} />
      <Button label={submitLabel} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <FormPage footer={footer} {...band}>
      <SubmitContext value={submit}>
        <Card>
          <FormText
            control={control}
            name="name"
            label={t('form.name')}
            help={t('form.nameHelp')}
            autoCapitalize="words"
            autoComplete="off"
          />
          <FormSelect
            control={control}
            name="tz"
            label={t('form.tz')}
            options={timeZoneOptions(draft.tz, t)}
          />
          <FormSelect
            control={control}
            name="country"
            label={t('form.country')}
            help={t('form.countryHelp')}
            options={countryOptions(i18n.resolvedLanguage ?? i18n.language, t)}
          />
        </Card>
        <Card>
          <FormText
            control={control}
            name="defaultServiceMin"
            label={t('form.pace')}
            help={t('form.paceHelp')}
            inputMode="decimal"
          />
          <FormSwitch
            control={control}
            name="longTerm"
            label={t('form.longTerm')}
            help={t('form.longTermHelp')}
          />
        </Card>
        <GeofenceFields control={control} inUse={draft.geofenceM !== '0'} />
      </SubmitContext>
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
