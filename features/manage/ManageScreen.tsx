import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import QrCodeLine from 'react-native-remix-icon/src/icons/QrCodeLine';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { AppVersion } from '@/components/ui/AppVersion';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCan } from '@/features/auth/useCan';
import { CheckInSheet } from '@/features/checkin/CheckInSheet';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { themedStyles } from '@/theme/themedStyles';
import { ProfileCard } from './ProfileCard';

export function ManageScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['manage', 'checkin', 'locations']);
  const location = useCurrentLocation();
  const mayEdit = useCan('editSettings');
  const mayAdd = useCan('addLocations');
  const [showingLink, setShowingLink] = useState(false);
  return (
    <Page title={t('title')} subtitle={location.name}>
      <ScrollColumn>
        <View style={styles.section}>
          <SectionHeading>{t('location')}</SectionHeading>
          <MenuCard
            icon={QrCodeLine}
            label={t('checkin:title')}
            detail={t('checkInDetail')}
            onPress={() => setShowingLink(true)}
          />
          {mayEdit && (
            <MenuCard
              icon={Store2Line}
              label={t('locations:edit.title')}
              detail={t('editDetail')}
              onPress={() => router.push('/locations/edit')}
            />
          )}
        </View>
        <View style={styles.section}>
          <SectionHeading>{t('account')}</SectionHeading>
          {mayAdd && (
            <MenuCard
              icon={AddLine}
              label={t('locations:add')}
              detail={t('addDetail')}
              onPress={() => router.push('/locations/new')}
            />
          )}
          <ProfileCard />
        </View>
        <AppVersion />
      </ScrollColumn>
      <CheckInSheet visible={showingLink} onClose={() => setShowingLink(false)} />
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({
  section: { gap: space.sm, marginBottom: space.sm },
}));
