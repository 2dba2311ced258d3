import type { LocationSummary } from '@turnlark/rules/types/location';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Store2Line from 'react-native-remix-icon/src/icons/Store2Line';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { themedStyles } from '@/theme/themedStyles';

export interface LocationRowProps {
  location: { id: string; name: string };
  summary: LocationSummary | undefined;
  isCurrent: boolean;
}

/** A location with how many wait there. */
export function LocationRow({ location, summary, isCurrent }: LocationRowProps): ReactElement {
  const styles = useStyles();
  const { t, i18n } = useTranslation('locations');
  return (
    <View style={styles.row}>
      <IconTile icon={Store2Line} tone={isCurrent ? 'brand' : 'neutral'} />
      <View style={styles.words}>
        <AppText variant="heading">{(summary ?? location).name}</AppText>
        {isCurrent && (
          <AppText variant="caption" color="textMuted">
            {t('switcher.current')}
          </AppText>
        )}
        {summary && summary.checkInState !== 'open' && (
          <AppText variant="caption" tone="warning">
            {t(`checkIn.${summary.checkInState}`)}
          </AppText>
        )}
      </View>
      <View style={styles.count}>
        {summary && (
          <>
            <AppText variant="title" color={summary.waiting > 0 ? 'brand' : 'textMuted'}>
              {summary.waiting.toLocaleString(i18n.language)}
            </AppText>
            <AppText variant="meta" color="textMuted">
              {t('waiting')}
            </AppText>
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  // Holds its room while loading, so that nothing moves under a thumb.
  count: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
