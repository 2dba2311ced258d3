import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import CheckLine from 'react-native-remix-icon/src/icons/CheckLine';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { Sheet } from '@/components/ui/Sheet';
import { useCan } from '@/features/auth/useCan';
import { useChooseLocation } from '@/features/session/useChooseLocation';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLocations } from '@/features/session/useLocations';
import { themedStyles } from '@/theme/themedStyles';

interface Props {
  visible: boolean;
  onClose: () => void;
}

export function LocationsSheet({ visible, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('locations');
  const { data: locations } = useLocations();
  const current = useCurrentLocation();
  const chooseLocation = useChooseLocation();
  const mayAdd = useCan('addLocations');

  function choose(id: string): void {
    onClose();
    chooseLocation(id);
  }

  function add(): void {
    onClose();
    router.push('/locations/new');
  }

  return (
    <Sheet visible={visible} title={t('switcher.title')} onClose={onClose}>
      {locations?.map(({ id, name }) => {
        const isCurrent = id === current.id;
        return (
          <MenuCard
            key={id}
            icon={Store2Line}
            tone={isCurrent ? 'brand' : 'neutral'}
            label={name}
            detail={isCurrent ? t('switcher.current') : undefined}
            trailingIcon={isCurrent ? CheckLine : null}
            onPress={() => choose(id)}
            style={[styles.row, isCurrent && styles.current]}
          />
        );
      })}
      {mayAdd && <Button icon={AddLine} label={t('add')} variant="tinted" onPress={add} />}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { borderWidth: 1, borderColor: colors.divider },
  current: { borderColor: colors.brand },
}));
