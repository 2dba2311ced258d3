import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useTheme } from '@/theme/useTheme';

/** Most edits are answered sooner than this, and a spinner would only flicker. */
const SLOW_MS = 500;

/** Shown while a guest has an edit that the server has not answered. */
export function PendingMark(): ReactElement | null {
  const { t } = useTranslation('guest');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isOnline) return <Badge tone="warning" label={t('pending')} />;
  return isSlow ? <ActivityIndicator aria-label={t('saving')} color={colors.brand} /> : null;
}
