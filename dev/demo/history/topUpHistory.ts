import { listDays } from '@turnlark/rules/analytics/range';
import { DAY_MS, HOUR_MS, localDay, toInstant } from '@turnlark/rules/time';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../../../server/src/context';
import type { Database } from '../../../server/src/db/database';
import { DEMO_HOST } from '../logins';
import { inventDay } from './inventDay';
import { TRADES, type Trade } from './trade';

/** Ended entries are in no tally, so they need not pass through the write path. */
const STORE_VISITS = `
  WITH visits AS MATERIALIZED (
    SELECT sent.*, gen_random_uuid() AS id, gen_random_uuid() AS join_id, gen_random_uuid() AS ready_id,
      account_id, locations.name || ': Hi ' || sent.name AS greeting,
      CASE WHEN status = 'served' THEN "endedAt" END AS served_at
    FROM locations, json_to_recordset($2) AS sent(name text, phone text, "partySize" int, source text, fields jsonb,
      ticket int, status text, "quotedMin" int, "joinedAt" timestamptz, "notifiedAt" timestamptz,
      "confirmedAt" timestamptz, "endedAt" timestamptz, delivery text)
    WHERE locations.id = $1
  ), people AS (
    INSERT INTO guests (account_id, phone_e164, name, visit_count)
    SELECT account_id, phone, name, count(*) FROM visits GROUP BY 1, 2, 3
    ON CONFLICT (account_id, phone_e164) DO UPDATE SET visit_count = guests.visit_count + excluded.visit_count
    RETURNING id AS guest_id, phone_e164 AS phone
  ), new_entries AS (
    INSERT INTO entries (id, location_id, guest_id, kind, source, status, name, phone, party_size, fields, ticket,
      sort_key, created_at, joined_at, notified_at, started_at, served_at, cancelled_at, quoted_min,
      last_message_id, last_message_status, guest_token)
    SELECT id, $1, guest_id, 'walkin', source, status, name, phone, "partySize", fields, ticket,
      extract(epoch FROM "joinedAt"), "joinedAt", "joinedAt", "notifiedAt", served_at, served_at,
      CASE WHEN served_at IS NULL THEN "endedAt" END, "quotedMin",
      CASE WHEN "notifiedAt" IS NULL THEN join_id ELSE ready_id END, delivery, left(md5(gen_random_uuid()::text), 22)
    FROM visits JOIN people USING (phone)
  ), new_messages AS (
    INSERT INTO messages (id, location_id, entry_id, direction, kind, channel, body, status, failure, queued_at, created_at)
    SELECT text_id, $1, id, direction, kind, 'sms', body, outcome,
      CASE WHEN outcome = 'failed' THEN 'undelivered' END, at, at
    FROM visits, LATERAL (VALUES
      (join_id, 'out', 'join', "joinedAt", delivery, greeting || ', you are in line. Reply C to leave.'),
      (ready_id, 'out', 'ready', "notifiedAt", delivery, greeting || ', it''s your turn! Reply Y if you are coming.'),
      (gen_random_uuid(), 'in', 'reply', "confirmedAt", 'received', 'Y')
    ) texts(text_id, direction, kind, at, outcome, body) WHERE at IS NOT NULL ORDER BY at
  )
  INSERT INTO audit_events (id, location_id, entry_id, actor, action, at)
  SELECT gen_random_uuid(), $1, id, CASE WHEN by_staff THEN $3 ELSE 'guest' END, action, at
  FROM visits, LATERAL (VALUES
    ('add', "joinedAt", source = 'staff'), ('notify', "notifiedAt", true), ('confirm', "confirmedAt", false),
    (CASE status WHEN 'served' THEN 'serve' WHEN 'cancelled' THEN 'cancel' ELSE 'noShow' END, "endedAt", true)
  ) steps(action, at, by_staff) WHERE at IS NOT NULL`;

async function topUp(
  db: Database,
  transaction: Transaction,
  trade: Trade,
  untilMs: number,
  days: number,
): Promise<void> {
  const { locationId } = trade;
  const [location] = await db.rows<{ tz: string; since: Date }>(
    `SELECT tz, greatest(loaded_until, $2) AS since FROM locations LEFT JOIN demo.history USING (id)
     WHERE id = $1 AND archived_at IS NULL`,
    [locationId, toInstant(untilMs - days * DAY_MS)],
    transaction,
  );
  if (!location || location.since.getTime() >= untilMs) return;

  const { tz } = location;
  const since = location.since.toISOString();
  const until = toInstant(untilMs);
  const visits = listDays({ from: localDay(since, tz), to: localDay(until, tz) })
    .flatMap((day) => inventDay(trade, day, tz))
    .filter(({ endedAt }) => endedAt > since && endedAt <= until);
  await db.rows(STORE_VISITS, [locationId, JSON.stringify(visits), DEMO_HOST], transaction);
  await db.rows(
    'INSERT INTO demo.history VALUES ($1, $2) ON CONFLICT (id) DO UPDATE SET loaded_until = $2',
    [locationId, until],
    transaction,
  );
}

/**
 * Adds the past visits that have ended since it last ran, going back at most `days`. It leaves the
 * last hour to the visits that are played through the line.
 */
export async function topUpHistory({ db, parts }: ServerContext, days: number): Promise<void> {
  await db.sequelize.query(`
    CREATE TABLE IF NOT EXISTS demo.history (
      id uuid PRIMARY KEY REFERENCES locations ON DELETE CASCADE,
      loaded_until timestamptz NOT NULL
    )`);
  const untilMs = parts.clock() - HOUR_MS;
  await db.sequelize.transaction(async (transaction) => {
    for (const trade of TRADES) await topUp(db, transaction, trade, untilMs, days);
  });
}
