import { daySchema } from '@turnlark/rules/schemas/shift';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { submitWith } from '@/components/form/submitWith';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { DateField } from '@/components/pickers/DateField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';

interface Props {
  day: string;
  onJump: (day: string) => void;
  onClose: () => void;
}

export function JumpSheet({ day, onJump, onClose }: Props): ReactElement {
  const { t } = useTranslation(['appointments', 'pickers']);
  const form = useSchemaForm(daySchema, { day });
  const { field, fieldState } = useController({ control: form.control, name: 'day' });
  const jump = submitWith(form, (picked) => {
    onJump(picked.day);
    onClose();
  });
  return (
    <Sheet visible title={t('jump')} onClose={onClose}>
      <DateField
        label={t('pickers:date')}
        value={field.value}
        error={fieldState.error && t('pickers:dateMissing')}
        onChange={field.onChange}
        onSubmit={jump}
      />
      <Button label={t('showDay')} onPress={jump} />
    </Sheet>
  );
}
