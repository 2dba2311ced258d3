import { DAY_MS, toInstant } from '@turnlark/rules/time';
import { afterEach, expect, test } from 'vitest';
import { seedHistory } from '../../bench/support/seedHistory';
import { runPurge } from '../../server/src/privacy/purge';
import { connectStaff, newBusiness, waitUntil, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { problemsOf } from './checkInSupport';
import { openRoom, tokenOf } from './guestSupport';
import { tablesHolding } from './privacySupport';
import { startOwnServer } from './texting';

const server = serverForFile();
afterEach(() => server.clock.reset());

const passDays = (days) => server.clock.advanceMinutes(days * 24 * 60);
const keepFor = ({ api, locationId: id }: Business, retentionDays) =>
  api.call('updateLocation', { id, input: { retentionDays } });
const countAt = async ({ api, locationId: id }: Business, days) =>
  (await api.call('countPurgeable', { id, input: { days } })).count;
const step = ({ locationId }: Business) =>
  server.context.line.write({ locationId, actor: 'system', command: { type: 'purge' } });

async function withHistory(count) {
  const business = await newBusiness(server);
  await seedHistory(server.context.pool, business.locationId, { count, endingDaysAgo: 40 });
  return business;
}

test('at 30 days, 270 days on a long-term list and a future booking are untouched', async () => {
  const business = await newBusiness(server, { longTerm: true });
  const { addGuest, act, readEntry, api, locationId: id } = business;
  const keeper = await newBusiness(server);
  await keeper.act((await keeper.addGuest()).id, 'serve');
  const booked = await addGuest({ appointmentAt: toInstant(server.clock.now() + 300 * DAY_MS) });
  const [waiting, serving, recent] = [await addGuest(), await addGuest(), await addGuest()];
  const old = await addGuest({ name: 'Methuselah' });
  await act(serving.id, 'start');
  passDays(239.9);
  await act(old.id, 'noShow');
  passDays(0.2);
  await act(recent.id, 'serve');
  passDays(29.9);

  expect([
    await countAt(business, 29),
    await countAt(business, 30),
    await countAt(business, 31),
  ]).toEqual([2, 1, 0]);
  const room = await openRoom(server, tokenOf(old));
  await keepFor(business, 30);
  expect(await api.call('purge', { id })).toEqual({ count: 1 });
  await waitUntil(() => room.socket.disconnected);
  await expect.poll(() => readEntry(old.id)).toMatchObject({ name: 'Guest', status: 'no_show' });
  expect((await readEntry(old.id)).history.at(-1)).toMatchObject({
    action: 'anonymize',
    actor: business.email,
  });
  expect(await tablesHolding(server, ['Methuselah', old.phone!])).toEqual([]);
  for (const { id: entryId, phone } of [waiting, serving, recent, booked])
    expect(await readEntry(entryId)).toMatchObject({ name: 'Ana', phone, anonymized: false });
  expect((await step(keeper)).done).toBe(0);
});

test('a guest restored while the purge waits for the lock is spared', async () => {
  const business = await newBusiness(server, { retentionDays: 1 });
  const { id: entryId } = await business.addGuest();
  await business.act(entryId, 'cancel');
  passDays(0.99);
  let purging;
  await server.context.line.write({
    locationId: business.locationId,
    actor: business.email,
    command: { type: 'act', entryId, input: { action: 'restore' } },
    alongside: async () => {
      passDays(0.02);
      expect(await countAt(business, 1)).toBe(1);
      purging = step(business);
    },
  });
  expect(await purging).toMatchObject({ done: 0 });
  expect(await business.readEntry(entryId)).toMatchObject({ name: 'Ana', status: 'waiting' });
});

test('a long purge takes each entry once, and tells devices only how far it has come', async () => {
  const business = await withHistory(2_500);
  const { locationId, location } = business;
  const [latest] = (await business.readLine('done')).entries;
  const device = await connectStaff(server, business);
  await keepFor(business, 30);
  await Promise.all([1, 2].map(() => business.api.call('purge', { id: locationId })));
  await expect
    .poll(() => device.payloads('entry.updated').at(-1)?.purgedThrough)
    .toBe(latest!.servedAt ?? latest!.cancelledAt);

  const told = device.payloads('entry.updated');
  expect(told).toMatchObject(told.map((_, index) => ({ revision: index + 1, entries: [] })));
  expect(told.length).toBeLessThan(10);
  expect(
    await server.context.db.rows(
      `SELECT (SELECT count(*)::int FROM audit_events WHERE location_id = $1 AND action = 'anonymize') AS audits,
         (SELECT count(*)::int FROM messages WHERE location_id = $1 AND body <> '') AS bodies,
         (SELECT count(*)::int FROM guests WHERE account_id = $2) AS guests`,
      [locationId, location.accountId],
    ),
  ).toEqual([{ audits: 2_500, bodies: 0, guests: 0 }]);
});

test('clearing the retention stops a purge, and devices hear what it had done', async () => {
  const business = await withHistory(150);
  const device = await connectStaff(server, business);
  await keepFor(business, 30);
  const { done } = await step(business);
  await keepFor(business, null);
  await runPurge(server.context, { locationId: business.locationId, actor: 'system' });
  expect([done, await countAt(business, 30)]).toEqual([100, 50]);
  await waitUntil(() => device.payloads('entry.updated')[0]?.purgedThrough);
});

test('a server that starts finishes a purge that was cut off', async () => {
  const business = await withHistory(250);
  await keepFor(business, 30);
  await step(business);
  await startOwnServer({ beside: server });
  await expect.poll(() => countAt(business, 30)).toBe(0);
});

test('the scheduled job purges without being asked', async () => {
  const business = await withHistory(5);
  await keepFor(business, 30);
  await server.context.db.rows(
    'SELECT graphile_worker.add_job(identifier) FROM graphile_worker._private_known_crontabs',
  );
  await expect.poll(() => countAt(business, 30)).toBe(0);
});

test('a purge needs a saved retention, and a count needs whole days', async () => {
  const { api, locationId: id } = await newBusiness(server);
  await expect(api.call('purge', { id })).rejects.toThrow(/409.*noRetention/);
  for (const days of [0, -1, 1.5, 'soon', 1e9])
    expect(problemsOf(await api.send('countPurgeable', { id, input: { days } }))).toEqual({
      days: 'wholeNumberRange',
    });
});
