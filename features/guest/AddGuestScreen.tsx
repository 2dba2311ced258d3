import type { NewEntry } from '@turnlark/rules/schemas/entry';
import { isIsoTime } from '@turnlark/rules/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/goBack';
import { showToast } from '@/components/ui/showToast';
import { answerDraft } from '@/features/fields/answerDraft';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLine } from '@/features/sync/useLine';
import { useLineActions } from '@/features/sync/useLineActions';
import { NEW_GUEST } from './guestDraft';
import { GuestForm } from './GuestForm';
import { guestName } from './guestName';
import { useLocalTime } from './useLocalTime';
import { wordQuote } from './wordQuote';

/** Adds a walk-in or, given `?at=2027-03-01T19:30`, starts on a booking at that local time. */
export function AddGuestScreen(): ReactElement {
  const { t } = useTranslation('guest');
  const location = useCurrentLocation();
  const { ranked, pace } = useLine();
  const actions = useLineActions();
  const localTime = useLocalTime();
  const at = String(useLocalSearchParams().at).slice(0, 16);
  const position = ranked.length + 1;
  // "How long?" is what a guest asks while the host types.
  const outlook = pace
    ? [t('quote.place', { position }), wordQuote(position, pace, location)]
        .filter(Boolean)
        .join(' · ')
    : location.name;

  async function save(input: NewEntry): Promise<void> {
    const entry = await actions.add(input);
    const name = guestName(entry);
    const message = entry.appointmentAt
      ? t('toast.booked', { name, time: localTime(entry.appointmentAt) })
      : t('toast.added', { name });
    showToast({ tone: 'success', message });
    goBack();
  }

  return (
    <GuestForm
      band={{ title: t('form.addTitle'), subtitle: outlook }}
      bookingBand={{ title: t('form.bookTitle'), subtitle: location.name }}
      draft={{
        ...NEW_GUEST,
        fields: answerDraft(location),
        appointmentAt: isIsoTime(at) ? at : null,
      }}
      onSave={save}
    />
  );
}
