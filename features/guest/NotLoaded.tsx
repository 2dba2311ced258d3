import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CloudOffLine from 'react-native-remix-icon/src/icons/CloudOffLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { LoadState } from '@/features/sync/loadState';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { problemOf } from '@/services/api/ApiError';

/** Takes the place of something that has not come from the server, and says why. */
export function NotLoaded({ state }: { state: LoadState }): ReactElement {
  const { t } = useTranslation('guest');
  const isOnline = useIsOnline();
  if (!isOnline) return <EmptyState icon={CloudOffLine} tone="neutral" message={t('offline')} />;
  if (!state.error) return <LoadingState />;
  return <ErrorState problem={problemOf(state.error)} onRetry={() => void state.refetch()} />;
}
