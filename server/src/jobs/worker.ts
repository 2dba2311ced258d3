import { Logger, run, type Task } from 'graphile-worker';
import type { ServerContext } from '../context';
import { queueDuePurges, runPurge, type PurgeJob } from '../privacy/purge';
import { startWebhookDispatcher } from '../webhooks/dispatcher';
import { trimDeliveries } from '../webhooks/trim';
import { deleteExpired } from './deleteExpired';

const LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;

const CRONTAB = `
17 * * * * deleteExpired ?max=1
29 * * * * trimDeliveries ?max=1
43 * * * * queueDuePurges ?max=1
`;

/** The runner logs and stores a failed job's message, which may quote a guest's details. */
function discreet({ log }: ServerContext, task: (payload: unknown) => Promise<void>): Task {
  return (payload, { job }) =>
    task(payload).catch((err: unknown) => {
      log.error({ err, task: job.task_identifier }, 'A job failed');
      throw new Error('See the server log');
    });
}

/** Runs the jobs that only one of several servers should take. */
export async function startJobs(context: ServerContext): Promise<() => Promise<void>> {
  const { db, log, pool } = context;
  const runner = await run({
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => log[LEVELS[level]](message)),
    taskList: {
      deleteExpired: discreet(context, () => deleteExpired(db)),
      trimDeliveries: discreet(context, () => trimDeliveries(db)),
      queueDuePurges: discreet(context, () => queueDuePurges(db)),
      purge: discreet(context, (job) => runPurge(context, job as PurgeJob)),
    },
    crontab: CRONTAB,
  });
  let ended = false;
  runner.promise
    .catch((err: unknown) => log.error({ err }, 'The job runner stopped'))
    .finally(() => (ended = true));
  // A killed server's job stays locked for hours, so its purge is queued afresh.
  await queueDuePurges(db).catch((err: unknown) => log.error({ err }, 'Could not queue purges'));
  const stopWebhooks = startWebhookDispatcher(context);
  return async () => {
    await stopWebhooks();
    if (!ended) await runner.stop();
  };
}
