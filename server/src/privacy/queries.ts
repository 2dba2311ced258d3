import { retentionCutoff } from '@turnlark/rules/line/retention';
import type { PersonFound } from '@turnlark/rules/routes/privacy';
import { toInstant } from '@turnlark/rules/time';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';

/** The condition on `entries` for those that a purge takes. A live entry has no `ended_at`. */
export function purgeableSql(cutoff: string): string {
  return `ended_at <= ${cutoff} AND NOT anonymized`;
}

export async function countPurgeable(
  { db, parts }: ServerContext,
  locationId: string,
  days: number,
): Promise<number> {
  const [found] = await db.rows<{ count: number }>(
    `SELECT count(*)::int FROM entries WHERE location_id = $1 AND ${purgeableSql('$2')}`,
    [locationId, retentionCutoff(days, toInstant(parts.clock()))],
  );
  return found?.count ?? 0;
}

/** Where in an account a number has entries. Archived locations count too. */
export function findVisits(
  db: Database,
  accountId: string,
  phone: string,
): Promise<(PersonFound & { locationId: string })[]> {
  return db.rows(
    `SELECT location_id AS "locationId", count(*)::int AS entries, count(*) FILTER (WHERE ended_at IS NULL)::int AS live
     FROM entries JOIN locations ON locations.id = location_id
     WHERE account_id = $1 AND phone = $2 GROUP BY location_id`,
    [accountId, phone],
  );
}
