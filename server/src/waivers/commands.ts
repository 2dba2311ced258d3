import type { Location } from '@turnlark/rules/types/location';
import type { ServerContext } from '../context';

/** Frees the guests who were yet to sign a waiver that the location no longer has. */
export async function liftRemovedWaiver(
  { db, line }: ServerContext,
  { id: locationId, waiverText }: Location,
): Promise<void> {
  if (waiverText !== '') return;
  const [pending] = await db.rows(
    'SELECT 1 FROM entries WHERE location_id = $1 AND ended_at IS NULL AND waiver_pending LIMIT 1',
    [locationId],
  );
  if (pending) await line.write({ locationId, actor: 'system', command: { type: 'liftWaiver' } });
}
