import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Binding } from '@/components/form/useBinding';
import { UsualNumberField } from '../UsualNumberField';

const USUAL_RADII_M = [0, 200, 500, 2_000];

export function RadiusField<Typed extends FieldValues, Clean>(
  binding: Binding<Typed, Clean>,
): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <UsualNumberField
      {...binding}
      label={t('geofence.radius')}
      help={t('geofence.radiusHelp')}
      usualLabel={t('geofence.usual')}
      usual={USUAL_RADII_M}
      word={(meters) => (meters === 0 ? t('off') : t('geofence.meters', { meters }))}
    />
  );
}
