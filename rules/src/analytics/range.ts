import { DAY_MS, plusDays } from '../time';
import type { DayRange } from '../types/analytics';

/** Ten years. */
export const MAX_RANGE_DAYS = 3_653;

export function countDays({ from, to }: DayRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDays(range: DayRange): string[] {
  return Array.from({ length: countDays(range) }, (_, index) => plusDays(range.from, index));
}

export function previousRange(range: DayRange): DayRange {
  return { from: plusDays(range.from, -countDays(range)), to: plusDays(range.from, -1) };
}
