import { pinSchema } from '@turnlark/rules/routes/kiosk';
import type { Location } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { object, string } from 'yup';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { useEngine } from '@/features/sync/EngineContext';
import { PinField } from './PinField';

const blankPinSchema = object({ pin: string().defined() });

interface Props {
  location: Location;
  onClose: () => void;
}

export function StartSheet({ location, onClose }: Props): ReactElement {
  const { t } = useTranslation('kiosk');
  const { keepsPin, start } = useEngine().session.kiosk;
  const form = useSchemaForm(keepsPin ? pinSchema : blankPinSchema, { pin: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, ({ pin }) => start(location.id, pin || undefined));
  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('start.confirm')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Sheet visible title={t('start.title')} footer={footer} onClose={onClose}>
      <AppText color="textSecondary">{t('start.message', { name: location.name })}</AppText>
      {Platform.OS === 'web' && <Notice tone="warning" message={t('start.otherTabs')} />}
      {keepsPin && (
        <PinField
          control={control}
          label={t('pin.label')}
          help={t('start.pinHelp')}
          autoFocus
          onSubmitEditing={submit}
        />
      )}
    </Sheet>
  );
}
