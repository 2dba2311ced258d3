import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Download2Line from 'react-native-remix-icon/src/icons/Download2Line';
import MapPin2Line from 'react-native-remix-icon/src/icons/MapPin2Line';
import QrCodeLine from 'react-native-remix-icon/src/icons/QrCodeLine';
import Settings3Line from 'react-native-remix-icon/src/icons/Settings3Line';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import TeamLine from 'react-native-remix-icon/src/icons/TeamLine';
import Upload2Line from 'react-native-remix-icon/src/icons/Upload2Line';
import UserLine from 'react-native-remix-icon/src/icons/UserLine';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { AppVersion } from '@/components/ui/AppVersion';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuSection } from '@/components/ui/MenuSection';
import { SignOutButton } from '@/features/auth/SignOutButton';
import { useCan } from '@/features/auth/useCan';
import { CheckInSheet } from '@/features/checkin/CheckInSheet';
import { StartKioskCard } from '@/features/kiosk/StartKioskCard';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useSession } from '@/features/session/useSession';

export function ManageScreen(): ReactElement {
  const { t } = useTranslation(['manage', 'checkin', 'locations', 'profile', 'settings']);
  const location = useCurrentLocation();
  const mayEdit = useCan('editSettings');
  const mayUseReports = useCan('useReports');
  const mayManageTeam = useCan('manageTeam');
  const mayArchive = useCan('archiveLocations');
  const { profile } = useSession();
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
        {mayUseReports && (
          <MenuSection title={t('spreadsheets')}>
            <MenuCard
              icon={Upload2Line}
              label={t('import')}
              detail={t('importDetail')}
              onPress={() => router.push('/import')}
            />
            <MenuCard
              icon={Download2Line}
              label={t('export')}
              detail={t('exportDetail')}
              onPress={() => router.push('/export')}
            />
          </MenuSection>
        )}
        {(mayManageTeam || mayArchive) && (
          <MenuSection title={t('business')}>
            {mayManageTeam && (
              <MenuCard
                icon={TeamLine}
                label={t('team')}
                detail={t('teamDetail')}
                onPress={() => router.push('/team')}
              />
            )}
            {mayArchive && (
              <MenuCard
                icon={MapPin2Line}
                label={t('locations:title')}
                detail={t('locationsDetail')}
                onPress={() => router.push('/locations')}
              />
            )}
          </MenuSection>
        )}
        <MenuSection title={t('you')}>
          <MenuCard
            icon={UserLine}
            label={t('profile:title')}
            detail={profile?.member.email}
            onPress={() => router.push('/profile')}
          />
          <SignOutButton />
        </MenuSection>
        <AppVersion />
      </ScrollColumn>
      <CheckInSheet visible={showingLink} onClose={() => setShowingLink(false)} />
    </Page>
  );
}
