import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { themedStyles } from '@/theme/themedStyles';
import { GuestDetail } from './GuestDetail';
import { useRoutedGuest } from './useRoutedGuest';

export function GuestDetailScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const location = useCurrentLocation();
  const guest = useRoutedGuest();
  return (
    <Page back title={t('title')} subtitle={location.name}>
      <ScrollColumn>
        <SafeAreaView edges={['bottom']} style={styles.cards}>
          <GuestDetail guest={guest} />
        </SafeAreaView>
      </ScrollColumn>
    </Page>
  );
}

const useStyles = themedStyles(({ space }) => ({ cards: { flexGrow: 1, gap: space.md } }));
