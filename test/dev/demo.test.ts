import { normalizePhone } from '@turnlark/rules/phones';
import { MINUTE_MS } from '@turnlark/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { deleteUntouched } from '../../dev/demo/ledger';
import { loadBusiness } from '../../dev/demo/loadBusiness';
import { BOATHOUSE, DINING_ROOM } from '../../dev/demo/locations';
import { DEMO_HOST, DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins';
import { refreshDemo } from '../../dev/demo/refreshDemo';
import { DEMO_VISITS } from '../../dev/demo/visits';
import { callBack } from '../../dev/standIns/callbacks';
import { createApi, startTestServer } from '../support';

async function startDemo(at?: string, historyDays = 0) {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { context, clock } = server;
  if (at) clock.set(at);
  await loadBusiness(context.db);
  await refreshDemo(context, historyDays);

  async function signIn(email: string) {
    const { token } = await server.api.call('signIn', {
      input: { email, password: DEMO_PASSWORD },
    });
    return createApi(server.url, token);
  }
  const host = await signIn(DEMO_HOST);
  const list = async (view = 'line') =>
    (await host.call('listEntries', { id: DINING_ROOM.id, input: { view } })).entries;
  return {
    ...server,
    host,
    list,
    signIn,
    find: async (name: string) => (await list()).find((entry) => entry.name === name)!,
    tally: async () => (await context.db.Location.findByPk(DINING_ROOM.id))!.tally!,
    async refreshAfter(minutes: number) {
      clock.advanceMinutes(minutes);
      await refreshDemo(context, historyDays);
    },
  };
}

test('demo phones are fictional, valid and distinct, and leave (202) 555-0123 free', () => {
  const phones = DEMO_VISITS.flatMap(({ phone }) => phone ?? []);
  for (const phone of phones) expect(normalizePhone(phone, 'US')).toMatch(/^\+1\d{3}55501\d\d$/);
  expect(new Set([...phones, '+12025550123']).size).toBe(phones.length + 1);
  expect(new Set(DEMO_VISITS.map(({ name }) => name)).size).toBe(DEMO_VISITS.length);
});

test('the business has a login for each role, and loading it again keeps changes', async () => {
  const demo = await startDemo();
  await demo.context.db.Location.update({ name: 'Mine' }, { where: { id: DINING_ROOM.id } });
  await loadBusiness(demo.context.db);

  for (const { email, role } of DEMO_LOGINS) {
    const api = await demo.signIn(email);
    expect((await api.call('getProfile')).member.role).toBe(role);
  }
  expect((await demo.host.call('listLocations')).locations).toMatchObject([
    { name: 'Mine', lat: null },
  ]);
});

test('the main location turns nobody away, and another shows a waiver and every field type', async () => {
  const demo = await startDemo();
  await demo.refreshAfter(30);
  const owner = await demo.signIn(DEMO_LOGINS[0]!.email);
  const [main, , boathouse] = (await owner.call('listLocations')).locations;
  expect(main).toMatchObject({ hours: null, geofenceM: 0, waiverText: '', cap: null });
  expect(main!.fields.map(({ required }) => required)).toEqual([false, false]);
  expect(new Set(boathouse!.fields.map(({ type }) => type)).size).toBe(5);

  const { entries } = await owner.call('listEntries', { id: BOATHOUSE.id });
  expect(entries.map(({ waiverPending }) => waiverPending)).toEqual([false, false, true]);
  expect(await owner.call('getWaiver', { id: entries[0]!.id })).toHaveProperty('signature.strokes');
});

test('days later the line looks as it did, and its counters are right', async () => {
  const demo = await startDemo('2027-03-01T00:05:00Z');
  const ago = (at: string | null) =>
    at && Math.floor((demo.clock.now() - Date.parse(at)) / MINUTE_MS);
  const look = async () =>
    [...(await demo.list()), ...(await demo.list('done'))].map((entry) => ({
      id: entry.id,
      status: entry.status,
      unreadReplies: entry.unreadReplies,
      minutesAgo: [entry.joinedAt, entry.notifiedAt, entry.servedAt, entry.cancelledAt].map(ago),
    }));

  const first = await look();
  expect(new Set(first.map(({ status }) => status))).toEqual(
    new Set(['waiting', 'notified', 'confirmed', 'served', 'cancelled']),
  );
  expect(first.flatMap(({ minutesAgo }) => minutesAgo)).not.toContain(0);
  expect(first.filter(({ unreadReplies }) => unreadReplies > 0)).toHaveLength(1);

  await demo.refreshAfter(3 * 24 * 60 + 417);
  expect(await look()).toEqual(first);
  expect(await demo.tally()).toMatchObject({ live: 12, ranked: 7, pace: { minutesPerGuest: 5 } });
  expect(await demo.context.db.rows('SELECT DISTINCT visit_count FROM guests')).toEqual([
    { visit_count: 1 },
  ]);
  expect(demo.gateway.sent).toEqual([]);
});

test('a refresh keeps whatever a person added, edited, served or replied to', async () => {
  const demo = await startDemo();
  const [served, replied, edited] = await demo.list();
  const added = await demo.host.call('addEntry', {
    id: DINING_ROOM.id,
    input: { name: 'Ana', phone: '(202) 555-0123' },
  });
  await demo.host.call('actOnEntry', { id: served!.id, input: { action: 'serve' } });
  await demo.host.call('editEntry', { id: edited!.id, input: { name: 'Renamed' } });
  await callBack(demo.context.settings, '/inbound', { from: replied!.phone, body: 'Parking' });

  const touched = () =>
    Promise.all(
      [added, served!, replied!, edited!].map(async ({ id }) => {
        const { name, status, joinedAt, guestUrl, history } = await demo.host.call('getEntry', {
          id,
        });
        return { name, status, joinedAt, guestUrl, history };
      }),
    );
  const before = await touched();

  await demo.refreshAfter(30);
  expect(await touched()).toEqual(before);
  expect(await demo.list()).toHaveLength(7);
  expect(await demo.find(served!.name)).toBeUndefined();

  await demo.refreshAfter(24 * 60);
  expect(await touched()).toEqual(before);
  expect((await demo.find(served!.name)).id).not.toBe(served!.id);
  expect(await demo.tally()).toMatchObject({ live: 13, ranked: 8 });
});

test('a guest who is touched in the middle of a refresh is not deleted', async () => {
  const { context, host, find } = await startDemo();
  const { id } = await find('Tom Lindqvist');
  await host.call('editEntry', { id, input: { partySize: 9 } });

  const { db } = context;
  await expect(db.sequelize.transaction((step) => deleteUntouched(db, step, id))).rejects.toThrow(
    'touched',
  );
  expect((await find('Tom Lindqvist')).partySize).toBe(9);
});

test('the history has rushes, busy Fridays and failed texts, and keeps up without repeating', async () => {
  const demo = await startDemo('2027-03-02T12:00:00Z', 17);
  const figures = async (from, to) =>
    (await demo.signIn(DEMO_LOGINS[0]!.email)).call('getAnalytics', {
      id: DINING_ROOM.id,
      input: { from, to },
    });

  const past = await figures('2027-02-22', '2027-02-28');
  const weekdays = past.heatmap.map((hours) => hours.reduce((sum, count) => sum + count));
  expect(weekdays.indexOf(Math.max(...weekdays))).toBe(4);
  expect(Math.min(past.hours[12]!, past.hours[19]!)).toBeGreaterThan(3 * past.hours[16]!);
  expect(past.hours[4]).toBe(0);
  for (const count of [
    past.cancelled,
    past.noShow,
    past.texts.failed,
    past.texts.replied,
    past.previous.served,
  ])
    expect(count).toBeGreaterThan(0);

  await demo.refreshAfter(4 * 24 * 60);
  expect(await figures('2027-02-22', '2027-02-28')).toEqual(past);
  expect((await figures('2027-03-04', '2027-03-04')).served).toBeGreaterThan(30);
  expect(await demo.tally()).toMatchObject({ live: 12, ranked: 7, pace: { minutesPerGuest: 5 } });
  expect(demo.gateway.sent).toEqual([]);
});
