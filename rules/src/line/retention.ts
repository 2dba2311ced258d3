import { DAY_MS, toInstant } from '../time';
import type { Entry, Instant } from '../types/entry';
import { endedAt } from './order';

/** Entries that ended by this time are past a retention of `days`. */
export function retentionCutoff(days: number, now: Instant): Instant {
  return toInstant(Date.parse(now) - days * DAY_MS);
}

/** Never true of a live entry or a future booking, however old. */
export function endedBy(entry: Pick<Entry, 'servedAt' | 'cancelledAt'>, cutoff: Instant): boolean {
  const ended = endedAt(entry);
  return ended !== null && ended <= cutoff;
}
