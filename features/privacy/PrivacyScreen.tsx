import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { EraseCard } from './EraseCard';
import { PurgeCard } from './PurgeCard';
import { RetentionCard } from './RetentionCard';

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { id, name, retentionDays } = useCurrentLocation();
  return (
    <RequirePermission key={id} to="managePrivacy">
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Page back title={t('privacy.title')} subtitle={name}>
          <ScrollColumn>
            <RetentionCard key={retentionDays} />
            <PurgeCard />
            <SafeAreaView edges={['bottom']}>
              <EraseCard />
            </SafeAreaView>
          </ScrollColumn>
        </Page>
      </KeyboardAvoidingView>
    </RequirePermission>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
