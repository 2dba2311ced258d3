import { localDay } from '@turnlark/rules/time';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { useServerNow } from '@/features/sync/useServerNow';

/** The date at the location, as "2027-03-01". */
export function useToday(): string {
  return localDay(useServerNow(), useCurrentLocation().tz);
}
