import { LIMITS } from '@turnlark/rules/limits';
import { routes, type RouteName } from '@turnlark/rules/routes/table';
import { expect, test } from 'vitest';
import { addMember, connectStaff, LOCATION, newBusiness, uniquePhone } from '../support';
import { serverForFile } from '../support/serverForFile';

const pin = '0482';
const OPEN_TO_KIOSKS = ['signOut', 'startKiosk', 'leaveKiosk', 'getKiosk', 'checkInAtKiosk'];

const server = serverForFile();

async function newKiosk(settings = {}) {
  const business = await newBusiness(server);
  const id = business.locationId;
  await business.api.call('updateLocation', { id, input: settings });
  await business.api.call('setKioskPin', { id, input: { pin } });
  const { api, token } = await addMember(server, business, 'owner');
  const watcher = await connectStaff(server, { token, locationId: id });
  await api.call('startKiosk', { id, input: {} });
  const send = <Name extends RouteName>(name: Name, input?: object) =>
    api.send(name, { id, input });
  return { business, api, token, watcher, send };
}

test("an owner's token, once a kiosk, reads no guest on any route or socket", async () => {
  const { business, api, token, watcher, send } = await newKiosk();
  await expect.poll(() => watcher.socket.connected).toBe(false);
  const entry = await business.addGuest({ name: 'Zenobia' });
  const ids: Record<string, string | undefined> = {
    locations: business.locationId,
    entries: entry.id,
    messages: (await business.readEntry(entry.id)).messages[0]!.id,
  };
  for (const [name, { access, path }] of Object.entries(routes)) {
    if (access === 'public' || OPEN_TO_KIOSKS.includes(name)) continue;
    const { status, body } = await api.send(name as RouteName, {
      id: ids[path.split('/')[2]!] ?? entry.id,
    });
    expect([name, status, body.error.code]).toEqual([name, 403, 'kioskLocked']);
  }
  await expect(connectStaff(server, { token, locationId: business.locationId })).rejects.toThrow(
    'kioskLocked',
  );
  const view = await send('getKiosk');
  expect(view.body.location.name).toBe(LOCATION.name);
  expect(JSON.stringify([view.body, watcher.events])).not.toMatch(/Zenobia|http|argon/);

  const { id } = await business.api.call('createLocation', { input: LOCATION });
  await business.api.call('setKioskPin', { id, input: { pin } });
  for (const name of ['startKiosk', 'leaveKiosk', 'getKiosk', 'checkInAtKiosk'] as const)
    expect((await api.send(name, { id, input: { pin } })).status, name).toBe(403);
  expect((await send('signOut')).status).toBe(204);
});

test('a check-in answers with the new place only, and never with one already held', async () => {
  const { business, send } = await newKiosk({ lat: 40, lng: -74, geofenceM: 100 });
  const phone = uniquePhone();
  await business.addGuest({ name: 'Zenobia', phone });

  expect((await send('checkInAtKiosk', { name: 'Ben', phone })).body).toEqual({
    position: 2,
    ticket: 2,
    range: { fromMin: expect.any(Number), toMin: expect.any(Number) },
  });
  expect((await send('checkInAtKiosk', { name: 'Zenobia', phone })).body).toEqual({
    position: null,
    ticket: null,
    range: null,
  });
  expect((await business.readLine()).entries).toMatchObject([
    { name: 'Zenobia', source: 'staff' },
    { name: 'Ben', source: 'kiosk' },
  ]);
});

test('a check-in needs its answers, its signature and room in the line', async () => {
  const { send } = await newKiosk({
    cap: 1,
    waiverText: 'At my own risk.',
    fields: [{ label: 'Pet', type: 'text', required: true }],
  });
  const { id } = (await send('getKiosk')).body.location.fields[0]!;
  const guest = { fields: { [id]: 'Rex' }, signature: { typedName: 'Ben' } };
  const checkIn = async (input: object) =>
    (await send('checkInAtKiosk', { phone: uniquePhone(), ...input })).body;

  expect(Object.keys((await checkIn({ ...guest, fields: {} })).error.problems!)).toEqual([
    `fields.${id}`,
  ]);
  expect((await checkIn({ fields: guest.fields })).error.problems).toHaveProperty('signature');
  expect((await checkIn(guest)).position).toBe(1);
  expect((await checkIn(guest)).error.code).toBe('lineFull');
  expect((await send('getKiosk')).body.closed).toBe('lineFull');
});

test('a kiosk needs a PIN, which is stored hashed and never answered', async () => {
  const { api, locationId: id } = await newBusiness(server);
  expect((await api.send('startKiosk', { id, input: {} })).body.error.code).toBe('pinNotSet');
  for (const bad of ['123', 'abcd', '123456789', null])
    expect((await api.send('setKioskPin', { id, input: { pin: bad } })).status).toBe(400);

  const saved = await api.call('setKioskPin', { id, input: { pin } });
  expect(saved.hasKioskPin).toBe(true);
  expect(JSON.stringify(saved)).not.toContain('argon');
  expect(
    await server.context.db.rows('SELECT kiosk_pin FROM locations WHERE id = $1', [id]),
  ).toEqual([{ kiosk_pin: expect.stringMatching(/^\$argon2/) }]);
  expect((await api.send('startKiosk', { id, input: { pin: '1111' } })).status).toBe(400);
  expect((await api.send('getProfile')).status).toBe(200);
});

test('only the right PIN unlocks', async () => {
  const { send } = await newKiosk();
  expect((await send('leaveKiosk', { pin: '1111' })).status).toBe(400);
  expect((await send('listEntries')).status).toBe(403);
  expect((await send('leaveKiosk', { pin })).status).toBe(204);
  expect((await send('listEntries')).status).toBe(200);
});

test('guesses are throttled, even simultaneous ones', async () => {
  const { send } = await newKiosk();
  const guesses = await Promise.all(
    Array.from({ length: LIMITS.failedGuesses + 3 }, () => send('leaveKiosk', { pin: '1111' })),
  );
  expect(guesses.filter(({ status }) => status === 429)).toHaveLength(3);
  expect((await send('leaveKiosk', { pin })).body.error.code).toBe('tooManyPins');
  expect((await send('startKiosk', { pin })).body.error.code).toBe('tooManyPins');
});
