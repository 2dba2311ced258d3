import type { DayFigures, DayRange } from '@turnlark/rules/types/analytics';

export type Grain = 'day' | 'week' | 'month' | 'year';

export interface DayGroup extends DayRange {
  joined: number;
  served: number;
  totalWaitMin: number;
}

/** The finest grain whose bars still fit on a phone. */
export function grainFor(dayCount: number): Grain {
  if (dayCount <= 45) return 'day';
  if (dayCount <= 26 * 7) return 'week';
  return dayCount <= 3 * 366 ? 'month' : 'year';
}

const STARTS_GROUP: Record<Grain, (day: string) => boolean> = {
  day: () => true,
  week: (day) => new Date(day).getUTCDay() === 1,
  month: (day) => day.endsWith('-01'),
  year: (day) => day.endsWith('-01-01'),
};

/** Groups follow the calendar, so the first and last may be short. */
export function groupDays(days: DayFigures[], grain: Grain): DayGroup[] {
  const groups: DayGroup[] = [];
  for (const { day, joined, served, averageWaitMin } of days) {
    let group = groups.at(-1);
    if (!group || STARTS_GROUP[grain](day)) {
      group = { from: day, to: day, joined: 0, served: 0, totalWaitMin: 0 };
      groups.push(group);
    }
    group.to = day;
    group.joined += joined;
    group.served += served;
    group.totalWaitMin += served * (averageWaitMin ?? 0);
  }
  return groups;
}
