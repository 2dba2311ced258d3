import type { DayRange, PeriodFigures } from '@turnlark/rules/types/analytics';
import { toInstant } from '@turnlark/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart2Line from 'react-native-remix-icon/src/icons/BarChart2Line';
import CloudOffLine from 'react-native-remix-icon/src/icons/CloudOffLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { useLocalTime } from '@/features/guest/useLocalTime';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { problemOf } from '@/services/api/ApiError';
import { Report } from './Report';
import { useAnalytics } from './useAnalytics';

interface Props {
  /** Null for all the member's locations. */
  locationId: string | null;
  range: DayRange;
  longTerm: boolean;
}

function isEmpty({ joined, served, cancelled, noShow, texts }: PeriodFigures): boolean {
  return joined + served + cancelled + noShow + texts.sent === 0;
}

/** The report, or why there is none. */
export function ReportState({ locationId, range, longTerm }: Props): ReactElement {
  const { t } = useTranslation('analytics');
  const isOnline = useIsOnline();
  const wordTime = useLocalTime();
  const { data, dataUpdatedAt, error, refetch } = useAnalytics(locationId, range);

  if (!data) {
    if (!isOnline) return <EmptyState icon={CloudOffLine} tone="neutral" message={t('offline')} />;
    if (!error) return <LoadingState />;
    return <ErrorState problem={problemOf(error)} onRetry={() => void refetch()} />;
  }
  return (
    <>
      {(!isOnline || error !== null) && (
        <Notice tone="neutral" message={t('stale', { time: wordTime(toInstant(dataUpdatedAt)) })} />
      )}
      {isEmpty(data) ? (
        <EmptyState icon={BarChart2Line} message={t('empty')} />
      ) : (
        <Report figures={data} longTerm={longTerm} />
      )}
    </>
  );
}
