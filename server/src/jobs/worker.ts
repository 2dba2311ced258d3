import { Logger, run } from 'graphile-worker';
import type { ServerContext } from '../context';
import { deleteExpired } from './deleteExpired';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

/** Runs the jobs that only one of several servers should take. */
export async function startJobs({ db, log, pool }: ServerContext): Promise<() => Promise<void>> {
  const runner = await run({
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[LEVELS[level]](message)),
    taskList: { deleteExpired: () => deleteExpired(db) },
    crontab: '17 * * * * deleteExpired ?max=1',
  });
  let ended = false;
  runner.promise
    .catch((err: unknown) => log.error({ err }, 'The job runner stopped'))
    .finally(() => (ended = true));
  return async () => {
    if (!ended) await runner.stop();
  };
}
