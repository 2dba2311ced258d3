import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import HistoryLine from 'react-native-remix-icon/src/icons/HistoryLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { useDoneEntries } from '@/features/sync/useDoneEntries';
import { GuestList } from './GuestList';
import { guestItem } from './listItems';

export function DoneTab(): ReactElement {
  const { t } = useTranslation('waitlist');
  const done = useDoneEntries();
  if (done.entries.length > 0) {
    return (
      <GuestList
        data={done.entries.map((entry) => guestItem(entry, null))}
        onEndReached={() => done.loadMore()}
        ListFooterComponent={done.isLoadingMore ? <LoadingState /> : null}
      />
    );
  }
  if (done.isLoading || done.error) return <NotLoaded state={done} />;
  return <EmptyState icon={HistoryLine} message={t('emptyDone')} />;
}
