import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { NewLocationForm } from './NewLocationForm';

export function AddLocationScreen(): ReactElement {
  const { t } = useTranslation('locations');
  return (
    <RequirePermission to="addLocations">
      <NewLocationForm
        back
        subtitle={t('create.another')}
        onCreated={() => router.dismissTo('/')}
      />
    </RequirePermission>
  );
}
