import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import { FormPage } from '@/components/layout/FormPage';
import { Button } from '@/components/ui/Button';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLocations } from '@/features/session/useLocations';
import { useSession } from '@/features/session/useSession';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { ArchivedLocations } from './ArchivedLocations';
import { LocationCard } from './LocationCard';
import { useSummaryOf } from './useSummaries';

export function LocationsScreen(): ReactElement {
  const { t } = useTranslation('locations');
  const { profile } = useSession();
  const { data: locations } = useLocations();
  const current = useCurrentLocation();
  const summaryOf = useSummaryOf();
  const add = (
    <Button icon={AddLine} label={t('add')} onPress={() => router.push('/locations/new')} />
  );
  return (
    <RequirePermission to="archiveLocations">
      <FormPage back title={t('title')} subtitle={profile?.account.name} footer={add}>
        {locations?.map((location) => (
          <LocationCard
            key={location.id}
            location={location}
            summary={summaryOf(location.id)}
            isCurrent={location.id === current.id}
          />
        ))}
        <ArchivedLocations />
      </FormPage>
    </RequirePermission>
  );
}
