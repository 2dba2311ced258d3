import type { ReactElement, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/form/FormError';
import { SubmitContext } from '@/components/form/SubmitContext';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import type { BandProps } from '@/components/layout/Band';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { draftFromDevice } from './locationDraft';
import { LocationFields } from './LocationFields';
import { locationFormSchema, toLocationInput } from './locationFormSchema';
import { PresetChips } from './PresetChips';
import { useCreateLocation } from './useCreateLocation';

interface Props extends Omit<BandProps, 'title'> {
  suggestedName?: string;
  onCreated?: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function NewLocationForm({
  suggestedName = '',
  onCreated,
  children,
  ...band
}: Props): ReactElement {
  const { t } = useTranslation('locations', { keyPrefix: 'create' });
  const createLocation = useCreateLocation();
  const form = useSchemaForm(locationFormSchema, draftFromDevice(suggestedName));
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async (clean) => {
    await createLocation(toLocationInput(clean));
    onCreated?.();
  });
  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('submit')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <FormPage title={t('title')} footer={footer} {...band}>
      {children}
      <SubmitContext value={submit}>
        <LocationFields control={control} belowName={<PresetChips control={control} />} />
      </SubmitContext>
      <UnsavedGuard control={control} />
    </FormPage>
  );
}
