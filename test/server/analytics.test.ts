import { afterEach, expect, test } from 'vitest';
import { callBack } from '../../dev/standIns/callbacks';
import { addMember, LOCATION, newBusiness, newOwner, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { plainAnalytics, randomVisits, storeVisits } from './analyticsSupport';

const server = serverForFile();
afterEach(() => server.clock.reset());

test.each([
  ['the clocks go forward', 'America/New_York', '2026-03-08', 1],
  ['the clocks go back', 'Europe/Berlin', '2025-10-26', 2],
  ['the zone is half an hour off', 'Asia/Kolkata', '2026-01-01', 3],
  ['the zone is 45 minutes off', 'Asia/Kathmandu', '2024-02-29', 4],
  ['a 45-minute zone changes its clocks', 'Pacific/Chatham', '2026-04-05', 5],
  ['the clocks move by half an hour', 'Australia/Lord_Howe', '2025-10-05', 6],
  ['the first day has no midnight', 'America/Havana', '2025-03-10', 7],
  ['the last hour happens twice', 'America/Santiago', '2025-04-04', 8],
])('the figures match a plain calculation when %s', async (_when, tz, around, seed) => {
  const { api, locationId: id } = await newBusiness(server, { tz });
  const visits = randomVisits(seed, around, tz);
  await storeVisits(server, id, visits);

  const expected = plainAnalytics(visits, around);
  expect(
    Math.min(expected.served, expected.previous.served, expected.texts.replied),
  ).toBeGreaterThan(30);
  const input = { from: expected.from, to: expected.to };
  expect(await api.call('getAnalytics', { id, input })).toEqual(expected);
});

test('all locations means those the member can reach, each in its own zone', async () => {
  const around = '2025-11-02';
  const business = await newBusiness(server);
  const places = await Promise.all(
    ['America/St_Johns', 'Asia/Kathmandu', 'America/St_Johns'].map(async (tz, index) => {
      const { id } = await business.api.call('createLocation', {
        input: { ...LOCATION, name: `Branch ${index}`, tz },
      });
      const visits = randomVisits(20 + index, around, tz);
      await storeVisits(server, id, visits);
      return { id, visits };
    }),
  );
  const assigned = places.slice(0, 2);
  const manager = await addMember(
    server,
    business,
    'manager',
    assigned.map(({ id }) => id),
  );

  const input = { from: '2025-11-01', to: '2025-11-03' };
  const figuresOf = (some) =>
    plainAnalytics(
      some.flatMap(({ visits }) => visits),
      around,
    );
  expect(await business.api.call('getAllAnalytics', { input })).toEqual(figuresOf(places));
  expect(await manager.api.call('getAllAnalytics', { input })).toEqual(figuresOf(assigned));
});

test('an evening is counted as it was run, and anonymizing changes nothing', async () => {
  server.clock.set('2027-03-05T23:00:00Z');
  const { api, locationId: id, addGuest, act, readEntry } = await newBusiness(server);
  const read = () =>
    api.call('getAnalytics', { id, input: { from: '2027-03-05', to: '2027-03-05' } });
  const guests = [await addGuest(), await addGuest(), await addGuest(), await addGuest()] as const;
  const [seated, restored, left, absent] = guests;
  const textsSent = () =>
    waitUntil(
      async () =>
        (await server.context.db.Message.count({ where: { locationId: id, status: 'queued' } })) ===
        0,
    );
  await textsSent();

  const { settings } = server.context;
  for (const [guest, status] of [
    [seated, 'delivered'],
    [absent, 'failed'],
  ] as const) {
    const { providerId } = (await readEntry(guest.id)).messages[0]!;
    await callBack(settings, '/status', { providerId, status });
  }
  await callBack(settings, '/inbound', { from: seated.phone, body: 'Parking now' });

  server.clock.advanceMinutes(10);
  await act(seated.id, 'start');
  await act(restored.id, 'cancel');
  await act(restored.id, 'restore');
  server.clock.advanceMinutes(20);
  await act(seated.id, 'serve');
  await act(restored.id, 'serve');
  await act(left.id, 'cancel');
  await act(absent.id, 'noShow');
  await textsSent();

  const before = await read();
  expect(before).toMatchObject({
    joined: 4,
    people: 8,
    served: 2,
    cancelled: 1,
    noShow: 1,
    averageWaitMin: expect.closeTo(20, 0),
    texts: { delivered: 1, failed: 1, replied: 1 },
  });
  expect(before.heatmap[4]![18]).toBe(4);

  for (const guest of guests)
    expect(await act(guest.id, 'anonymize')).toMatchObject({ name: 'Guest', phone: null });
  expect(await read()).toEqual(before);
});

test('with no visits, or no location, counts are zero and averages are null', async () => {
  const input = { from: '2027-03-01', to: '2027-03-07' };
  const { api, locationId: id } = await newBusiness(server);
  const empty = await api.call('getAnalytics', { id, input });
  expect(empty).toMatchObject({
    joined: 0,
    served: 0,
    averageWaitMin: null,
    medianWaitMin: null,
    guestsPerDay: null,
    guestsPerHour: null,
    withinQuoteRate: null,
    texts: { sent: 0, deliveredRate: null, failedRate: null, repliedRate: null },
    sources: [],
    previous: { from: '2027-02-22', to: '2027-02-28', joined: 0, medianWaitMin: null },
  });
  expect(empty.days.map(({ joined }) => joined)).toEqual(Array(7).fill(0));
  expect(await (await newOwner(server)).api.call('getAllAnalytics', { input })).toEqual(empty);
});

test('a bad range is refused with its cause, and the longest and furthest are answered', async () => {
  const { api, locationId: id } = await newBusiness(server);
  const ask = (input) => api.send('getAnalytics', { id, input });
  for (const [input, field, words] of [
    [{ from: '2027-03-02', to: '2027-03-01' }, 'to', 'before the first day'],
    [{ from: '2020-01-01', to: '2030-01-01' }, 'to', 'at most 3,653 days'],
    [{ from: '2027-02-30', to: '2027-03-01' }, 'from', 'Enter a date'],
    [{ from: '2027-03-01', to: '9999-12-31' }, 'to', 'Enter a date'],
    [{ to: '2027-03-01' }, 'from', 'required'],
  ] as const) {
    const { status, body } = await ask(input);
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields!)).toEqual([field]);
    expect(JSON.stringify(body.error.fields)).toContain(words);
  }
  expect((await ask({ from: '2020-01-01', to: '2029-12-31' })).body.days).toHaveLength(3_653);
  for (const day of ['1000-01-01', '2999-12-31'])
    expect((await ask({ from: day, to: day })).status).toBe(200);
});
