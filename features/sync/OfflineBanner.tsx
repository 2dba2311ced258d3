import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import WifiOffLine from 'react-native-remix-icon/src/icons/WifiOffLine';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { themedStyles } from '@/theme/themedStyles';
import { useIsOnline } from './useIsOnline';
import { usePendingCount } from './usePendingCount';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const count = usePendingCount();
  if (isOnline) return null;

  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOffLine} tone="warning" />
      <View style={styles.words}>
        <AppText variant="label" tone="warning">
          {t('offline')}
        </AppText>
        <AppText variant="caption" tone="warning">
          {count > 0 ? t('waiting', { count }) : t('offlineHelp')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space, tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: tones.warning.tint,
  },
  words: { flex: 1 },
}));
