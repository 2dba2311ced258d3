import { reusableAnswers } from '@turnlark/rules/fields';
import type { Member } from '@turnlark/rules/types/account';
import type { PastDraw, Prefill } from '@turnlark/rules/types/shift';
import type { ServerContext } from '../context';
import { isoText } from '../db/rawTable';
import { listLocations } from '../locations/queries';

const DRAWS_LISTED = 20;

export function readDraws({ db }: ServerContext, locationId: string): Promise<PastDraw[]> {
  return db.rows(
    `SELECT id, ${isoText('at')} AS at, actor, detail->'seed' AS seed, detail->'count' AS count,
       detail->'maxPartySize' AS "maxPartySize", jsonb_array_length(detail->'pool') AS "poolSize",
       (SELECT coalesce(json_agg(json_build_object(
          'id', entries.id, 'name', name, 'ticket', ticket, 'partySize', party_size, 'status', status
        ) ORDER BY place), '[]')
        FROM jsonb_array_elements_text(detail->'winners') WITH ORDINALITY AS drawn(id, place)
        JOIN entries ON entries.id = drawn.id::uuid) AS winners
     FROM audit_events WHERE entry_id IS NULL AND location_id = $1 AND action = 'draw'
     ORDER BY audit_events.at DESC LIMIT ${DRAWS_LISTED}`,
    [locationId],
  );
}

/** Only from locations the member can reach. Answers come from this one, whose fields they fit. */
export async function readPrefill(
  context: ServerContext,
  member: Member,
  locationId: string,
  phone: string,
): Promise<Prefill | null> {
  const reachable = await listLocations(context, member);
  const addedAt = 'least(joined_at, created_at)';
  const [prefill] = await context.db.rows<Prefill>(
    `SELECT name, party_size AS "partySize", channel,
       ${isoText('(max(served_at) OVER ())')} AS "lastVisitAt",
       count(served_at) OVER ()::int AS "visitCount",
       coalesce((SELECT fields FROM entries WHERE phone = $1 AND location_id = $2 ORDER BY ${addedAt} DESC LIMIT 1), '{}') AS fields
     FROM entries WHERE phone = $1 AND location_id = ANY($3::uuid[]) ORDER BY ${addedAt} DESC LIMIT 1`,
    [phone, locationId, reachable.map((location) => location.id)],
  );
  const here = reachable.find((location) => location.id === locationId);
  return prefill && here ? { ...prefill, fields: reusableAnswers(here, prefill.fields) } : null;
}
