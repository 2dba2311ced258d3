import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ArrowLeftLine from 'react-native-remix-icon/src/icons/ArrowLeftLine';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';
import { useIsShort } from '@/theme/useIsShort';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { goBack } from './goBack';

export interface BandProps {
  /** Words, or a control such as the location switcher. */
  title: string | ReactElement;
  subtitle?: string;
  back?: boolean;
  /** Round `IconButton`s on the right. */
  actions?: ReactNode;
}

export function Band({ title, subtitle, back, actions }: BandProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const isShort = useIsShort();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.band}>
      <View style={[styles.row, isShort && styles.shortRow]}>
        {back && <IconButton icon={ArrowLeftLine} label={t('back')} onPress={goBack} />}
        <View style={styles.titles}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              aria-level={1}
              variant="title"
              color="onBrand"
              numberOfLines={2}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
          {subtitle ? (
            <AppText variant="caption" color="onBrand" numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  band: {
    backgroundColor: colors.brand,
    borderBottomLeftRadius: radius.band,
    borderBottomRightRadius: radius.band,
  },
  row: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
  },
  shortRow: { minHeight: 56, paddingVertical: space.xs },
  titles: { flex: 1 },
  // A title that is a button reaches under the subtitle.
  subtitle: { pointerEvents: 'none' },
  actions: { flexDirection: 'row', gap: space.sm },
}));
