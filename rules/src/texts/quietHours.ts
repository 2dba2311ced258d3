import { clockInstant } from '../line/opening';
import { localDay, plusDays } from '../time';
import type { Instant } from '../types/entry';
import type { Location } from '../types/location';

/** The stretch of quiet hours that `at` falls in, or null. */
export function quietPeriodAt(
  { quietHours, tz }: Pick<Location, 'quietHours' | 'tz'>,
  at: Instant,
): { from: Instant; to: Instant } | null {
  if (!quietHours) return null;
  const today = localDay(at, tz);
  const overnight = quietHours.to <= quietHours.from;
  for (const day of [plusDays(today, -1), today]) {
    const from = clockInstant(day, quietHours.from, tz);
    const to = clockInstant(overnight ? plusDays(day, 1) : day, quietHours.to, tz);
    if (from && to && from <= at && at < to) return { from, to };
  }
  return null;
}
