import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { RequirePermission } from '@/features/shell/RequirePermission';
import { PinCard } from './PinCard';
import { StartKioskCard } from './StartKioskCard';

export function KioskSettingsScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  const location = useCurrentLocation();
  return (
    <RequirePermission to="editSettings">
      <Page avoidsKeyboard back title={t('title')} subtitle={location.name}>
        <ScrollColumn>
          <AppText color="textSecondary">{t('about')}</AppText>
          <PinCard location={location} />
          {location.hasKioskPin && <StartKioskCard />}
          <Notice tone="neutral" icon={InformationLine} message={t('pinning')} />
        </ScrollColumn>
      </Page>
    </RequirePermission>
  );
}
