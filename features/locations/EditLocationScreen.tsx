import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { useServices } from '@/services/ServicesContext';
import { changedSettings, draftOf } from './locationDraft';
import { LocationForm } from './LocationForm';
import type { LocationInput } from './locationFormSchema';

export function EditLocationScreen(): ReactElement {
  const { id } = useCurrentLocation();
  return (
    <RequirePermission to="editSettings">
      <EditLocation key={id} />
    </RequirePermission>
  );
}

function EditLocation(): ReactElement {
  const { t } = useTranslation('locations', { keyPrefix: 'edit' });
  const { api } = useServices();
  const [opened] = useState(useCurrentLocation());
  const storeLocation = useStoreLocation();

  async function save(saved: LocationInput): Promise<void> {
    const input = changedSettings(opened, saved);
    storeLocation(await api.call('updateLocation', { id: opened.id, input }));
    showToast({ tone: 'success', message: t('saved') });
    router.dismissTo('/');
  }

  return (
    <LocationForm
      back
      title={t('title')}
      subtitle={opened.name}
      draft={draftOf(opened)}
      submitLabel={t('submit')}
      onSave={save}
    />
  );
}
