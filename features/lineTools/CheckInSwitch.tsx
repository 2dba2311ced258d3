import { useMutation } from '@tanstack/react-query';
import { CHECK_IN_STATES, type Location } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/ui/ChipRow';
import { Field } from '@/components/ui/Field';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { wordProblem } from '@/i18n/wordProblem';
import { problemOf } from '@/services/api/ApiError';
import { useServices } from '@/services/ServicesContext';

/** Opens, pauses or closes the line to guests who add themselves. */
export function CheckInSwitch(): ReactElement {
  const { t } = useTranslation('lineTools', { keyPrefix: 'checkIn' });
  const { api } = useServices();
  const { id, checkInState: saved } = useCurrentLocation();
  const storeLocation = useStoreLocation();
  const change = useMutation({
    // Quick taps reach the server in order.
    scope: { id: `checkIn ${id}` },
    mutationFn: (checkInState: Location['checkInState']) =>
      api.call('setCheckInState', { id, input: { checkInState } }),
    onSuccess: (location) => storeLocation(location),
  });
  const shown = change.isPending ? change.variables : saved;
  return (
    <Field
      label={t('label')}
      help={t(`help.${shown}`)}
      error={change.error ? wordProblem(problemOf(change.error)) : undefined}
    >
      <ChipRow
        kind="radio"
        label={t('label')}
        options={CHECK_IN_STATES.map((value) => ({ value, label: t(`state.${value}`) }))}
        value={shown}
        onChange={(state) => change.mutate(state)}
      />
    </Field>
  );
}
