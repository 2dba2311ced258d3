import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { CheckInLinkCard } from '@/features/checkin/CheckInLinkCard';
import { NotLoaded } from '@/features/guest/NotLoaded';
import { useLine } from '@/features/sync/useLine';
import { GuestList } from './GuestList';
import { waitingItems } from './listItems';

export function WaitingTab(): ReactElement {
  const { t } = useTranslation('waitlist');
  const line = useLine();
  const { ranked, serving, upcoming } = line;
  const items = waitingItems({ ranked, serving, upcoming });
  if (items.length === 0 && (line.isLoading || line.error)) return <NotLoaded state={line} />;

  const empty = (
    <>
      <EmptyState icon={GroupLine} message={t('empty')} />
      <CheckInLinkCard />
    </>
  );
  return <GuestList data={items} ListHeaderComponent={ranked.length === 0 ? empty : null} />;
}
