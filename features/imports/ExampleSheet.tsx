import { examplePhone } from '@turnlark/rules/phones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { themedStyles } from '@/theme/themedStyles';

/** A drawing of a small spreadsheet that would import well. */
export function ExampleSheet(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('importing', { keyPrefix: 'example' });
  const { country } = useCurrentLocation();
  const columns = [
    [t('name'), t('firstGuest'), t('secondGuest')],
    [t('phone'), examplePhone(country), '\u00a0'],
    [t('joined'), t('firstDate'), t('secondDate')],
  ];
  return (
    <View accessible role="img" aria-label={t('label')} style={styles.sheet}>
      {columns.map((cells) => (
        <View key={cells[0]} style={styles.column}>
          {cells.map((cell, index) => (
            <AppText
              key={cell}
              variant={index === 0 ? 'badge' : 'meta'}
              numberOfLines={1}
              style={[styles.cell, index === 0 && styles.header]}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space, tones }) => ({
  // The ground shows through the gaps as grid lines.
  sheet: {
    flexDirection: 'row',
    gap: 1,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.chip,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  column: { flexGrow: 1, flexShrink: 1, gap: 1 },
  cell: { paddingHorizontal: 6, paddingVertical: space.sm, backgroundColor: colors.surface },
  header: { backgroundColor: tones.brand.tint },
}));
