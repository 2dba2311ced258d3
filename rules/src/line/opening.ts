import { localDay, plusDays, resolveTime, wallTime } from '../time';
import type { Instant } from '../types/entry';
import type { Location, OpeningPeriod } from '../types/location';

export type ClosedReason = 'linePaused' | 'lineClosed' | 'outsideHours' | 'lineFull';

type Schedule = Pick<Location, 'hours' | 'tz'>;

function periodsOn(date: string, hours: OpeningPeriod[]): OpeningPeriod[] {
  const weekday = new Date(date).getUTCDay();
  return hours.filter(({ day }) => day === weekday);
}

/** Equal times make a period of 24 hours. */
export function passesMidnight({ opens, closes }: Omit<OpeningPeriod, 'day'>): boolean {
  return closes <= opens;
}

function isWithinHours({ hours, tz }: Schedule, now: Instant): boolean {
  if (!hours) return true;
  const [today = '', time = ''] = wallTime(now, tz).split('T');
  return (
    periodsOn(today, hours).some(
      (period) => period.opens <= time && (passesMidnight(period) || time < period.closes),
    ) ||
    periodsOn(plusDays(today, -1), hours).some(
      (period) => passesMidnight(period) && time < period.closes,
    )
  );
}

/** A time that the clocks skip counts as the next whole hour. */
export function clockInstant(date: string, time: string, tz: string): Instant | null {
  const nextHour = String(Number(time.slice(0, 2)) + 1).padStart(2, '0');
  return resolveTime(`${date}T${time}`, tz) ?? resolveTime(`${date}T${nextHour}:00`, tz);
}

/** When the next period of the opening hours starts. Null if there is none. */
export function nextOpening(location: Schedule, now: Instant): Instant | null {
  const { hours, tz } = location;
  if (!hours) return null;
  const today = localDay(now, tz);
  for (let days = 0; days <= 7; days++) {
    const date = plusDays(today, days);
    const [first] = periodsOn(date, hours)
      .flatMap(({ opens }) => clockInstant(date, opens, tz) ?? [])
      .filter((start) => start > now)
      .sort();
    if (first) return first;
  }
  return null;
}

/** Why guests cannot add themselves to a line of `ranked` parties, or null. Staff always can. */
export function whyClosed(
  location: Schedule & Pick<Location, 'checkInState' | 'cap'>,
  ranked: number,
  now: Instant,
): ClosedReason | null {
  if (location.checkInState === 'closed') return 'lineClosed';
  // Before a pause, whose "try again soon" would mislead at night.
  if (!isWithinHours(location, now)) return 'outsideHours';
  if (location.checkInState === 'paused') return 'linePaused';
  return location.cap !== null && ranked >= location.cap ? 'lineFull' : null;
}
