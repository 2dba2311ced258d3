import type { ServerContext } from '../context';
import { failed } from './attempt';
import { LONGEST_WAIT_MS } from './deadlines';
import { claimOverdue } from './queue';
import type { Recorder } from './recorder';

/** After a database outage, other servers get this long to store the outcomes they kept. */
const GRACE_MS = 5_000;

/** Makes a sweep that fails texts which are past a deadline, except those being sent from here. */
export function createOverdueSweep(
  { db, parts }: ServerContext,
  recorder: Recorder,
): (sendingIds: string[]) => Promise<void> {
  const startedAt = parts.clock();
  let outageAt = -Infinity;

  return async (sendingIds) => {
    try {
      const overdue = await claimOverdue(db, {
        abandoned: parts.clock() - outageAt > GRACE_MS,
        // Time in which nothing could be sent does not count against a text.
        unsent: parts.clock() - Math.max(startedAt, outageAt) > LONGEST_WAIT_MS,
        exceptIds: [...sendingIds, ...recorder.pendingIds()],
      });
      for (const { id, locationId, abandoned } of overdue)
        recorder.record(locationId, failed(id, abandoned ? 'outcomeUnknown' : 'unreachable'), true);
    } catch (error) {
      outageAt = parts.clock();
      throw error;
    }
  };
}
