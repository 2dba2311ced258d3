import type { EntryStatus } from '@turnlark/rules/types/entry';
import { CHANNELS, type Channel, type Message } from '@turnlark/rules/types/message';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import { LONGEST_CLAIM_MS, LONGEST_WAIT_MS, SEND_TIMEOUT_MS } from './deadlines';

/** Sends in flight per lane and server. An account has one lane for ready texts, one for the rest. */
export const LANE_WIDTH = 50;

export interface ClaimedText extends Pick<
  Message,
  'id' | 'locationId' | 'entryId' | 'kind' | 'channel' | 'body'
> {
  attempts: number;
  /** As the database has it, which tells this claim from any other on the same text. */
  claimedAt: string;
  /** The `Date.now()` after which a send could outlast the claim, and so overlap a Retry. */
  lapsesAt: number;
  phone: string | null;
  entryStatus: EntryStatus;
  guestToken: string | null;
  optedOut: boolean;
  /** A later text of its kind to the same guest has gone out, or is about to. */
  hasNewer: boolean;
  lane: string;
  /** A ready text, or one that a ready text is waiting behind. */
  urgent: boolean;
  /** On a channel with a limit, the `performance.now()` at which it may leave. */
  slotAt?: number;
}

interface OverdueText extends Pick<Message, 'id' | 'locationId'> {
  /** A server claimed it and never said what came of it. */
  abandoned: boolean;
}

const UNCLAIMED = `status = 'queued' AND claimed_at IS NULL`;
const DUE_AT = 'coalesce(send_after, queued_at)';

/**
 * Hops through the index from one location to the next and reads only the front of each lane, so a
 * backlog costs nothing. A text at the front stands for its guest's earliest unsent one: that keeps
 * a guest's order, and lets a ready text pull its join text forward. When only a few may go, lots
 * are drawn among the locations, so that one's backlog does not hold up the others.
 */
const CLAIM_SQL = `
  WITH RECURSIVE hops(id) AS (
    (SELECT location_id FROM messages WHERE ${UNCLAIMED} ORDER BY location_id LIMIT 1)
    UNION ALL
    SELECT (SELECT location_id FROM messages WHERE ${UNCLAIMED} AND location_id > hops.id ORDER BY location_id LIMIT 1)
    FROM hops WHERE id IS NOT NULL
  ), lanes AS MATERIALIZED (
    SELECT id AS location_id, urgent, lane, ${LANE_WIDTH} - coalesce(($1::jsonb ->> lane)::int, 0) AS room
    FROM locations, (VALUES (true), (false)) kinds(urgent), concat(account_id, urgent) lane
    WHERE id = ANY(ARRAY(SELECT id FROM hops))
  ), fronts AS (
    SELECT id, lane, urgent, room, turn, row_number() OVER (PARTITION BY lane ORDER BY turn, due_at) AS place
    FROM lanes, LATERAL (
      SELECT earliest.id, waiting.due_at, row_number() OVER (ORDER BY waiting.due_at ROWS CURRENT ROW) AS turn
      FROM (
        SELECT entry_id, ${DUE_AT} AS due_at FROM messages
        WHERE ${UNCLAIMED} AND location_id = lanes.location_id AND (kind = 'ready') = urgent
          AND (urgent OR channel <> ALL($2::text[]))
      ) waiting, LATERAL (
        SELECT id, channel, claimed_at, ${DUE_AT} AS due_at FROM messages
        WHERE entry_id = waiting.entry_id AND status = 'queued' ORDER BY seq LIMIT 1
      ) earliest
      WHERE waiting.due_at <= now() AND earliest.due_at <= now() AND earliest.claimed_at IS NULL
        AND earliest.channel <> ALL($2::text[])
      ORDER BY waiting.due_at LIMIT least(${LANE_WIDTH}, $3::int)
    ) front WHERE room > 0
  ), locked AS MATERIALIZED (
    SELECT chosen.*, free FROM (
      SELECT id, lane, urgent FROM (
        SELECT DISTINCT ON (id) * FROM fronts WHERE place <= room ORDER BY id, urgent DESC
      ) fitting ORDER BY urgent DESC, turn, random() LIMIT $3::int
    ) chosen, LATERAL (
      SELECT ${UNCLAIMED} AND ${DUE_AT} <= now() AS free FROM messages
      WHERE id = chosen.id FOR NO KEY UPDATE SKIP LOCKED
    ) latest
  ), claimed AS (
    UPDATE messages SET claimed_at = statement_timestamp()
    WHERE id = ANY(ARRAY(SELECT id FROM locked WHERE free)) RETURNING *
  )
  SELECT id, location_id AS "locationId", entry_id AS "entryId", kind, channel, body, attempts, lane, urgent,
    claimed_at::text AS "claimedAt", guest.*, EXISTS (
      SELECT FROM messages newer WHERE entry_id = claimed.entry_id AND seq > claimed.seq
        AND kind = claimed.kind AND status NOT IN ('failed', 'skipped')
    ) AS "hasNewer"
  FROM claimed JOIN locked USING (id),
    LATERAL (SELECT phone, status AS "entryStatus", guest_token AS "guestToken", opted_out AS "optedOut"
      FROM entries WHERE id = entry_id LIMIT 1) guest
  ORDER BY urgent DESC, seq`;

interface Claim {
  /** How many sends each lane has under way. */
  inFlight: Map<string, number>;
  channels: Channel[];
  atMost?: number;
}

/** Takes as many texts as the lanes have room for. No other server will send them. */
export async function claimTexts(
  db: Database,
  { inFlight, channels, atMost }: Claim,
  transaction?: Transaction,
): Promise<ClaimedText[]> {
  const others = CHANNELS.filter((channel) => !channels.includes(channel));
  const bind = [JSON.stringify(Object.fromEntries(inFlight)), others, atMost ?? null];
  // The wall clock, since the steady one stops while a machine is suspended.
  const lapsesAt = Date.now() + LONGEST_CLAIM_MS - SEND_TIMEOUT_MS;
  const texts = await db.rows<Omit<ClaimedText, 'lapsesAt'>>(CLAIM_SQL, bind, transaction);
  return texts.map((text) => ({ lapsesAt, ...text }));
}

export interface Postponement {
  id: string;
  /** So that storing this twice, or late, cannot release a later claim. */
  claimedAt: string;
  pauseMs: number;
}

export async function postponeTexts(db: Database, postponements: Postponement[]): Promise<void> {
  await db.rows(
    `UPDATE messages SET claimed_at = NULL, attempts = attempts + 1,
       send_after = now() + "pauseMs" * interval '1 ms'
     FROM json_to_recordset($1::json) AS sent(id uuid, "claimedAt" timestamptz, "pauseMs" int)
     WHERE messages.id = sent.id AND claimed_at = "claimedAt" AND status = 'queued'`,
    [JSON.stringify(postponements)],
  );
}

interface OverdueSearch {
  abandoned: boolean;
  unsent: boolean;
  exceptIds: string[];
  /** Unsent texts in these locations' accounts are only waiting their turn. */
  movingLocationIds: string[];
}

/** Claims texts that are past a deadline, so that one server alone fails them and none sends them. */
export function claimOverdue(db: Database, search: OverdueSearch): Promise<OverdueText[]> {
  return db.rows(
    `WITH moving AS (
       SELECT channel FROM send_timetables WHERE moving_until > now()
     ), abandoned AS (
       SELECT id FROM messages WHERE $1 AND claimed_at < now() - interval '${LONGEST_CLAIM_MS} ms'
         AND id <> ALL($3::uuid[]) FOR NO KEY UPDATE SKIP LOCKED
     ), unsent AS (
       SELECT id FROM messages WHERE $2 AND ${UNCLAIMED}
         AND queued_at < now() - interval '${LONGEST_WAIT_MS} ms'
         AND location_id NOT IN (
           SELECT id FROM locations WHERE account_id IN (SELECT account_id FROM locations WHERE id = ANY($4::uuid[]))
         ) AND channel NOT IN (TABLE moving) AND (
           SELECT channel FROM messages earliest
           WHERE entry_id = messages.entry_id AND status = 'queued' ORDER BY seq LIMIT 1
         ) NOT IN (TABLE moving) FOR NO KEY UPDATE SKIP LOCKED
     )
     UPDATE messages SET claimed_at = now() WHERE id = ANY(ARRAY(TABLE abandoned UNION ALL TABLE unsent))
     RETURNING id, location_id AS "locationId", id IN (TABLE abandoned) AS abandoned`,
    [search.abandoned, search.unsent, search.exceptIds, search.movingLocationIds],
  );
}
