import type { Pace } from '../types/line';
import type { LocationSettings } from '../types/location';

type QuoteSettings = Pick<LocationSettings, 'defaultServiceMin' | 'longTerm'>;

export const STARTING_PACE: Pace = { minutesPerGuest: null, low: 0.75, high: 1.5 };

export interface WaitRange {
  fromMin: number;
  toMin: number;
}

/** Null on long-term lists, where minutes mean nothing. */
export function quoteMinutes(position: number, pace: Pace, location: QuoteSettings): number | null {
  return location.longTerm ? null : position * (pace.minutesPerGuest ?? location.defaultServiceMin);
}

/** The range people are told, rounded outwards to figures they would say aloud. */
export function waitRange(position: number, pace: Pace, location: QuoteSettings): WaitRange | null {
  const quote = quoteMinutes(position, pace, location);
  if (quote === null) return null;
  const round = (minutes: number, direction: (value: number) => number): number => {
    const step = minutes < 10 ? 1 : 5;
    return direction(minutes / step) * step;
  };
  const fromMin = Math.max(1, round(quote * pace.low, Math.floor));
  return { fromMin, toMin: round(Math.max(fromMin + 1, quote * pace.high), Math.ceil) };
}
