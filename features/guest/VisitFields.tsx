import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { wordFieldError } from '@/components/form/useBinding';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServerNow } from '@/features/sync/useServerNow';
import { AppointmentFields } from './AppointmentFields';
import type { GuestFormState } from './guestDraft';
import { suggestTime } from './suggestTime';

const KINDS = ['walkIn', 'appointment'] as const;
type Kind = (typeof KINDS)[number];

interface Props {
  control: GuestFormState['control'];
  offersWalkIn: boolean;
}

/** Walk-in or appointment, and when. */
export function VisitFields({ control, offersWalkIn }: Props): ReactElement {
  const { t } = useTranslation('guest');
  const { tz } = useCurrentLocation();
  const now = useServerNow();
  const { field, fieldState } = useController({ control, name: 'appointmentAt' });
  const { value, onChange, ref } = field;
  const [timeSetAside, setAside] = useState<string | null>(null);
  const kind: Kind = value === null ? 'walkIn' : 'appointment';

  function choose(chosen: Kind): void {
    if (chosen === kind) return;
    setAside(value);
    onChange(chosen === 'walkIn' ? null : (timeSetAside ?? suggestTime(now, tz)));
  }

  return (
    <>
      {offersWalkIn && (
        <ChipRow
          kind="radio"
          label={t('form.kind')}
          options={KINDS.map((option) => ({ value: option, label: t(option) }))}
          value={kind}
          onChange={choose}
        />
      )}
      {value !== null && (
        <AppointmentFields
          ref={ref}
          value={value}
          onChange={onChange}
          error={wordFieldError(fieldState.error)}
        />
      )}
    </>
  );
}
