import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { useCan } from '@/features/auth/useCan';
import { useChooseLocation } from '@/features/session/useChooseLocation';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLocations } from '@/features/session/useLocations';
import { themedStyles } from '@/theme/themedStyles';
import { LocationRow } from './LocationRow';
import { useSummaryOf } from './useSummaries';

interface Props {
  visible: boolean;
  onClose: () => void;
}

/** Apart from the sheet, so that counts are asked for only while it is open. */
function Choices({ onChoose }: { onChoose: (id: string) => void }): ReactElement[] {
  const styles = useStyles();
  const { data: locations = [] } = useLocations();
  const current = useCurrentLocation();
  const summaryOf = useSummaryOf();
  return locations.map((location) => {
    const { id } = location;
    const isCurrent = id === current.id;
    return (
      <Touchable
        key={id}
        onPress={() => onChoose(id)}
        style={[styles.row, isCurrent && styles.current]}
      >
        <LocationRow location={location} summary={summaryOf(id)} isCurrent={isCurrent} />
      </Touchable>
    );
  });
}

export function LocationsSheet({ visible, onClose }: Props): ReactElement {
  const { t } = useTranslation('locations');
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
    <Sheet visible={visible} title={t('title')} onClose={onClose}>
      <Choices onChoose={choose} />
      {mayAdd && <Button icon={AddLine} label={t('add')} variant="tinted" onPress={add} />}
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  row: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  current: { borderColor: colors.brand },
}));
