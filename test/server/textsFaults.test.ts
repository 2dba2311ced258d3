import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { findPostgres } from '../../dev/postgres';
import { LONGEST_CLAIM_MS } from '../../server/src/texts/deadlines';
import { LANE_WIDTH } from '../../server/src/texts/queue';
import { newBusiness, waitUntil, type Business, type TestServerOptions } from '../support';
import { createScriptedGateway, settledThread, startOwnServer } from './texting';

async function setUp(options?: TestServerOptions) {
  const gateway = createScriptedGateway();
  const server = await startOwnServer({ ...options, parts: { gateway } });
  const alterTexts = ({ id }: { id: string }, change: string) =>
    server.context.db.rows(`UPDATE messages SET ${change} WHERE entry_id = $1`, [id]);
  return { gateway, server, alterTexts, business: await newBusiness(server) };
}

const LONG_AGO = `now() - interval '1 minute'`;

test('of a dead server’s texts, a queued one is sent and a claimed one fails unsent', async () => {
  const { gateway, business, alterTexts } = await setUp();
  const [ana, ben] = [await business.addGuest(), await business.addGuest()];
  await Promise.all([ana, ben].map((guest) => settledThread(business, guest)));
  gateway.sent.length = 0;

  await alterTexts(ana, `status = 'queued'`);
  await alterTexts(ben, `status = 'queued', claimed_at = ${LONG_AGO}`);
  expect(await settledThread(business, ana)).toMatchObject([{ status: 'sent' }]);
  expect(await settledThread(business, ben)).toMatchObject([{ failure: 'outcomeUnknown' }]);
  expect(gateway.sent).toMatchObject([{ to: ana.phone }]);
});

test('a server that wakes with a lapsed claim sends the text only if no other has taken it', async () => {
  const { gateway, server, business, alterTexts } = await setUp();
  const { db } = server.context;
  const { rows } = db;
  const { now } = Date;
  let frozenMs = 0;
  let meanwhile: string | undefined;
  onTestFinished(() => void vi.restoreAllMocks());
  vi.spyOn(Date, 'now').mockImplementation(() => now() + frozenMs);
  vi.spyOn(db, 'rows').mockImplementation(async (...statement) => {
    const found = await rows<{ entryId: string; claimedAt?: string }>(...statement);
    if (meanwhile && found[0]?.claimedAt) {
      await alterTexts({ id: found[0].entryId }, meanwhile);
      frozenMs += LONGEST_CLAIM_MS;
      meanwhile = undefined;
    }
    return found;
  });
  async function addAndFreeze(change: string) {
    meanwhile = change;
    const guest = await business.addGuest();
    await waitUntil(() => !meanwhile);
    return guest;
  }

  await addAndFreeze('claimed_at = now()');
  const untouched = await addAndFreeze('claimed_at = claimed_at');
  expect(await settledThread(business, untouched)).toMatchObject([{ status: 'sent' }]);
  expect(gateway.sent).toMatchObject([{ to: untouched.phone }]);
});

test('a text stuck behind a hanging gateway fails, and Retry starts its wait anew', async () => {
  const { gateway, server, business, alterTexts } = await setUp();
  const release = gateway.hold();
  await Promise.all(Array.from({ length: LANE_WIDTH }, () => business.addGuest()));
  await waitUntil(() => gateway.sent.length === LANE_WIDTH);
  server.clock.advanceMinutes(1);

  async function addOverdueGuest() {
    const guest = await business.addGuest();
    await alterTexts(guest, `queued_at = ${LONG_AGO}`);
    expect(await settledThread(business, guest)).toMatchObject([{ failure: 'unreachable' }]);
    return guest;
  }
  const ana = await addOverdueGuest();
  await business.api.call('retryLastMessage', { id: ana.id });
  const ben = await addOverdueGuest();

  release();
  expect(await settledThread(business, ana)).toMatchObject([{ status: 'sent' }]);
  expect(gateway.sentTo(ben)).toEqual([]);
});

test('a text behind a moving backlog waits its turn, while a stalled account’s fails', async () => {
  const { gateway, server, business, alterTexts } = await setUp();
  const stalled = await newBusiness(server);
  server.clock.advanceMinutes(1);
  await settledThread(business, await business.addGuest());
  const release = gateway.hold();

  async function queueBehindJoinText(owner: Business) {
    const guest = await owner.addGuest();
    await waitUntil(() => gateway.sentTo(guest).length);
    await owner.act(guest.id, 'notify');
    await alterTexts(guest, `queued_at = ${LONG_AGO}`);
    return guest;
  }
  const ana = await queueBehindJoinText(business);
  const ben = await queueBehindJoinText(stalled);
  await expect.poll(() => stalled.readEntry(ben.id)).toMatchObject({ lastMessageStatus: 'failed' });

  release();
  expect(await settledThread(business, ana)).toMatchObject([
    { status: 'sent' },
    { status: 'sent' },
  ]);
});

test('an outcome outlasts a database outage', async () => {
  const { gateway, server, business } = await setUp({ settings: { logLevel: 'silent' } });
  const release = gateway.hold();
  const ana = await business.addGuest();
  await waitUntil(() => gateway.sent.length);

  const admin = new pg.Client(await findPostgres());
  await admin.connect();
  onTestFinished(() => admin.end());
  const { databaseName } = server.installation;
  await admin.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await admin.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
    [databaseName],
  );
  const write = vi.spyOn(server.context.line, 'write');
  release();
  await waitUntil(() => write.mock.settledResults.some(({ type }) => type === 'rejected'));
  await admin.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);

  await expect.poll(() => business.readEntry(ana.id)).toMatchObject({ lastMessageStatus: 'sent' });
  expect(gateway.sent).toHaveLength(1);
});

test('a clean stop waits for the send in flight and stores its outcome', async () => {
  const { gateway, server, business } = await setUp();
  const release = gateway.hold();
  await business.addGuest();
  await waitUntil(() => gateway.sent.length);
  const { context } = await startOwnServer({ beside: server });
  const statuses = () => context.db.rows('SELECT status FROM messages');

  const stopped = server.close();
  expect(await statuses()).toEqual([{ status: 'queued' }]);
  release();
  await stopped;
  expect(await statuses()).toEqual([{ status: 'sent' }]);
});
