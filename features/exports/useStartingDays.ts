import { MAX_RANGE_DAYS } from '@turnlark/rules/analytics/range';
import { localDay, plusDays } from '@turnlark/rules/time';
import type { DayRange } from '@turnlark/rules/types/analytics';
import { useLocalSearchParams } from 'expo-router';
import { useToday } from '@/features/guest/useToday';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useLine } from '@/features/sync/useLine';

/**
 * The days in the address. Without any, a long-term list goes back to whoever has waited longest,
 * since the last week would leave most of it out. Undefined until that list has loaded.
 */
export function useStartingDays(): Partial<DayRange> | undefined {
  const asked = useLocalSearchParams<{ from?: string; to?: string }>();
  const { longTerm, tz } = useCurrentLocation();
  const { ranked, isLoading } = useLine();
  const to = useToday();
  if (asked.from || !longTerm) return asked;
  if (isLoading) return undefined;

  const [firstJoin] = ranked.flatMap(({ joinedAt }) => joinedAt ?? []).sort();
  if (!firstJoin) return asked;
  const firstDay = localDay(firstJoin, tz);
  const limit = plusDays(to, 1 - MAX_RANGE_DAYS);
  return { from: firstDay < limit ? limit : firstDay, to };
}
