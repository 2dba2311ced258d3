import { pinSchema } from '@turnlark/rules/routes/kiosk';
import { useEffect, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormError } from '@/components/form/FormError';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useEngine } from '@/features/sync/EngineContext';
import { PinField } from './PinField';
import { useCountdown } from './useCountdown';

const ABANDONED_AFTER_S = 45;

export function LeaveSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('kiosk');
  const { leave } = useEngine().session.kiosk;
  const form = useSchemaForm(pinSchema, { pin: '' });
  const { control, subscribe } = form;
  const { isSubmitting } = useFormState({ control });
  const submit = submitWith(form, ({ pin }) => leave(pin));
  const { restart } = useCountdown(ABANDONED_AFTER_S, onClose);
  useEffect(
    () => subscribe({ formState: { values: true }, callback: restart }),
    [subscribe, restart],
  );

  const footer = (
    <>
      <FormError control={control} />
      <Button label={t('leave.confirm')} busy={isSubmitting} onPress={submit} />
    </>
  );
  return (
    <Sheet visible title={t('leave.title')} footer={footer} onClose={onClose}>
      <PinField
        control={control}
        label={t('pin.label')}
        help={t('leave.help')}
        autoFocus
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
