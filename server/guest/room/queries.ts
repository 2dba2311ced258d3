import { STARTING_PACE } from '@turnlark/rules/line/quotes';
import type { EntryStatus } from '@turnlark/rules/types/entry';
import type { Pace } from '@turnlark/rules/types/line';
import type { Database } from '../../src/db/database';
import { gatherCrowd } from '../../src/db/gather';
import { sharedLookup } from '../../src/db/sharedLookup';
import { POSITION_SQL } from '../../src/line/positions';
import { GUEST_PATHS } from '../../src/links';
import { isLinkToken } from '../linkToken';
import {
  OWN_ENTRY_SOURCES,
  ownEntry,
  type OwnEntrySource,
  type RoomState,
  type Venue,
} from './state';

/** Past this many rooms, numbering the line once is cheaper than counting for each. */
const COUNT_EACH_UP_TO = 8;
/** A guest who has just joined is among the last this many. */
const NEAR_THE_BACK = 500;

const VENUE_SQL = `json_build_object('name', locations.name, 'tz', tz,
  'defaultServiceMin', default_service_min, 'longTerm', long_term)`;

/** Counts from the back as far as the first guest asked for, so a newcomer costs no walk of the line. */
const FROM_THE_BACK_SQL = `SELECT id, row_number() OVER (ORDER BY sort_key DESC, id DESC) - 1 AS behind
  FROM entries WHERE location_id = $1 AND ranked AND NOT priority
    AND sort_key >= (SELECT min(sort_key) FILTER (WHERE ranked) FROM entries WHERE guest_token = ANY($2))
  ORDER BY sort_key DESC, id DESC LIMIT ${NEAR_THE_BACK}`;

/** As a subquery, the numbering runs once, and only if some guest needs it. */
const NUMBERED_PLACE_SQL = `((SELECT jsonb_object_agg(id, place) FROM (
  SELECT id, row_number() OVER (ORDER BY priority DESC, sort_key, id) AS place
  FROM entries WHERE location_id = $1 AND ranked
) numbered) ->> entries.id::text)::int`;

/** What a guest's link leads to. */
export interface GuestLink {
  token: string;
  entryId: string;
  locationId: string;
  status: EntryStatus;
  waiverPending: boolean;
  publicSlug: string;
}

export interface LineHead {
  locationId: string;
  revision: number;
  venue: Venue;
}

interface RoomsSnapshot extends Omit<LineHead, 'locationId'> {
  pace: Pace;
  waitingRoomMd: string;
  /** By token. A link that no longer works is left out. */
  rooms: Map<string, RoomState>;
}

interface SnapshotRow extends Omit<LineHead, 'locationId'> {
  pace: Pace | null;
  waitingRoomMd: string;
  guests: (OwnEntrySource & { token: string; position: number | null })[] | null;
}

export function roomPathOf({ token }: GuestLink): string {
  return `${GUEST_PATHS.waitingRoom}/${token}`;
}

const lookUpLink = sharedLookup<{ token: string }, GuestLink>(
  'token text',
  `SELECT guest_token AS token, entries.id AS "entryId", location_id AS "locationId", status,
     waiver_pending AS "waiverPending", public_slug AS "publicSlug"
   FROM entries JOIN locations ON locations.id = location_id WHERE guest_token = asked.token`,
  gatherCrowd,
);

export async function findGuestLink(db: Database, token: unknown): Promise<GuestLink | null> {
  return isLinkToken(token) ? lookUpLink(db, { token }) : null;
}

export function readLineHeads(db: Database, locationIds: string[]): Promise<LineHead[]> {
  return db.rows<LineHead>(
    `SELECT id AS "locationId", revision, ${VENUE_SQL} AS venue FROM locations WHERE id = ANY($1)`,
    [locationIds],
  );
}

/** Any number of one location's rooms. One statement, so that positions and revision agree. */
export async function readRooms(
  db: Database,
  locationId: string,
  tokens: string[],
): Promise<RoomsSnapshot | undefined> {
  const needed = new Set<string>(OWN_ENTRY_SOURCES);
  const unneeded = Object.keys(db.Entry.getAttributes()).filter((name) => !needed.has(name));
  const fromTheFront = tokens.length <= COUNT_EACH_UP_TO ? POSITION_SQL : NUMBERED_PLACE_SQL;
  const [row] = await db.rows<SnapshotRow>(
    `WITH back AS MATERIALIZED (${FROM_THE_BACK_SQL})
     SELECT revision, ${VENUE_SQL} AS venue, tally->'pace' AS pace, waiting_room_md AS "waitingRoomMd", (
       SELECT json_agg(guest) FROM (
         SELECT ${db.raw.entries.columnsWithout(unneeded)}, guest_token AS token,
           CASE WHEN ranked THEN coalesce((tally->>'ranked')::int - behind, ${fromTheFront}) END AS position
         FROM entries LEFT JOIN back USING (id)
         WHERE guest_token = ANY($2)
       ) guest
     ) AS guests FROM locations WHERE id = $1`,
    [locationId, tokens],
  );
  if (!row) return undefined;
  const line = { revision: row.revision, venue: row.venue, pace: row.pace ?? STARTING_PACE };
  const rooms = new Map(
    row.guests?.map((guest) => [
      guest.token,
      { entry: ownEntry(guest), position: guest.position, ...line },
    ]),
  );
  return { rooms, waitingRoomMd: row.waitingRoomMd, ...line };
}
