import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { seedHistory } from '../../bench/support/seedHistory';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { MIGRATIONS } from '../../server/src/db/migrations';
import { newBusiness, startTestServer } from '../support';

/** A database as the first 16 migrations left it, with one location and its analysed history. */
async function earlierDatabase() {
  const name = `turnlark_test_upgrade_${process.pid}`;
  const databaseUrl = await ensureDatabase(name);
  const sql = new pg.Pool({ connectionString: databaseUrl }).on('error', () => {});
  onTestFinished(() => sql.end().then(() => dropDatabase(name)));
  await sql.query('CREATE TABLE migrations (name text PRIMARY KEY)');
  for (const [migration, statements] of Object.entries(MIGRATIONS).slice(0, 16)) {
    await sql.query(statements);
    await sql.query('INSERT INTO migrations VALUES ($1)', [migration]);
  }
  const { rows } = await sql.query(
    `WITH account AS (INSERT INTO accounts (id, name) VALUES (gen_random_uuid(), 'Juniper') RETURNING id)
     INSERT INTO locations (id, account_id, name, tz, country, public_slug, display_token, geofence_m,
       default_service_min, joins_per_address, long_term, whatsapp_enabled, one_place_per_phone)
     SELECT gen_random_uuid(), id, 'Juniper', 'UTC', 'US', 'slug', 'token', 0, 5, 300, false, false, false
     FROM account RETURNING id`,
  );
  await seedHistory(sql, rows[0].id, { count: 3_000 });
  return { databaseUrl, sql };
}

test('an upgrade keeps every entry, and a new line is then searched by the right indexes', async () => {
  const { databaseUrl, sql } = await earlierDatabase();
  const readEntries = async () => (await sql.query('SELECT * FROM entries ORDER BY id')).rows;
  const before = await readEntries();
  const server = await startTestServer({ settings: { databaseUrl } });
  onTestFinished(server.close);
  expect(before).toHaveLength(3_000);
  expect(await readEntries()).toMatchObject(before);

  const { locationId } = await newBusiness(server);
  const planOf = async (search: string) => {
    const explain = `EXPLAIN SELECT * FROM entries WHERE location_id = $1 AND ${search}`;
    return JSON.stringify((await sql.query(explain, [locationId])).rows);
  };
  expect(await planOf(`phone = '+12025550123'`)).toContain('entries_phone');
  expect(await planOf('ranked AND priority ORDER BY sort_key LIMIT 1')).toContain('entries_rank');
  const { rows } = await sql.query(
    `SELECT FROM pg_stats WHERE tablename = 'entries' AND attname = 'location_id'`,
  );
  expect(rows).toEqual([]);
});
