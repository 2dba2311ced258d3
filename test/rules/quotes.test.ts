import { STARTING_PACE, waitRange } from '@turnlark/rules/line/quotes';
import { expect, test } from 'vitest';
import { memoryLine } from './memoryLine';

test('the default pace holds until five guests are served, then the median gap', () => {
  const line = memoryLine();
  const ids = Array.from({ length: 6 }, () => line.add(''));
  expect(line.get(ids[5]).quotedMin).toBe(30);
  [1, 2, 2, 3, 40].forEach((gap, index) => {
    expect(line.tally.pace.minutesPerGuest).toBeNull();
    line.wait(gap);
    line.act(ids[index], 'serve');
  });
  expect(line.get(line.add('')).quotedMin).toBe(4);
});

test('time with nobody waiting is not service time', () => {
  const line = memoryLine();
  const ana = line.add('Ana');
  line.wait(2);
  line.act(ana, 'cancel');
  line.wait(300);
  const ben = line.add('Ben');
  line.wait(3);
  line.act(ben, 'serve');
  expect(line.get(ben).serviceMin).toBe(5);
});

test('an undone serve gives its gap to the next guest', () => {
  const line = memoryLine();
  const [ana, ben] = [line.add('Ana'), line.add('Ben')];
  line.wait(6);
  line.act(ben, 'serve');
  line.act(ben, 'restore');
  line.act(ana, 'serve');
  expect([line.get(ana).serviceMin, line.get(ben).serviceMin]).toEqual([6, null]);
});

test('ranges are rounded outwards, and absent on long-term lists', () => {
  const location = { defaultServiceMin: 5, longTerm: false };
  expect(waitRange(1, STARTING_PACE, location)).toEqual({ fromMin: 3, toMin: 8 });
  expect(waitRange(7, STARTING_PACE, location)).toEqual({ fromMin: 25, toMin: 55 });
  expect(waitRange(7, STARTING_PACE, { ...location, longTerm: true })).toBeNull();
});

test('a bulk serve replayed guest by guest still shares its gap', () => {
  const line = memoryLine();
  const ids = Array.from({ length: 6 }, () => line.add(''));
  line.wait(12);
  for (const id of ids) {
    line.act(id, 'serve');
    line.wait(1 / 60_000);
  }
  expect(line.tally.pace.minutesPerGuest).toBeCloseTo(2);
});
