import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { ApiKeysSection } from '@/features/apiKeys/ApiKeysSection';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { WebhookSection } from '@/features/webhooks/WebhookSection';
import { themedStyles } from '@/theme/themedStyles';

export function IntegrationsScreen(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('integrations');
  const { id, name } = useCurrentLocation();
  return (
    <RequirePermission key={id} to="manageIntegrations">
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Page back title={t('title')} subtitle={name}>
          <ScrollColumn>
            <SafeAreaView edges={['bottom']} style={styles.sections}>
              <ApiKeysSection />
              <WebhookSection />
            </SafeAreaView>
          </ScrollColumn>
        </Page>
      </KeyboardAvoidingView>
    </RequirePermission>
  );
}

const useStyles = themedStyles(({ space }) => ({ fill: { flex: 1 }, sections: { gap: space.lg } }));
