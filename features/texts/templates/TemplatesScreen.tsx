import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Page } from '@/components/layout/Page';
import { ScrollColumn } from '@/components/layout/ScrollColumn';
import { MenuSection } from '@/components/ui/MenuSection';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { SettingsGate } from '@/features/settings/SettingsGate';
import { TemplateCard } from './TemplateCard';

/** In the order that a guest gets them. */
const SECTIONS = [
  { name: 'visit', kinds: ['join', 'close', 'ready', 'followup'] },
  { name: 'appointments', kinds: ['booking', 'reminder'] },
] as const;

export function TemplatesScreen(): ReactElement {
  const { t } = useTranslation(['texts', 'settings']);
  const location = useCurrentLocation();
  return (
    <SettingsGate>
      <Page back title={t('settings:templates.title')} subtitle={location.name}>
        <ScrollColumn>
          {SECTIONS.map(({ name, kinds }) => (
            <MenuSection key={name} title={t(`sections.${name}`)}>
              {kinds.map((kind) => (
                <TemplateCard key={kind} kind={kind} />
              ))}
            </MenuSection>
          ))}
          <SafeAreaView edges={['bottom']} />
        </ScrollColumn>
      </Page>
    </SettingsGate>
  );
}
