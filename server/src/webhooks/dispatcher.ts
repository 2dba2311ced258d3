import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';
import { attemptDelivery } from './attempt';
import {
  claimDeliveries,
  findDueLocations,
  recordAttempt,
  releaseClaim,
  type ClaimedDelivery,
} from './queue';

const SWEEP_MS = 500;
/** However many receivers there are, the rest of the pool stays free for the line. */
const CONNECTIONS = 2;

/**
 * Each location's events go out in a lane of their own, which holds no database connection while
 * it waits, so a slow receiver delays only itself. The function returned stops them all.
 */
export function startWebhookDispatcher(context: ServerContext): () => Promise<void> {
  const { log, settings } = context;
  const withConnection = pLimit(CONNECTIONS);
  const lanes = new Map<string, Promise<unknown>>();
  const inFlight = new Set<AbortController>();
  let stopping = false;

  function logFault(err: unknown): void {
    log.error({ err }, 'Could not work on the webhook queue');
  }

  async function deliver(delivery: ClaimedDelivery): Promise<void> {
    const cutOff = new AbortController();
    if (stopping) cutOff.abort();
    inFlight.add(cutOff);
    const result = await attemptDelivery(settings, delivery, cutOff);
    inFlight.delete(cutOff);
    // Our own shutdown is not the receiver's failure.
    const wasCutOff = stopping && result.failure === 'timedOut';
    await withConnection(() =>
      wasCutOff ? releaseClaim(context, delivery) : recordAttempt(context, delivery, result),
    );
  }

  async function runLane(locationId: string): Promise<void> {
    while (!stopping) {
      const claimed = await withConnection(() => claimDeliveries(context, locationId));
      if (claimed.length === 0) return;
      await Promise.all(claimed.map((delivery) => deliver(delivery).catch(logFault)));
    }
  }

  const stopSweeping = repeat(log, SWEEP_MS, async () => {
    for (const locationId of await findDueLocations(context)) {
      if (lanes.has(locationId)) continue;
      const lane = runLane(locationId).catch(logFault);
      lanes.set(
        locationId,
        lane.then(() => lanes.delete(locationId)),
      );
    }
  });

  return async () => {
    stopping = true;
    for (const cutOff of inFlight) cutOff.abort();
    await stopSweeping();
    await Promise.all(lanes.values());
  };
}
