import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useStoreLocation } from '@/features/session/useStoreLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { useServices } from '@/services/ServicesContext';
import { draftOf } from './locationDraft';
import { LocationForm } from './LocationForm';
import type { LocationInput } from './locationFormSchema';

export function EditLocationScreen(): ReactElement {
  const { t } = useTranslation('locations', { keyPrefix: 'edit' });
  const { api } = useServices();
  const location = useCurrentLocation();
  const storeLocation = useStoreLocation();

  async function save(input: LocationInput): Promise<void> {
    storeLocation(await api.call('updateLocation', { id: location.id, input }));
    showToast({ tone: 'success', message: t('saved') });
    router.dismissTo('/');
  }

  return (
    <RequirePermission to="editSettings">
      <LocationForm
        key={location.id}
        back
        title={t('title')}
        subtitle={location.name}
        draft={draftOf(location)}
        submitLabel={t('submit')}
        onSave={save}
      />
    </RequirePermission>
  );
}
