import type { NewEntry } from '@turnlark/rules/schemas/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '@/components/layout/goBack';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLine } from '@/features/sync/useLine';
import { useLineActions } from '@/features/sync/useLineActions';
import { NEW_GUEST } from './guestDraft';
import { GuestForm } from './GuestForm';
import { guestName } from './guestName';
import { wordQuote } from './wordQuote';

export function AddGuestScreen(): ReactElement {
  const { t } = useTranslation('guest');
  const location = useCurrentLocation();
  const { ranked, pace } = useLine();
  const actions = useLineActions();
  const position = ranked.length + 1;
  // "How long?" is what a guest asks while the host types.
  const outlook = pace
    ? [t('quote.place', { position }), wordQuote(position, pace, location)]
        .filter(Boolean)
        .join(' · ')
    : location.name;

  async function save(input: NewEntry): Promise<void> {
    const entry = await actions.add(input);
    showToast({ tone: 'success', message: t('toast.added', { name: guestName(entry) }) });
    goBack();
  }

  return (
    <GuestForm
      isNew
      title={t('form.addTitle')}
      subtitle={outlook}
      draft={NEW_GUEST}
      onSave={save}
    />
  );
}
