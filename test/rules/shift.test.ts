import { shuffle } from '@turnlark/rules/line/draw';
import { searchFor } from '@turnlark/rules/line/search';
import { expect, test } from 'vitest';
import { memoryLine } from './memoryLine';

test('the shuffle gives each order of four guests equally often', () => {
  const counts = new Map();
  for (let seed = 0; seed < 12_000; seed++) {
    const order = shuffle(['a', 'b', 'c', 'd'], String(seed)).join('');
    counts.set(order, (counts.get(order) ?? 0) + 1);
  }
  const chiSquare = [...counts.values()].reduce((sum, count) => sum + (count - 500) ** 2 / 500, 0);
  expect(counts.size).toBe(24);
  // The 99th percentile for 23 degrees of freedom.
  expect(chiSquare).toBeLessThan(41.6);
});

test('guests served together share their gap', () => {
  const line = memoryLine();
  const entryIds = [line.add(''), line.add(''), line.add('')];
  line.wait(12);
  line.run({ type: 'bulk', input: { action: 'serve', entryIds } });
  expect(entryIds.map((id) => line.get(id).serviceMin)).toEqual([4, 4, 4]);
});

test.each([
  ['garcia lu', true],
  ['(202) 555-01', true],
  ['0123', true],
  ['#42', true],
  ['42', true],
  ['', true],
  ['4', false],
  ['#555', false],
  ['Ana', false],
])('searching for %j finds Lucía: %s', (typed, found) => {
  expect(searchFor(typed)({ name: 'Lucía García', phone: '+12025550123', ticket: 42 })).toBe(found);
});
