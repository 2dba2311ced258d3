import { toInstant } from '@turnlark/rules/time';
import type { ServerContext } from '../context';
import { repeat } from '../jobs/repeat';

const EVERY_MS = 1_000;

/** The rows say what is due, so nothing is missed however long the server was down. */
export function startWaking({ db, line, log, parts }: ServerContext): () => Promise<void> {
  return repeat(log, EVERY_MS, async () => {
    const now = toInstant(parts.clock());
    const due = await db.rows<{ locationId: string }>(
      `SELECT location_id AS "locationId" FROM entries WHERE wake_at <= $1
       UNION SELECT id FROM locations WHERE close_check_at <= $2`,
      [now, now],
    );
    await Promise.all(
      due.map(({ locationId }) =>
        line.write({ locationId, command: { type: 'tick' }, actor: 'system' }),
      ),
    );
  });
}
