import { dayRangeSchema } from '@turnlark/rules/schemas/analytics';
import type { DayRange } from '@turnlark/rules/types/analytics';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { submitWith } from '@/components/form/submitWith';
import { wordFieldError } from '@/components/form/useBinding';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { DateField } from '@/components/pickers/DateField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useZoneNote } from '@/features/guest/useZoneNote';

const ENDS = ['from', 'to'] as const;

interface Props {
  range: DayRange;
  onPick: (range: DayRange) => void;
  onClose: () => void;
}

export function RangeSheet({ range, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation('analytics');
  const zoneNote = useZoneNote(range.to);
  const form = useSchemaForm(dayRangeSchema, range);
  const pick = submitWith(form, (picked) => {
    onPick(picked);
    onClose();
  });
  return (
    <Sheet visible title={t('range.title')} onClose={onClose}>
      {ENDS.map((end) => (
        <Controller
          key={end}
          control={form.control}
          name={end}
          rules={{ deps: [...ENDS] }}
          render={({ field, fieldState }) => (
            <DateField
              label={t(`range.${end}`)}
              value={field.value}
              error={wordFieldError(fieldState.error)}
              onChange={field.onChange}
              onSubmit={pick}
            />
          )}
        />
      ))}
      {zoneNote !== undefined && (
        <AppText variant="caption" color="textMuted">
          {zoneNote}
        </AppText>
      )}
      <Button label={t('range.use')} onPress={pick} />
    </Sheet>
  );
}
