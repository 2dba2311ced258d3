import type { ServerContext } from '../context';
import { failed, gotThrough, type SendOutcome } from './attempt';
import { LONGEST_WAIT_MS } from './deadlines';
import { claimOverdue } from './queue';
import type { Recorder } from './recorder';

/** After a database outage, other servers get this long to store the outcomes they kept. */
const GRACE_MS = 5_000;

interface OverdueSweep {
  /** While an account's sends get through, its backlog may take as long as it needs. */
  noteOutcome(locationId: string, outcome: SendOutcome): void;
  /** Fails texts which are past a deadline, except those being sent from here. */
  run(sendingIds: string[]): Promise<void>;
}

export function createOverdueSweep({ db, parts }: ServerContext, recorder: Recorder): OverdueSweep {
  const gotThroughAt = new Map<string, number>();
  const startedAt = parts.clock();
  let outageAt = -Infinity;

  async function run(sendingIds: string[]): Promise<void> {
    for (const [locationId, at] of gotThroughAt)
      if (parts.clock() - at > LONGEST_WAIT_MS) gotThroughAt.delete(locationId);
    try {
      const overdue = await claimOverdue(db, {
        abandoned: parts.clock() - outageAt > GRACE_MS,
        // Time in which nothing could be sent does not count against a text.
        unsent: parts.clock() - Math.max(startedAt, outageAt) > LONGEST_WAIT_MS,
        exceptIds: [...sendingIds, ...recorder.pendingIds()],
        movingLocationIds: [...gotThroughAt.keys()],
      });
      for (const { id, locationId, abandoned } of overdue)
        recorder.record(locationId, failed(id, abandoned ? 'outcomeUnknown' : 'unreachable'), true);
    } catch (error) {
      outageAt = parts.clock();
      throw error;
    }
  }

  return {
    run,
    noteOutcome: (locationId, outcome) => {
      if (gotThrough(outcome)) gotThroughAt.set(locationId, parts.clock());
    },
  };
}
