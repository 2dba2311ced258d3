import { LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addMember, LOCATION, newBusiness, newOwner, type TestApi } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

const namesFor = async (api: TestApi) =>
  (await api.call('listLocations')).locations.map(({ name }) => name);

test('a new location has the defaults and its links', async () => {
  const { location } = await newBusiness(server, { country: 'us' });
  expect(location).toEqual({
    ...LOCATION_DEFAULTS,
    ...LOCATION,
    id: expect.any(String),
    accountId: expect.any(String),
    joinUrl: expect.stringMatching(`^${server.url}/j/\\w+$`),
    displayUrl: expect.stringMatching(`^${server.url}/d/\\w{22}$`),
  });
});

test('an owner lists every location, oldest first, and a host only their own', async () => {
  const business = await newBusiness(server);
  await business.api.call('createLocation', { input: { ...LOCATION, name: 'Airport' } });
  expect(await namesFor(business.api)).toEqual(['Main Street', 'Airport']);
  expect(await namesFor((await addMember(server, business, 'host')).api)).toEqual(['Main Street']);
});

test('an edit changes only the settings it names', async () => {
  const { api, location } = await newBusiness(server, { longTerm: true });
  const input = {
    defaultServiceMin: '2,5',
    geofenceM: '',
    accountId: randomUUID(),
    publicSlug: 'mine',
  };
  expect(await api.call('updateLocation', { id: location.id, input })).toEqual({
    ...location,
    defaultServiceMin: 2.5,
  });
});

test('bad settings are named by field', async () => {
  const { api } = await newOwner(server);
  const input = { name: ' ', tz: 'Mars/Olympus', country: 'XX', lat: 91, geofenceM: -1 };
  const { status, body } = await api.send('createLocation', { input });
  expect(status).toBe(400);
  expect(Object.keys(body.error.fields ?? {}).sort()).toEqual(Object.keys(input).sort());
});

test('coordinates are required only while the geofence is on', async () => {
  const { api, locationId: id } = await newBusiness(server);
  const refused = async (input: object) =>
    Object.keys((await api.send('updateLocation', { id, input })).body.error?.fields ?? {});
  expect(await refused({ geofenceM: 200 })).toEqual(['lat', 'lng']);
  expect(await refused({ geofenceM: 200, lat: 0, lng: 0 })).toEqual([]);
  expect(await refused({ lng: null })).toEqual(['lng']);
  expect(await refused({ geofenceM: 0, lat: null, lng: null })).toEqual([]);

  const fenced = await api.send('createLocation', { input: { ...LOCATION, geofenceM: 200 } });
  expect(fenced.status).toBe(400);
  expect(await namesFor(api)).toHaveLength(1);
});

test('simultaneous repeats of one key make one location', async () => {
  const { api } = await newOwner(server);
  const attempt = { input: LOCATION, idempotencyKey: 'once' };
  const made = await Promise.all(
    Array.from({ length: 5 }, () => api.call('createLocation', attempt)),
  );
  expect(new Set(made.map(({ id }) => id)).size).toBe(1);
  const reused = await api.send('createLocation', {
    ...attempt,
    input: { ...LOCATION, name: 'B' },
  });
  expect([reused.status, reused.body.error.code]).toEqual([409, 'keyReused']);
  expect(await namesFor(api)).toHaveLength(1);
});

test('a replayed edit does not undo a later one', async () => {
  const { api, locationId: id } = await newBusiness(server);
  const first = { id, input: { name: 'First' }, idempotencyKey: 'first' };
  await api.call('updateLocation', first);
  await api.call('updateLocation', { id, input: { name: 'Second' } });
  expect((await api.call('updateLocation', first)).name).toBe('Second');
});

test("a device's id makes no twin, and cannot take over another account's location", async () => {
  const { api, location } = await newBusiness(server, { id: randomUUID() });
  const named = (name: string) => ({ input: { ...LOCATION, id: location.id, name } });
  expect(await api.call('createLocation', named('Retyped'))).toEqual({
    ...location,
    name: 'Retyped',
  });

  const stranger = await newOwner(server);
  expect((await stranger.api.send('createLocation', named('Taken'))).status).toBe(409);
  expect(await namesFor(api)).toEqual(['Retyped']);
});
