import { formatInZone } from '@turnlark/rules/time';
import type { Entry } from '@turnlark/rules/types/entry';
import type { Prefill } from '@turnlark/rules/types/shift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import UserHeartLine from 'react-native-remix-icon/src/icons/UserHeartLine';
import { Notice } from '@/components/ui/Notice';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLine } from '@/features/sync/useLine';
import { guestName } from './guestName';
import { useLocalTime } from './useLocalTime';

interface Props {
  phone: string;
  lastVisit: Prefill | null;
}

/** What is known about a phone: its earlier visits, and a place that it holds now. */
export function PhoneNotices({ phone, lastVisit }: Props): ReactElement {
  const { t, i18n } = useTranslation('guest', { keyPrefix: 'known' });
  const { tz } = useCurrentLocation();
  const localTime = useLocalTime();
  const { ranked, serving, upcoming } = useLine();
  const holder = [...ranked, ...serving, ...upcoming].find((entry) => entry.phone === phone);

  function wordPlace(entry: Entry): string {
    const name = guestName(entry);
    const position = ranked.indexOf(entry) + 1;
    if (position > 0) return t('inLine', { name, position });
    if (entry.status === 'serving' || !entry.appointmentAt) return t('serving', { name });
    return t('booked', { name, time: localTime(entry.appointmentAt) });
  }

  return (
    <>
      {lastVisit?.lastVisitAt && (
        <Notice
          tone="success"
          icon={UserHeartLine}
          message={t('visits', {
            count: lastVisit.visitCount,
            date: formatInZone(lastVisit.lastVisitAt, tz, 'date', i18n.language),
          })}
        />
      )}
      {lastVisit?.visitCount === 0 && !holder && (
        <Notice tone="success" icon={UserHeartLine} message={t('noVisits')} />
      )}
      {holder && <Notice tone="warning" message={wordPlace(holder)} />}
    </>
  );
}
