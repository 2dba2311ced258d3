import { parentPort } from 'node:worker_threads';
import { Refusal } from '@turnlark/rules/refusal';
import type { Task, TaskReply } from './types';

/** The last line of a file in a `tasks` folder. A `Refusal` from the task reaches its caller. */
export function serveTask<Input, Output>(task: Task<Input, Output>): void {
  async function replyTo(input: Input): Promise<TaskReply<Output>> {
    try {
      return { output: await task(input) };
    } catch (error) {
      if (error instanceof Refusal) return { kind: error.kind, problem: error.problem };
      throw error;
    }
  }
  parentPort?.once('message', (input: Input) => {
    void replyTo(input).then((reply) => parentPort?.postMessage(reply));
  });
}
