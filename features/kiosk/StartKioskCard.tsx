import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TabletLine from 'react-native-remix-icon/src/icons/TabletLine';
import { MenuCard } from '@/components/ui/MenuCard';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { StartSheet } from './StartSheet';

/** For every role. */
export function StartKioskCard(): ReactElement {
  const { t } = useTranslation('kiosk', { keyPrefix: 'start' });
  const location = useCurrentLocation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <MenuCard
        icon={TabletLine}
        label={t('label')}
        detail={t(location.hasKioskPin ? 'detail' : 'needsPin')}
        disabled={!location.hasKioskPin}
        onPress={() => setAsking(true)}
      />
      {asking && <StartSheet location={location} onClose={() => setAsking(false)} />}
    </>
  );
}
