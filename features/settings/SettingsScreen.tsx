import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuSection } from '@/components/ui/MenuSection';
import { useCan } from '@/features/auth/useCan';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLocations } from '@/features/session/useLocations';
import { SettingsGate } from './SettingsGate';
import { useTopics } from './useTopics';

const SECTIONS = [
  { name: 'location', topics: ['details', 'limits'] },
  { name: 'checkIn', topics: ['fields', 'waiver', 'geofence'] },
  { name: 'texts', topics: ['notifications', 'templates'] },
  { name: 'screens', topics: ['room', 'display', 'kiosk'] },
] as const;

const PRIVACY = { name: 'guestData', topics: ['privacy'] } as const;
const INTEGRATIONS = { name: 'otherTools', topics: ['integrations'] } as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const location = useCurrentLocation();
  const { data: locations = [] } = useLocations();
  const summarize = useTopics();
  const managesPrivacy = useCan('managePrivacy');
  const managesIntegrations = useCan('manageIntegrations');
  const sections = [
    ...SECTIONS,
    ...(managesPrivacy ? [PRIVACY] : []),
    ...(managesIntegrations ? [INTEGRATIONS] : []),
  ];
  return (
    <SettingsGate>
      <Page back title={t('title')} subtitle={location.name}>
        <ScrollColumn>
          {sections.map(({ name, topics }) => (
            <MenuSection key={name} title={t(`sections.${name}`)}>
              {topics.map((topic) => (
                <MenuCard
                  key={topic}
                  {...summarize(topic, location)}
                  onPress={() => router.push(`/settings/${topic}`)}
                />
              ))}
            </MenuSection>
          ))}
          <SafeAreaView edges={['bottom']}>
            {locations.length > 1 && (
              <MenuCard
                icon={FileCopyLine}
                tone="neutral"
                label={t('copy.title')}
                detail={t('copy.detail')}
                onPress={() => router.push('/settings/copy')}
              />
            )}
          </SafeAreaView>
        </ScrollColumn>
      </Page>
    </SettingsGate>
  );
}
