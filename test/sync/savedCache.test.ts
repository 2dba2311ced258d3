import { expect, test } from 'vitest';
import { stringifyInSlices } from '@/features/session/stringifyInSlices';

test.each([0, 1_000, 1_001, 3_000])('lines of %i guests are saved whole', async (length) => {
  const rows = Array.from({ length }, (_, index) => ({ name: `"Guest" [${index}]` }));
  const cache = { queries: [{ rows }, { rows: [...rows].reverse(), revision: 7 }] };
  expect(await stringifyInSlices(cache)).toBe(JSON.stringify(cache));
});
