import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { CheckInLinkCard } from '@/features/checkin/CheckInLinkCard';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { NoMatch } from '@/features/lineTools/NoMatch';
import { useIsShown } from '@/features/lineTools/useFilteredLists';
import { useLineFilter } from '@/features/lineTools/useLineFilter';
import { useLine } from '@/features/sync/useLine';
import { GuestList } from './GuestList';
import { waitingItems } from './listItems';

export function WaitingTab(): ReactElement {
  const { t } = useTranslation('waitlist');
  const { isFiltering } = useLineFilter();
  const isShown = useIsShown();
  const line = useLine();
  const { ranked, serving, upcoming } = line;
  const items = waitingItems({ ranked, serving, upcoming }, isShown);
  if (items.length === 0 && (line.isLoading || line.error)) return <NotLoaded state={line} />;
  if (items.length === 0 && isFiltering) return <NoMatch list="waiting" />;

  const empty = (
    <>
      <EmptyState icon={GroupLine} message={t('empty')} />
      <CheckInLinkCard />
    </>
  );
  return (
    <GuestList
      data={items}
      ListHeaderComponent={ranked.length === 0 && !isFiltering ? empty : null}
    />
  );
}
