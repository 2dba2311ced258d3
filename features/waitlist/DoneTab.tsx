import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { NoMatch } from '@/features/lineTools/NoMatch';
import { useFilteredHistory } from '@/features/lineTools/useFilteredLists';
import { useLineFilter } from '@/features/lineTools/useLineFilter';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { GuestList } from './GuestList';
import { guestItem } from './listItems';

export function DoneTab(): ReactElement {
  const { t } = useTranslation(['waitlist', 'lineTools']);
  const { isFiltering } = useLineFilter();
  const done = useFilteredHistory();
  const canPage = useIsOnline() && done.hasMore;
  // Scrolling cannot ask for more when a page had no match, or failed.
  const earlier = canPage ? (
    <Button
      label={t('lineTools:earlier')}
      variant="plain"
      busy={done.isLoadingMore}
      onPress={done.loadMore}
    />
  ) : null;

  if (done.entries.length > 0) {
    return (
      <GuestList
        data={done.entries.map((entry) => guestItem(entry, null))}
        // A short list of matches is always at its end, and would read all of history.
        onEndReached={canPage && !isFiltering ? done.loadMore : undefined}
        ListFooterComponent={earlier}
      />
    );
  }
  if (done.isLoading || done.error) return <NotLoaded state={done} />;
  if (isFiltering) return <NoMatch list="done">{earlier}</NoMatch>;
  return (
    <EmptyState icon={HistoryLine} message={t('emptyDone')}>
      {earlier}
    </EmptyState>
  );
}
