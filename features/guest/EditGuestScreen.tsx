import type { NewEntry } from '@turnlark/rules/schemas/entry';
import type { Entry } from '@turnlark/rules/types/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import EraserLine from 'react-native-remix-icon/src/icons/EraserLine';
import { goBack } from '@/components/layout/goBack';
import { Page } from '@/components/layout/Page';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLineActions } from '@/features/sync/useLineActions';
import { changesTo, draftOf } from './guestDraft';
import { GuestForm } from './GuestForm';
import { guestName } from './guestName';
import { NotLoaded } from './NotLoaded';
import { useRoutedGuest } from './useRoutedGuest';

export function EditGuestScreen(): ReactElement {
  const { t } = useTranslation('guest');
  const guest = useRoutedGuest();
  const { entry } = guest;
  if (entry && !entry.anonymized) return <EditGuest key={entry.id} entry={entry} />;
  return (
    <Page back title={t('form.editTitle')}>
      {entry ? (
        <EmptyState icon={EraserLine} tone="neutral" message={t('detailsRemoved')} />
      ) : (
        <NotLoaded state={guest} />
      )}
    </Page>
  );
}

function EditGuest({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation('guest');
  const location = useCurrentLocation();
  const actions = useLineActions();
  const [opened] = useState(entry);

  async function save(input: NewEntry): Promise<void> {
    const changes = changesTo(opened, input, location.tz);
    if (Object.keys(changes).length > 0) await actions.edit(entry, changes);
    goBack();
  }

  return (
    <GuestForm
      band={{ title: t('form.editTitle'), subtitle: guestName(opened) }}
      entry={opened}
      draft={draftOf(opened, location)}
      onSave={save}
    />
  );
}
