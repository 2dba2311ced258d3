import { minutesWaited } from '@turnlark/rules/line/waits';
import type { Entry } from '@turnlark/rules/types/entry';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServerNow } from '@/features/sync/useServerNow';
import { wordDuration } from './wordDuration';

/** Live, in words. Null for a booking that has not entered the line. */
export function useTimeWaited(entry: Entry): string | null {
  const { longTerm } = useCurrentLocation();
  const minutes = minutesWaited(entry, useServerNow());
  return minutes === null ? null : wordDuration(minutes, longTerm);
}
