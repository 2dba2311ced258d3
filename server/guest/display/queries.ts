import type { Entry } from '@turnlark/rules/types/entry';
import type { Database } from '../../src/db/database';
import type { LocationRow } from '../../src/db/models/locations';
import { sharedLookup } from '../../src/db/sharedLookup';
import { findLocationBy } from '../../src/locations/queries';
import { isLinkToken } from '../linkToken';

/** As many as stay readable across a room. */
const CALLED_SHOWN = 12;
const NEXT_SHOWN = 6;

type Guest = Pick<Entry, 'name' | 'ticket'>;

/** The front of a line. It holds full names, so it never leaves the server. */
export interface Front {
  revision: number;
  ranked: number;
  calledCount: number;
  called: Guest[];
  next: (Guest & { position: number })[];
}

export async function findDisplayed(db: Database, token: unknown): Promise<LocationRow | null> {
  return isLinkToken(token) ? findLocationBy(db, 'displayToken', token) : null;
}

/** Reads the called guests and the head of both ranges of the rank index, and no one behind them. */
export const readFront = sharedLookup<{ id: string }, Front>(
  'id uuid',
  `WITH called AS (
     SELECT name, ticket, notified_at, priority, sort_key, id FROM entries
     WHERE location_id = asked.id AND ranked AND status <> 'waiting'
   ), head AS (
     SELECT first.* FROM (VALUES (true), (false)) lane (priority), LATERAL (
       SELECT name, ticket, priority, sort_key, id FROM entries
       WHERE location_id = asked.id AND ranked AND priority = lane.priority AND status = 'waiting'
       ORDER BY sort_key, id LIMIT ${NEXT_SHOWN}
     ) first
     ORDER BY first.priority DESC, sort_key, id LIMIT ${NEXT_SHOWN}
   )
   SELECT revision, coalesce((tally->>'ranked')::int, 0) AS ranked,
     (SELECT count(*) FROM called) AS "calledCount",
     ARRAY(
       SELECT json_build_object('name', name, 'ticket', ticket) FROM called
       ORDER BY notified_at DESC, priority DESC, sort_key, id LIMIT ${CALLED_SHOWN}
     ) AS called,
     ARRAY(
       SELECT json_build_object('name', name, 'ticket', ticket, 'position',
         row_number() OVER (ORDER BY priority DESC, sort_key, id) + (
           SELECT count(*) FROM called
           WHERE (NOT called.priority, called.sort_key, called.id) < (NOT head.priority, head.sort_key, head.id)
         ))
       FROM head ORDER BY priority DESC, sort_key, id
     ) AS next
   FROM locations WHERE locations.id = asked.id`,
);
