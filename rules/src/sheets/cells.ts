import { MINUTE_MS, toInstant, wallTime } from '../time';
import type { Instant } from '../types/entry';

/** Clocks change only on a quarter of an hour. */
const QUARTER_MS = 15 * MINUTE_MS;

/** Remembers the zone's offsets, since looking one up costs more than the rest of a row. */
export function timeCellsIn(tz: string): (instant: Instant | null) => string | null {
  const offsets = new Map<number, number>();
  return (instant) => {
    if (instant === null) return null;
    const epochMs = Date.parse(instant);
    const quarter = Math.floor(epochMs / QUARTER_MS);
    let offset = offsets.get(quarter);
    if (offset === undefined) {
      const startMs = quarter * QUARTER_MS;
      offset = Date.parse(`${wallTime(toInstant(startMs), tz)}Z`) - startMs;
      offsets.set(quarter, offset);
    }
    const local = toInstant(epochMs + offset);
    return `${local.slice(0, 10)} ${local.slice(11, 19)}`;
  };
}

export function toTenths(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}
