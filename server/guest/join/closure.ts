import { nextOpening, whyClosed, type ClosedReason } from '@turnlark/rules/line/opening';
import { formatInZone, localDay, plusDays } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import type { LocationRow } from '../../src/db/models/locations';
import { fill, type Words } from '../page/words';

export interface Closure {
  reason: ClosedReason;
  /** Only opening hours can promise a time: a host's switch overrides them. */
  reopens?: string;
}

function wordOpening(
  { join, language }: Words,
  tz: string,
  opening: Instant,
  now: Instant,
): string {
  const [today, day] = [localDay(now, tz), localDay(opening, tz)];
  const time = formatInZone(opening, tz, 'time', language);
  if (day === today) return fill(join.opens.today, { time });
  if (day === plusDays(today, 1)) return fill(join.opens.tomorrow, { time });
  return fill(join.opens.later, { time: formatInZone(opening, tz, 'dayAndTime', language) });
}

export function closureOf(words: Words, location: LocationRow, now: Instant): Closure | null {
  const reason = whyClosed(location, location.tally?.ranked ?? 0, now);
  if (!reason) return null;
  const opening = reason === 'outsideHours' && nextOpening(location, now);
  return opening ? { reason, reopens: wordOpening(words, location.tz, opening, now) } : { reason };
}
