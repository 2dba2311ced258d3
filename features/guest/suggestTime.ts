import { MINUTE_MS, toInstant, wallTime } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';

const HALF_HOUR_MS = 30 * MINUTE_MS;

/** A round local time to start a booking from, far enough off to outlast filling in the form. */
export function suggestTime(now: Instant, tz: string): string {
  return wallTime(toInstant((Math.round(Date.parse(now) / HALF_HOUR_MS) + 1) * HALF_HOUR_MS), tz);
}
