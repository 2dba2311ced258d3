import { Refusal } from '@turnlark/rules/refusal';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

/** A long purge is a chain of short jobs, so other jobs and a shutdown never wait long. */
const STEPS_PER_JOB = 20;

export interface PurgeJob {
  locationId: string;
  actor: string;
}

/** A job for each location that matches, in place of any that is waiting. `$1` is the actor. */
function queueSql(condition: string): string {
  return `SELECT count(graphile_worker.add_job('purge', json_build_object('locationId', id, 'actor', $1::text),
      job_key => 'purge ' || id, max_attempts => 5))
    FROM locations WHERE ${condition}`;
}

export async function queuePurge(db: Database, { locationId, actor }: PurgeJob): Promise<void> {
  await db.rows(queueSql('id = $2'), [actor, locationId]);
}

export async function queueDuePurges(db: Database): Promise<void> {
  await db.rows(queueSql(`retention_days IS NOT NULL OR tally->'untoldPurge' IS NOT NULL`), [
    'system',
  ]);
}

/**
 * Each step reads the retention and picks its entries under the location's lock, so any number of
 * servers may run this at once, and it can be cut off anywhere.
 */
export async function runPurge({ db, line }: ServerContext, job: PurgeJob): Promise<void> {
  try {
    for (let step = 0; step < STEPS_PER_JOB; step++) {
      const { done } = await line.write({ ...job, command: { type: 'purge' } });
      if (!done) return;
    }
    await queuePurge(db, job);
  } catch (error) {
    const locationIsGone = error instanceof Refusal && error.kind === 'missing';
    if (!locationIsGone) throw error;
  }
}
