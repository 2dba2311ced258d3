import { needsOf } from '@turnlark/rules/line/needs';
import { Refusal } from '@turnlark/rules/refusal';
import { isOutage } from '../db/outage';
import { runTurns } from './commit';
import { createStoredRanks } from './storedRanks';
import type { LineWriter, Turn, WriteRequest, WriteResult } from './types';
import type { WriterContext } from './writerContext';

const MAX_REQUESTS = 200;
/** A turn that touches more rows than this would keep other locations waiting. */
const MAX_SHARED_WEIGHT = 24;
const SHARED_TRANSACTIONS = 2;

interface Pending extends WriteRequest {
  resolve: (result: WriteResult) => void;
  reject: (error: unknown) => void;
}

function mustBeAlone({ command, alongside }: WriteRequest): boolean {
  return Boolean(alongside ?? needsOf(command).alone);
}

function weightOf(request: WriteRequest): number {
  const { entryIds = [], messageIds = [], due, whole } = needsOf(request.command);
  return due || whole || mustBeAlone(request)
    ? Infinity
    : Math.max(1, entryIds.length + messageIds.length);
}

function nextRequests(queue: Pending[]): Pending[] {
  const front = queue.slice(0, MAX_REQUESTS);
  const loner = front.findIndex(mustBeAlone);
  return loner === -1 ? front : front.slice(0, Math.max(1, loner));
}

/**
 * A location is in at most one transaction at a time, so a busy one cannot drain the pool.
 * Requests that arrive meanwhile commit together in its next turn. Small turns of many locations
 * share a transaction, which never waits for a lock; any other turn gets its own.
 */
export function createLineWriter(context: WriterContext): LineWriter {
  const ranks = createStoredRanks(context);
  const queues = new Map<string, Pending[]>();
  const busy = new Set<string>();
  let sharedOpen = 0;
  let scheduled = false;

  /** Answers the turns' requests, and gives back the turns whose location it did not lock. */
  async function commit(turns: Turn<Pending>[], waitForLock: boolean): Promise<Turn<Pending>[]> {
    let mayHaveCommitted = false;
    try {
      const results = await context.db.sequelize.transaction(async (transaction) => {
        const done = await runTurns(context, ranks, transaction, turns, waitForLock);
        mayHaveCommitted = true;
        return done;
      });
      for (const { locationId, requests } of turns) {
        const result = results.get(locationId);
        if (result?.commit.events.length) context.notices.publish('commit', result.commit);
        result?.answers.forEach((answer, index) =>
          answer instanceof Refusal
            ? requests[index]?.reject(answer)
            : requests[index]?.resolve(answer),
        );
      }
      return turns.filter((turn) => !results.has(turn.locationId));
    } catch (error) {
      const requests = turns.flatMap((turn) => turn.requests);
      const isFinal = requests.length === 1 || mayHaveCommitted || isOutage(error);
      // One request's fault must not fail its neighbours, so each is tried on its own.
      for (const request of requests) {
        if (isFinal) request.reject(error);
        else await commitAlone({ locationId: request.locationId, requests: [request] });
      }
      return [];
    }
  }

  async function commitAlone(turn: Turn<Pending>): Promise<void> {
    const [gone] = await commit([turn], true);
    for (const request of gone?.requests ?? []) request.reject(new Refusal('missing', 'notFound'));
  }

  function release({ locationId }: Turn): void {
    busy.delete(locationId);
    scheduleDispatch();
  }

  function runAlone(turn: Turn<Pending>): void {
    void commitAlone(turn).then(() => release(turn));
  }

  async function runShared(turns: Turn<Pending>[]): Promise<void> {
    sharedOpen++;
    const lockedElsewhere = await commit(turns, false);
    sharedOpen--;
    for (const turn of turns) (lockedElsewhere.includes(turn) ? runAlone : release)(turn);
  }

  function dispatch(): void {
    scheduled = false;
    const shared: Turn<Pending>[] = [];
    let room = sharedOpen < SHARED_TRANSACTIONS ? MAX_REQUESTS : 0;
    for (const [locationId, queue] of queues) {
      if (busy.has(locationId)) continue;
      const turn = { locationId, requests: nextRequests(queue) };
      const isSmall =
        turn.requests.reduce((sum, request) => sum + weightOf(request), 0) <= MAX_SHARED_WEIGHT;
      if (isSmall && room <= 0) continue;

      busy.add(locationId);
      queue.splice(0, turn.requests.length);
      if (queue.length === 0) queues.delete(locationId);
      if (isSmall) {
        shared.push(turn);
        room -= turn.requests.length;
      } else runAlone(turn);
    }
    if (shared.length > 0) void runShared(shared);
  }

  function scheduleDispatch(): void {
    if (!scheduled) setImmediate(dispatch);
    scheduled = true;
  }

  return {
    write: (request) =>
      new Promise((resolve, reject) => {
        const queue = queues.get(request.locationId) ?? [];
        queue.push({ resolve, reject, ...request });
        queues.set(request.locationId, queue);
        scheduleDispatch();
      }),
  };
}
