import { PIN_LENGTH, pinSchema } from '@turnlark/rules/routes/kiosk';
import type { Location } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import LockLine from 'react-native-remix-icon/src/icons/LockLine';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { UnsavedGuard } from '@/components/form/UnsavedGuard';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/showToast';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { useServices } from '@/services/ServicesContext';
import { PinField } from './PinField';

export function PinCard({ location: { id, hasKioskPin } }: { location: Location }): ReactElement {
  const { t } = useTranslation('kiosk', { keyPrefix: 'pin' });
  const { api } = useServices();
  const storeLocation = useStoreLocation();
  const form = useSchemaForm(pinSchema, { pin: '' });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, async (input) => {
    storeLocation(await api.call('setKioskPin', { id, input }));
    form.reset();
    showToast({ tone: 'success', message: t('saved') });
  });
  return (
    <Card>
      {hasKioskPin && <Notice tone="success" icon={LockLine} message={t('isSet')} />}
      <PinField
        control={control}
        label={t('new')}
        help={t('help', PIN_LENGTH)}
        onSubmitEditing={submit}
      />
      <FormError control={control} />
      <Button
        label={t('save')}
        variant={hasKioskPin ? 'tinted' : 'solid'}
        busy={isSubmitting}
        onPress={submit}
      />
      <UnsavedGuard control={control} />
    </Card>
  );
}
