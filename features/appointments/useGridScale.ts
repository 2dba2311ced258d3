import { minutesBetween, startOfDay } from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';
import { useWindowDimensions } from 'react-native';
import { useCurrentLocation } from '@/features/session/useCurrentLocation';
import { SLOT_MIN } from './dayLayout';

export interface GridScale {
  slotHeight: number;
  hoursWidth: number;
  /** Any narrower and a name cannot be read, so the grid scrolls sideways instead. */
  minColumnWidth: number;
  /** How far down the grid an instant is. */
  topOf(instant: Instant): number;
}

/** The grid's sizes, which grow with the device's text size. */
export function useGridScale(day: string): GridScale {
  const start = startOfDay(day, useCurrentLocation().tz);
  const zoom = Math.max(1, useWindowDimensions().fontScale);
  const slotHeight = 48 * zoom;
  return {
    slotHeight,
    hoursWidth: 72 * zoom,
    minColumnWidth: 128 * zoom,
    topOf: (instant) => (minutesBetween(start, instant) / SLOT_MIN) * slotHeight,
  };
}
