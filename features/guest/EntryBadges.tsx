import { endedAt, isAwaitingTurn, isUpcoming } from '@turnlark/rules/line/order';
import { isLate } from '@turnlark/rules/line/waits';
import type { Entry, EntryStatus, Instant } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CalendarLine from 'react-native-remix-icon/src/icons/CalendarLine';
import ChatOffLine from 'react-native-remix-icon/src/icons/ChatOffLine';
import DiceLine from 'react-native-remix-icon/src/icons/DiceLine';
import { Badge } from '@/components/ui/Badge';
import { useServerNow } from '@/features/sync/useServerNow';
import type { Tone } from '@/theme/colors';
import { useLocalTime } from './useLocalTime';

type ShownStatus = EntryStatus | 'booked' | 'late';

const TONES: Record<ShownStatus, Tone> = {
  waiting: 'neutral',
  booked: 'neutral',
  notified: 'brand',
  late: 'warning',
  confirmed: 'success',
  serving: 'brand',
  served: 'success',
  cancelled: 'danger',
  no_show: 'warning',
};

function shownStatus(entry: Entry, now: Instant): ShownStatus {
  if (isUpcoming(entry)) return 'booked';
  return isLate(entry, now) ? 'late' : entry.status;
}

/** The kind of visit, its status and anything unusual about it. The parent lays them out. */
export function EntryBadges({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation(['guest', 'waitlist', 'fields']);
  const localTime = useLocalTime();
  const status = shownStatus(entry, useServerNow());
  const ended = endedAt(entry);
  const hasExtraTime = entry.extraTimeMin > 0 && isAwaitingTurn(entry);
  const mustSign = entry.waiverPending && !ended;
  // A narrow row shows only the first badges, so what is unusual goes before what is routine.
  const hasNews =
    hasExtraTime ||
    status === 'late' ||
    ((entry.picked || entry.optedOut) && !ended) ||
    (mustSign && status !== 'booked');
  const isStatusLast = status === 'booked' ? mustSign : hasNews && status === 'waiting';
  const statusBadge = <Badge tone={TONES[status]} label={t(`status.${status}`)} />;
  const kindBadge = entry.appointmentAt ? (
    <Badge tone="brand" icon={CalendarLine} label={localTime(entry.appointmentAt)} />
  ) : (
    <Badge label={t('walkIn')} />
  );
  return (
    <>
      {!hasNews && kindBadge}
      {!isStatusLast && statusBadge}
      {ended && <Badge label={localTime(ended)} />}
      {entry.optedOut && <Badge tone="warning" icon={ChatOffLine} label={t('optedOut')} />}
      {mustSign && <Badge tone="warning" label={t('fields:waiver.pending')} />}
      {hasExtraTime && (
        <Badge tone="warning" label={t('extraTime', { minutes: entry.extraTimeMin })} />
      )}
      {entry.picked && <Badge tone="info" icon={DiceLine} label={t('waitlist:row.picked')} />}
      {hasNews && kindBadge}
      {isStatusLast && statusBadge}
    </>
  );
}
