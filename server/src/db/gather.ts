import { performance } from 'node:perf_hooks';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const LINGER_MS = 12;
/** The share of its time that the event loop spends working. */
const BUSY_FROM = 0.6;
const SAMPLE_MS = 100;

let sample = performance.eventLoopUtilization();
let utilization = 0;

function isBusy(): boolean {
  const since = performance.eventLoopUtilization(sample);
  if (since.idle + since.active >= SAMPLE_MS) {
    sample = performance.eventLoopUtilization();
    utilization = since.utilization;
  }
  return utilization >= BUSY_FROM;
}

/**
 * Waits for other guests who need the same statement. An idle server does not wait. On a busy one
 * they would queue anyway, and staff are answered meanwhile.
 */
export function gatherCrowd(): Promise<void> {
  return isBusy() ? sleep(LINGER_MS) : nextTurn();
}
