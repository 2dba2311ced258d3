import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import Focus3Line from 'react-native-remix-icon/src/icons/Focus3Line';
import { useBinding, type Binding } from '@/components/form/useBinding';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { findPosition, type Finding } from './findPosition';

/** A computer without GPS can be off by streets, which would turn away guests at the door. */
const TRUSTED_ACCURACY_M = 100;

export function CoordinatesField<Typed extends FieldValues, Clean>(
  binding: Binding<Typed, Clean>,
): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'geofence' });
  const input = useBinding(binding);
  const [finding, setFinding] = useState<Finding | 'busy'>();

  async function locate(): Promise<void> {
    setFinding('busy');
    const found = await findPosition();
    setFinding(found);
    if (typeof found === 'object') input.onChangeText?.(found.coordinates);
  }

  return (
    <>
      <TextField
        {...input}
        label={t('coordinates')}
        help={t('coordinatesHelp')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <Button
        icon={Focus3Line}
        label={t('locate')}
        variant="tinted"
        busy={finding === 'busy'}
        onPress={() => void locate()}
      />
      {(finding === 'denied' || finding === 'unavailable') && <Notice message={t(finding)} />}
      {typeof finding === 'object' &&
        finding.coordinates === input.value &&
        (finding.accuracyM > TRUSTED_ACCURACY_M ? (
          <Notice tone="warning" message={t('rough', { meters: finding.accuracyM })} />
        ) : (
          <Notice tone="success" icon={CheckLine} message={t('found')} />
        ))}
    </>
  );
}
