import { listDays } from '@turnlark/rules/analytics/range';
import { expect, test } from 'vitest';
import { grainFor, groupDays } from '@/features/analytics/groupDays';
import { shownHours } from '@/features/analytics/shownHours';

const DAY = {
  joined: 3,
  served: 2,
  cancelled: 1,
  noShow: 0,
  averageWaitMin: 10,
  quotedWaitMin: null,
  actualWaitMin: null,
};

test.each([
  ['2027-01-30', 'day', 30, '2027-01-02'],
  ['2027-03-31', 'week', 14, '2027-01-04'],
  ['2027-12-31', 'month', 12, '2027-02-01'],
  ['2036-12-31', 'year', 10, '2028-01-01'],
])('2027-01-01 to %s is drawn by %s, and no guest is lost', (to, grain, bars, secondStarts) => {
  const days = listDays({ from: '2027-01-01', to }).map((day) => ({ ...DAY, day }));
  const groups = groupDays(days, grainFor(days.length));
  expect(grainFor(days.length)).toBe(grain);
  expect(groups).toHaveLength(bars);
  expect([groups[1]?.from, groups.at(-1)?.to]).toEqual([secondStarts, to]);
  expect(groups.reduce((sum, { joined }) => sum + joined, 0)).toBe(3 * days.length);
});

test('a busy day weighs more in its group’s wait', () => {
  const days = [
    { ...DAY, day: '2027-01-04', served: 9, averageWaitMin: 10 },
    { ...DAY, day: '2027-01-05', served: 0, averageWaitMin: null },
    { ...DAY, day: '2027-01-06', served: 1, averageWaitMin: 60 },
  ];
  expect(groupDays(days, 'week')).toMatchObject([{ served: 10, totalWaitMin: 150 }]);
});

test.each([
  [[11, 21], 11, 21],
  [[12], 9, 16],
  [[0], 0, 7],
  [[23], 16, 23],
  [[0, 23], 0, 23],
])('with guests at %j the chart runs from hour %i to %i', (busy, first, last) => {
  const shown = shownHours(Array.from({ length: 24 }, (_, hour) => Number(busy.includes(hour))));
  expect([shown[0], shown.at(-1)]).toEqual([first, last]);
});
