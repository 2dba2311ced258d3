import { dayRangeSchema } from '@turnlark/rules/schemas/analytics';
import { plusDays } from '@turnlark/rules/time';
import type { DayRange } from '@turnlark/rules/types/analytics';
import { useState } from 'react';
import { useToday } from '@/features/guest/useToday';

export const PRESETS = ['today', 'week', 'month'] as const;
export type RangePreset = (typeof PRESETS)[number];

const PRESET_DAYS: Record<RangePreset, number> = { today: 1, week: 7, month: 30 };

export interface RangeChoice {
  range: DayRange;
  /** Null when no preset covers exactly these days. */
  preset: RangePreset | null;
  choose: (choice: RangePreset | DayRange) => void;
}

function daysOf(preset: RangePreset, today: string): DayRange {
  return { from: plusDays(today, 1 - PRESET_DAYS[preset]), to: today };
}

/**
 * The state of a `RangePicker`. It starts on the given days if they are valid, as those in an
 * address may not be. A preset ends on the location's today, and moves on with it at midnight.
 */
export function useDayRange({ from = '', to = '' }: Partial<DayRange> = {}): RangeChoice {
  const today = useToday();
  const [choice, choose] = useState<RangePreset | DayRange>(() =>
    dayRangeSchema.isValidSync({ from, to }, { strict: true }) ? { from, to } : 'week',
  );
  const range = typeof choice === 'string' ? daysOf(choice, today) : choice;
  const preset = PRESETS.find(
    (candidate) => range.to === today && range.from === daysOf(candidate, today).from,
  );
  return { range, preset: preset ?? null, choose };
}
