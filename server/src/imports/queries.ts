import type { Visitor } from '@turnlark/rules/imports/places';
import type { KnownGuests } from '@turnlark/rules/imports/skips';
import type { Instant } from '@turnlark/rules/types/entry';
import type { Database } from '../db/database';
import { isoText } from '../db/rawTable';

export async function readKnownGuests(
  db: Database,
  locationId: string,
  entryIds: string[],
  now: Instant,
): Promise<KnownGuests> {
  const visitors = await db.rows<Visitor & { live: boolean }>(
    `SELECT name, phone, ${isoText('joined_at')} AS "joinedAt",
       ${isoText('appointment_at')} AS "appointmentAt", ended_at IS NULL AS live
     FROM entries WHERE location_id = $1
       AND (ended_at IS NULL OR (ended_at > $2::timestamptz - interval '24 hours' AND source = 'import'))`,
    [locationId, now],
  );
  const taken = await db.rows<{ id: string }>('SELECT id FROM entries WHERE id = ANY($1::uuid[])', [
    entryIds,
  ]);
  return {
    live: visitors.filter(({ live }) => live),
    justEnded: visitors.filter(({ live }) => !live),
    takenIds: new Set(taken.map(({ id }) => id)),
  };
}
