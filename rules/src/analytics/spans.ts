import { tzOffset } from '@date-fns/tz';
import { DAY_MS, MINUTE_MS, toInstant } from '../time';
import type { DayRange } from '../types/analytics';
import type { Instant } from '../types/entry';

/** No zone changes its clocks twice within this time. */
const STRIDE_MS = 5 * DAY_MS;

/** A stretch of time, up to but not including `ends`, in which the clocks don't change. */
interface ClockSpan {
  starts: Instant;
  ends: Instant;
  offsetSeconds: number;
}

/** The first millisecond after `start` at which `holds` is false, or else `limit`. */
function endOfRun(start: number, limit: number, holds: (epochMs: number) => boolean): number {
  let inside = start;
  while (inside < limit && holds(inside + STRIDE_MS)) inside += STRIDE_MS;
  let outside = inside + STRIDE_MS;
  while (inside < limit && outside - inside > 1) {
    const middle = Math.floor((inside + outside) / 2);
    if (holds(middle)) inside = middle;
    else outside = middle;
  }
  return Math.min(outside, limit);
}

/**
 * Exactly the instants whose date in `tz` is in the range, cut at each clock change. Within a
 * span, local time is one addition away, so no row needs a time-zone conversion.
 */
export function clockSpans({ from, to }: DayRange, tz: string): ClockSpan[] {
  const offsetAt = (epochMs: number): number =>
    Math.round(tzOffset(tz, new Date(epochMs)) * MINUTE_MS);
  const wallStart = Date.parse(from);
  const wallEnd = Date.parse(to) + DAY_MS;
  const limit = wallEnd + DAY_MS;
  const spans: ClockSpan[] = [];

  for (let start = wallStart - DAY_MS; start < limit;) {
    const offset = offsetAt(start);
    const change = endOfRun(start, limit, (epochMs) => offsetAt(epochMs) === offset);
    const starts = Math.max(start, wallStart - offset);
    const ends = Math.min(change, wallEnd - offset);
    if (starts < ends)
      spans.push({
        starts: toInstant(starts),
        ends: toInstant(ends),
        offsetSeconds: offset / 1000,
      });
    start = change;
  }
  return spans;
}
