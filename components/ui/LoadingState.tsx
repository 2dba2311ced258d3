import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';

export function LoadingState(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      color={colors.brand}
      aria-label={t('loading')}
      style={styles.state}
    />
  );
}

const useStyles = themedStyles(({ space }) => ({ state: { flexGrow: 1, padding: space.xxl } }));
