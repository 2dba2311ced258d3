import type { Entry } from '@turnlark/rules/types/entry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ChatQuoteLine from 'react-native-remix-icon/src/icons/ChatQuoteLine';
import HourglassLine from 'react-native-remix-icon/src/icons/HourglassLine';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLine } from '@/features/sync/useLine';
import { Fact } from './Fact';
import { wordDuration } from './wordDuration';
import { wordQuote } from './wordQuote';

interface Props {
  entry: Entry;
  position: number | null;
}

/** The wait a guest was quoted on joining, and what to tell them if they ask now. */
export function QuoteFacts({ entry, position }: Props): ReactElement {
  const { t } = useTranslation('guest', { keyPrefix: 'quote' });
  const location = useCurrentLocation();
  const { pace } = useLine();
  const { quotedMin, status } = entry;
  const range =
    status === 'waiting' && position !== null && pace ? wordQuote(position, pace, location) : null;
  return (
    <>
      {quotedMin !== null && !location.longTerm && (
        <Fact
          icon={ChatQuoteLine}
          text={t('given', { time: wordDuration(Math.ceil(quotedMin)) })}
        />
      )}
      {range !== null && <Fact icon={HourglassLine} text={t('left', { range })} />}
    </>
  );
}
