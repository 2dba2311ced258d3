import { MINUTE_MS, toInstant, wallTime } from '../time';
import type { Instant } from '../types/entry';

/** Zones differ, and clocks change, only by whole quarters of an hour. */
const QUARTER_MS = 15 * MINUTE_MS;

/** Remembers each quarter's local start, since working one out costs more than the rest of a row. */
export function timeCellsIn(tz: string): (instant: Instant | null) => string | null {
  const starts = new Map<number, { dayAndHour: string; minute: number }>();
  return (instant) => {
    if (instant === null) return null;
    const epochMs = Date.parse(instant);
    const quarter = Math.floor(epochMs / QUARTER_MS);
    const startMs = quarter * QUARTER_MS;
    let start = starts.get(quarter);
    if (!start) {
      const wall = wallTime(toInstant(startMs), tz);
      start = { dayAndHour: wall.slice(0, 13).replace('T', ' '), minute: Number(wall.slice(14)) };
      starts.set(quarter, start);
    }
    const minute = start.minute + Math.floor((epochMs - startMs) / MINUTE_MS);
    return `${start.dayAndHour}:${String(minute).padStart(2, '0')}${instant.slice(16, 19)}`;
  };
}

export function toTenths(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}
