import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { SettingsGate } from '@/features/settings/SettingsGate';
import { EmbedCard } from './EmbedCard';
import { LinkCard } from './LinkCard';
import { PreviewCard } from './PreviewCard';
import { ReplaceLinkCard } from './ReplaceLinkCard';
import { TicketsOnlyCard } from './TicketsOnlyCard';

export function DisplaySettingsScreen(): ReactElement {
  const { t } = useTranslation('display');
  const { name } = useCurrentLocation();
  return (
    <SettingsGate>
      <Page back title={t('title')} subtitle={name}>
        <ScrollColumn>
          <PreviewCard />
          <TicketsOnlyCard />
          <LinkCard />
          <EmbedCard />
          <SafeAreaView edges={['bottom']}>
            <ReplaceLinkCard />
          </SafeAreaView>
        </ScrollColumn>
      </Page>
    </SettingsGate>
  );
}
