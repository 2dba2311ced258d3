import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { LoadState } from '@/features/sync/loadState';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';

interface Props {
  count: number;
  isPast: boolean;
  finished: LoadState;
}

/** How full a day is, and whether some of it is missing. The grid stays usable either way. */
export function DayNote({ count, isPast, finished }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['appointments', 'common']);
  const isOnline = useIsOnline();
  const { isLoading, error, refetch } = finished;
  const hasFailed = isOnline && error !== null;

  function wordNote(): string {
    if (hasFailed) return t('failed');
    if (!isOnline && (isLoading || error)) return t('offline');
    if (count > 0) return t('count', { count });
    if (isLoading) return t('common:loading');
    return t(isPast ? 'emptyPast' : 'empty');
  }

  return (
    <View style={styles.note}>
      <AppText
        aria-live="polite"
        variant="caption"
        tone={hasFailed ? 'danger' : 'neutral'}
        style={styles.words}
      >
        {wordNote()}
      </AppText>
      {isOnline && isLoading && <ActivityIndicator aria-hidden color={colors.brand} />}
      {hasFailed && (
        <Button variant="tinted" label={t('common:retry')} onPress={() => void refetch()} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  note: {
    minHeight: space.xxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  words: { flex: 1 },
}));
