import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { draftFromDevice } from './locationDraft';
import { LocationForm } from './LocationForm';
import type { LocationInput } from './locationFormSchema';
import { useCreateLocation } from './useCreateLocation';

export function AddLocationScreen(): ReactElement {
  const { t } = useTranslation('locations', { keyPrefix: 'create' });
  const createLocation = useCreateLocation();

  async function save(input: LocationInput): Promise<void> {
    await createLocation(input);
    router.dismissTo('/');
  }

  return (
    <RequirePermission to="addLocations">
      <LocationForm
        back
        title={t('title')}
        subtitle={t('another')}
        draft={draftFromDevice('')}
        submitLabel={t('submit')}
        onSave={save}
      />
    </RequirePermission>
  );
}
