import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useBinding, type Binding } from '@/components/form/useBinding';
import { ChipRow } from '@/components/ui/ChipRow';
import { TextField } from '@/components/ui/TextField';

const USUAL_RADII_M = [0, 200, 500, 2_000];

export function RadiusField<Typed extends FieldValues, Clean>(
  binding: Binding<Typed, Clean>,
): ReactElement {
  const { t } = useTranslation('settings');
  const input = useBinding(binding);
  return (
    <>
      <TextField
        {...input}
        label={t('geofence.radius')}
        help={t('geofence.radiusHelp')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <ChipRow
        kind="radio"
        label={t('geofence.usual')}
        options={USUAL_RADII_M.map((meters) => ({
          value: String(meters),
          label: meters === 0 ? t('off') : t('geofence.meters', { meters }),
        }))}
        value={input.value ?? ''}
        onChange={(meters) => input.onChangeText?.(meters)}
      />
    </>
  );
}
