import { setImmediate as nextTurn } from 'node:timers/promises';

/** Writing to this many sockets takes about a millisecond. A tap waits for a slice per statement. */
const SLICE = 32;

/** Works through a crowd a little at a time, so that other requests are answered in between. */
export async function inSlices<Item>(items: Item[], work: (slice: Item[]) => void): Promise<void> {
  for (let start = 0; start < items.length; start += SLICE) {
    if (start > 0) await nextTurn();
    work(items.slice(start, start + SLICE));
  }
}
