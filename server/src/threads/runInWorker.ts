import { once } from 'node:events';
import { resolve } from 'node:path';
import { Worker } from 'node:worker_threads';
import { Refusal, type Problem } from '@turnlark/rules/refusal';
import type { ServerContext } from '../context';
import type { Task, TaskReply } from './types';

export interface TaskOptions {
  /** The name of a file in any `tasks` folder, without its extension. */
  name: string;
  /** Bounds the heap. Buffers lie outside it, so the task must bound those itself. */
  memoryMb: number;
  timeoutMs: number;
  /** What the caller is told when either limit is passed. */
  tooHeavy: Problem;
}

const PAST_LIMIT = new Set(['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR']);

/**
 * Runs CPU-heavy work in a thread of its own, which ends with it and gives its memory back. Callers
 * bound how many run at once, with p-limit, around whatever else the work holds in memory.
 */
export async function runInWorker<Run extends Task<never, unknown>>(
  { parts }: Pick<ServerContext, 'parts'>,
  { name, memoryMb, timeoutMs, tooHeavy }: TaskOptions,
  input: Parameters<Run>[0],
): Promise<Awaited<ReturnType<Run>>> {
  const worker = new Worker(resolve(parts.tasksDir, `${name}.mjs`), {
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: memoryMb },
  });
  try {
    worker.postMessage(input);
    const signal = AbortSignal.timeout(timeoutMs);
    const [reply] = (await once(worker, 'message', { signal })) as [
      TaskReply<Awaited<ReturnType<Run>>>,
    ];
    if ('output' in reply) return reply.output;
    throw new Refusal(reply.kind, reply.problem.code, reply.problem);
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw PAST_LIMIT.has(code) ? new Refusal('tooLarge', tooHeavy.code, tooHeavy) : error;
  } finally {
    // An error that comes after the time limit must not bring the server down.
    await worker.on('error', () => undefined).terminate();
  }
}
