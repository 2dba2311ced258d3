import { plusMinutes } from '@turnlark/rules/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { placeBookings, SLOT_MIN, slotsOf } from '@/features/appointments/dayLayout';

const days = fc.array(fc.nat(300), { maxLength: 25, size: 'max' }).map((minutes) =>
  minutes.map((minute, index) => ({
    id: String(index),
    minute,
    appointmentAt: plusMinutes('2027-03-01T09:00:00.000Z', minute),
  })),
);

test('no booking covers another, no column is wasted, and the order given does not matter', () => {
  fc.assert(
    fc.property(days, (bookings) => {
      const placed = placeBookings(bookings);
      expect(new Set(placed.map(({ booking }) => booking)).size).toBe(bookings.length);
      expect(placeBookings([...bookings].reverse())).toEqual(placed);

      for (const one of placed) {
        const beside = placed.filter(
          (other) =>
            other !== one && Math.abs(other.booking.minute - one.booking.minute) < SLOT_MIN,
        );
        expect(one.column).toBeLessThan(one.columns);
        expect(one.columns === 1).toBe(beside.length === 0);
        expect(
          beside.filter(({ column, columns }) => column === one.column || columns !== one.columns),
        ).toEqual([]);
      }

      const atOnce = bookings.map(
        ({ minute: at }) =>
          bookings.filter(({ minute }) => minute <= at && at < minute + SLOT_MIN).length,
      );
      expect(Math.max(0, ...placed.map(({ columns }) => columns))).toBe(Math.max(0, ...atOnce));
    }),
    { seed: 7 },
  );
});

test.each([
  ['America/Denver', '2027-03-13', 24, ['00:00', '01:00', '02:00']],
  ['America/Denver', '2027-03-14', 23, ['00:00', '01:00', '03:00']],
  ['America/Denver', '2027-11-07', 25, ['00:00', '01:00', '01:00 again']],
  ['America/Havana', '2027-03-14', 23, ['01:00', '02:00', '03:00']],
  ['Australia/Lord_Howe', '2027-10-03', 23.5, ['00:00', '01:00', '03:00']],
])('in %s, %s has %d hours', (tz, day, hours, firstHours) => {
  const slots = slotsOf(day, tz);
  expect(slots).toHaveLength(hours * 2);
  expect(slots.at(-1)?.wall).toBe(`${day}T23:30`);
  expect(
    slots
      .filter(({ wall }) => wall.endsWith(':00'))
      .map(({ wall, isRepeat }) => wall.slice(11) + (isRepeat ? ' again' : ''))
      .slice(0, 3),
  ).toEqual(firstHours);
});
