import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowDownSLine from 'react-native-remix-icon/src/icons/ArrowDownSLine';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { themedStyles } from '@/theme/themedStyles';
import { LocationsSheet } from './LocationsSheet';

/** A page title that names the current location and opens the list of the others. */
export function LocationSwitcher(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('locations');
  const { name } = useCurrentLocation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <View role="heading" aria-level={1}>
        <Touchable
          aria-label={t('switcher.label', { name })}
          onPress={() => setOpen(true)}
          style={styles.title}
        >
          <AppText variant="title" color="onBrand" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <Icon icon={ArrowDownSLine} size={24} color="onBrand" />
        </Touchable>
      </View>
      <LocationsSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  // A full-size target that takes up no more room than a plain title.
  title: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    marginVertical: -space.sm,
    borderRadius: radius.chip,
  },
  name: { flexShrink: 1 },
}));
