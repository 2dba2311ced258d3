import { compareText } from '@turnlark/rules/line/order';
import {
  minutesBetween,
  plusDays,
  plusMinutes,
  resolveTime,
  startOfDay,
  wallTime,
} from '@turnlark/rules/time';
import type { Instant } from '@turnlark/rules/types/entry';

/** The grid's step. Bookings have no length, so each is drawn this long. */
export const SLOT_MIN = 30;

export interface Slot {
  at: Instant;
  /** As the location's clock shows it: 2027-03-01T19:30. */
  wall: string;
  /** The clocks went back, and `wall` stands for the first time they showed it. */
  isRepeat: boolean;
}

/** A local day in real time, so 23 or 25 hours when the clocks change. */
export function slotsOf(day: string, tz: string): Slot[] {
  const start = startOfDay(day, tz);
  const length = Math.ceil(minutesBetween(start, startOfDay(plusDays(day, 1), tz)) / SLOT_MIN);
  return Array.from({ length }, (_, index) => {
    const at = plusMinutes(start, index * SLOT_MIN);
    const wall = wallTime(at, tz);
    return { at, wall, isRepeat: resolveTime(wall, tz) !== at };
  });
}

interface Timed {
  id: string;
  appointmentAt: Instant;
}

interface Placed<Item> {
  booking: Item;
  column: number;
  /** How many columns share the width where this booking is. */
  columns: number;
}

/** Puts bookings that overlap side by side, in as few columns as it takes. Earliest first. */
export function placeBookings<Item extends Timed>(bookings: Item[]): Placed<Item>[] {
  const inOrder = [...bookings].sort(
    (a, b) => compareText(a.appointmentAt, b.appointmentAt) || compareText(a.id, b.id),
  );
  // When each column comes free. A run of overlapping bookings shares one such list.
  let ends: Instant[] = [];
  return inOrder
    .map((booking) => {
      const isFree = (end: Instant): boolean => end <= booking.appointmentAt;
      if (ends.every(isFree)) ends = [];
      const free = ends.findIndex(isFree);
      const column = free === -1 ? ends.length : free;
      ends[column] = plusMinutes(booking.appointmentAt, SLOT_MIN);
      return { booking, column, run: ends };
    })
    .map(({ run, ...placed }) => ({ ...placed, columns: run.length }));
}
