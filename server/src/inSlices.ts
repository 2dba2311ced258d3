import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Hands out a crowd a little at a time, so that other requests are answered in between. A tap waits
 * for one slice per statement, so `size` should take about a millisecond.
 */
export async function* inSlices<Item>(items: Item[], size: number): AsyncGenerator<Item[]> {
  for (let start = 0; start < items.length; start += size) {
    if (start > 0) await nextTurn();
    yield items.slice(start, start + size);
  }
}
