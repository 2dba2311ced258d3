import type { OpeningPeriod } from '@turnlark/rules/types/location';

/** The days that share their hours, as on a shop's door. */
export interface Shift extends Omit<OpeningPeriod, 'day'> {
  days: number[];
}

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export function shiftsOf(periods: OpeningPeriod[]): Shift[] {
  const shifts: Shift[] = [];
  for (const { day, opens, closes } of periods) {
    const same = shifts.find((shift) => shift.opens === opens && shift.closes === closes);
    if (same) same.days.push(day);
    else shifts.push({ days: [day], opens, closes });
  }
  return shifts;
}

export function periodsOf(shifts: Shift[]): OpeningPeriod[] {
  return shifts.flatMap(({ days, opens, closes }) => days.map((day) => ({ day, opens, closes })));
}

export function daysOff(shifts: Shift[]): number[] {
  return EVERY_DAY.filter((day) => !shifts.some(({ days }) => days.includes(day)));
}
