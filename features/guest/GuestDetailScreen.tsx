import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Page } from '@/components/layout/Page';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { isLoaded } from '@/features/sync/useEntry';
import { GuestDetail } from './GuestDetail';
import { NotLoaded } from './NotLoaded';
import { useRoutedGuest } from './useRoutedGuest';

export function GuestDetailScreen(): ReactElement {
  const { t } = useTranslation('guest');
  const location = useCurrentLocation();
  const guest = useRoutedGuest();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page back title={t('title')} subtitle={location.name}>
        {isLoaded(guest) ? (
          <GuestDetail key={guest.entry.id} guest={guest} />
        ) : (
          <NotLoaded state={guest} />
        )}
      </Page>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
