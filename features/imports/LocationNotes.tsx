import { plusDays, startOfDay } from '@turnlark/rules/time';
import type { ImportRow } from '@turnlark/rules/types/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/features/guest/useToday';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';

/** What the location's settings mean for imported guests, where that could surprise. */
export function LocationNotes({ rows }: { rows: ImportRow[] }): ReactElement {
  const { t } = useTranslation('importing', { keyPrefix: 'result' });
  const { tz, longTerm, waiverText } = useCurrentLocation();
  const yesterday = startOfDay(plusDays(useToday(), -1), tz);
  const spansDays = rows.some(({ skip, joinedAt }) => !skip && joinedAt && joinedAt < yesterday);
  return (
    <>
      {spansDays && !longTerm && (
        <Notice tone="info" icon={InformationLine} message={t('longTerm')} />
      )}
      {waiverText !== '' && <Notice tone="info" icon={InformationLine} message={t('waiver')} />}
    </>
  );
}
