import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_WAIT_MS = 20;
/** A turn of the event loop that is over this soon found nothing to do. */
const IDLE_TURN_MS = 0.1;

/**
 * Waits for other guests who need the same statement, until the server has nothing else to do. So
 * the busier it is, the more of them share one.
 */
export async function gatherCrowd(): Promise<void> {
  const deadline = performance.now() + LONGEST_WAIT_MS;
  for (let start = performance.now(); start < deadline; start = performance.now()) {
    await nextTurn();
    if (performance.now() - start < IDLE_TURN_MS) return;
  }
}
