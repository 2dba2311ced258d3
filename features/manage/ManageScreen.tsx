import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import QrCodeLine from 'react-native-remix-icon/src/icons/QrCodeLine';
import Settings3Line from 'react-native-remix-icon/src/icons/Settings3Line';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { AppVersion } from '@/components/ui/AppVersion';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuSection } from '@/components/ui/MenuSection';
import { useCan } from '@/features/auth/useCan';
import { CheckInSheet } from '@/features/checkin/CheckInSheet';
import { StartKioskCard } from '@/features/kiosk/StartKioskCard';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { ProfileCard } from './ProfileCard';

export function ManageScreen(): ReactElement {
  const { t } = useTranslation(['manage', 'checkin', 'locations', 'settings']);
  const location = useCurrentLocation();
  const mayEdit = useCan('editSettings');
  const mayAdd = useCan('addLocations');
  const [showingLink, setShowingLink] = useState(false);
  return (
    <Page title={t('title')} subtitle={location.name}>
      <ScrollColumn>
        <MenuSection title={t('location')}>
          <MenuCard
            icon={QrCodeLine}
            label={t('checkin:title')}
            detail={t('checkInDetail')}
            onPress={() => setShowingLink(true)}
          />
          <StartKioskCard />
          {mayEdit && (
            <MenuCard
              icon={Settings3Line}
              label={t('settings:title')}
              detail={t('settingsDetail')}
              onPress={() => router.push('/settings')}
            />
          )}
          {mayEdit && (
            <MenuCard
              icon={Store2Line}
              label={t('locations:edit')}
              detail={t('editDetail')}
              onPress={() => router.push('/locations/edit')}
            />
          )}
        </MenuSection>
        <MenuSection title={t('account')}>
          {mayAdd && (
            <MenuCard
              icon={AddLine}
              label={t('locations:add')}
              detail={t('addDetail')}
              onPress={() => router.push('/locations/new')}
            />
          )}
          <ProfileCard />
        </MenuSection>
        <AppVersion />
      </ScrollColumn>
      <CheckInSheet visible={showingLink} onClose={() => setShowingLink(false)} />
    </Page>
  );
}
