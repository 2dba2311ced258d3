import { Refusal } from '@turnlark/rules/refusal';
import { ConnectionError } from 'sequelize';
import { runRequests } from './commit';
import type { LineWriter, WriteRequest, WriteResult } from './types';
import type { WriterContext } from './writerContext';

const MAX_BATCH = 200;

interface Pending {
  request: WriteRequest;
  resolve: (result: WriteResult) => void;
  reject: (error: unknown) => void;
}

function takeBatch(queue: Pending[]): Pending[] {
  const loner = queue.findIndex(({ request }) => request.alongside);
  return queue.splice(0, Math.min(MAX_BATCH, loner === -1 ? queue.length : Math.max(1, loner)));
}

/**
 * Each location has at most one transaction open, so a busy one cannot drain the pool. Requests
 * that arrive meanwhile commit together in the next.
 */
export function createLineWriter(context: WriterContext): LineWriter {
  const queues = new Map<string, Pending[]>();

  async function commitBatch(locationId: string, batch: Pending[]): Promise<void> {
    let mayHaveCommitted = false;
    try {
      const { commit, answers } = await context.db.sequelize.transaction(async (transaction) => {
        const done = await runRequests(
          context,
          transaction,
          locationId,
          batch.map(({ request }) => request),
        );
        mayHaveCommitted = true;
        return done;
      });
      if (commit.events.length > 0) context.notices.publish('commit', commit);
      answers.forEach((answer, index) =>
        answer instanceof Refusal ? batch[index]?.reject(answer) : batch[index]?.resolve(answer),
      );
    } catch (error) {
      if (batch.length === 1 || mayHaveCommitted || error instanceof ConnectionError) {
        for (const pending of batch) pending.reject(error);
        return;
      }
      // One request's fault must not fail its neighbours.
      for (const pending of batch) await commitBatch(locationId, [pending]);
    }
  }

  async function drain(locationId: string, queue: Pending[]): Promise<void> {
    queues.set(locationId, queue);
    while (queue.length > 0) await commitBatch(locationId, takeBatch(queue));
    queues.delete(locationId);
  }

  return {
    write: (request) =>
      new Promise((resolve, reject) => {
        const queue = queues.get(request.locationId);
        if (queue) queue.push({ request, resolve, reject });
        else void drain(request.locationId, [{ request, resolve, reject }]);
      }),
  };
}
