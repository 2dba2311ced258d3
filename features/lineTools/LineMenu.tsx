import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CheckboxMultipleLine from 'react-native-remix-icon/src/icons/CheckboxMultipleLine';
import MoonLine from 'react-native-remix-icon/src/icons/MoonLine';
import ShuffleLine from 'react-native-remix-icon/src/icons/ShuffleLine';
import { MenuCard } from '@/components/ui/MenuCard';
import { Sheet } from '@/components/ui/Sheet';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useLine } from '@/features/sync/useLine';
import { CheckInSwitch } from './CheckInSwitch';
import { EndDayQuestion } from './EndDayQuestion';
import { useMultiSelect } from './useMultiSelect';

export function LineMenu({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['lineTools', 'draws']);
  const { longTerm } = useCurrentLocation();
  const { check } = useMultiSelect();
  const isOnline = useIsOnline();
  const isEmpty = useLine().ranked.length === 0;
  const [asksToEnd, setAsksToEnd] = useState(false);
  const endDayDetail = isEmpty ? t('endDay.empty') : t('endDay.detail');

  function select(): void {
    onClose();
    check([]);
  }

  function pick(): void {
    onClose();
    router.navigate('/draws');
  }

  // In the same sheet, since iOS cannot present one modal while it dismisses another.
  if (asksToEnd) {
    return (
      <Sheet visible title={t('endDay.title')} onClose={onClose}>
        <EndDayQuestion onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={t('menu.title')} onClose={onClose}>
      <CheckInSwitch />
      <MenuCard
        outlined
        icon={CheckboxMultipleLine}
        label={t('menu.select')}
        detail={t('menu.selectDetail')}
        onPress={select}
      />
      <MenuCard
        outlined
        icon={ShuffleLine}
        label={t('draws:title')}
        detail={t('menu.pickDetail')}
        onPress={pick}
      />
      {!longTerm && (
        <MenuCard
          outlined
          icon={MoonLine}
          tone="danger"
          label={t('endDay.label')}
          detail={isOnline ? endDayDetail : t('endDay.offline')}
          disabled={!isOnline || isEmpty}
          onPress={() => setAsksToEnd(true)}
        />
      )}
    </Sheet>
  );
}
