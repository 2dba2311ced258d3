import { PRESET_KINDS } from '@turnlark/rules/presets';
import { expect, onTestFinished, test } from 'vitest';
import { addMember, LOCATION, newBusiness, newOwner, startTestServer } from '../support';
import { serverForFile } from '../support/serverForFile';
import { problemsOf, selfJoin } from './checkInSupport';

const server = serverForFile();

const outcomeOf = (join) =>
  join.then(
    () => 'joined',
    (refusal) => refusal.problem.code,
  );

test('the cap is exact when a crowd joins through two servers, and staff can pass it', async () => {
  const second = await startTestServer({ beside: server });
  onTestFinished(second.close);
  const business = await newBusiness(server, { cap: 7 });
  const outcomes = await Promise.all(
    Array.from({ length: 40 }, (_, n) => outcomeOf(selfJoin(n % 2 ? server : second, business))),
  );
  expect(outcomes.sort()).toEqual([...Array(7).fill('joined'), ...Array(33).fill('lineFull')]);

  await business.act((await business.readLine()).entries[0].id, 'serve');
  expect(await outcomeOf(selfJoin(server, business))).toBe('joined');
  expect((await business.addGuest()).position).toBe(8);
});

test("hours are read as typed and kept on the location's clock, past midnight", async () => {
  onTestFinished(server.clock.reset);
  const business = await newBusiness(server, {
    hours: [{ day: 5, opens: '6 pm', closes: '1.30' }],
  });
  expect(business.location.hours).toEqual([{ day: 5, opens: '18:00', closes: '01:30' }]);
  server.clock.set('2027-03-06T01:00:00-05:00');
  expect(await outcomeOf(selfJoin(server, business))).toBe('joined');
  server.clock.advanceMinutes(30);
  expect(await outcomeOf(selfJoin(server, business))).toBe('outsideHours');
  expect((await business.addGuest()).position).toBe(2);

  const setHours = (hours) =>
    business.api.send('updateLocation', { id: business.locationId, input: { hours } });
  expect(problemsOf(await setHours([{ day: 7, opens: '25:00', closes: '9:60' }]))).toEqual({
    'hours[0].day': 'wholeNumberRange',
    'hours[0].opens': 'notClockTime',
    'hours[0].closes': 'notClockTime',
  });
  await setHours(null);
  expect(await outcomeOf(selfJoin(server, business))).toBe('joined');
});

test('no preset turns guests away, and what the owner chose comes first', async () => {
  const { api } = await newOwner(server);
  for (const preset of PRESET_KINDS) {
    const input = { ...LOCATION, preset, defaultServiceMin: 7 };
    expect(await api.call('createLocation', { input })).toMatchObject({
      waiverText: '',
      geofenceM: 0,
      hours: null,
      defaultServiceMin: 7,
      onePlacePerPhone: preset === 'event',
      joinsPerAddress: preset === 'event' ? 20_000 : 300,
    });
  }
});

test("a preset's fields are asked and its wording is texted", async () => {
  const { location, addGuest, act, readEntry } = await newBusiness(server, {
    preset: 'restaurant',
  });
  expect(location.fields.map(({ label }) => label)).toContain('Seating');
  const { id } = await addGuest();
  await act(id, 'notify');
  expect((await readEntry(id)).messages.at(-1).body).toContain('Hi Ana, your table is ready!');
});

test('copying takes how a location runs, and leaves its name, place, links and PIN', async () => {
  const settings = {
    waiverText: 'At my own risk.',
    waitingRoomMd: '**Welcome**',
    hours: [{ day: 1, opens: '09:00', closes: '17:00' }],
    cap: 12,
    defaultServiceMin: 9,
  };
  const fence = { lat: 38.9, lng: -77, geofenceM: 200 };
  const { api, location: source } = await newBusiness(server, {
    preset: 'veterinary',
    ...settings,
    ...fence,
  });
  await server.context.db.rows("UPDATE locations SET kiosk_pin = 'pin-hash' WHERE id = $1", [
    source.id,
  ]);
  const target = await api.call('createLocation', {
    input: {
      name: 'Leeds',
      tz: 'Europe/London',
      country: 'GB',
      fields: [{ label: "Pet's name", type: 'text' }],
    },
  });
  const copy = () =>
    api.call('copySettings', { id: target.id, input: { fromLocationId: source.id } });

  const copied = await copy();
  expect(copied).toEqual({
    ...target,
    ...settings,
    templates: source.templates,
    fields: source.fields.map((field, at) => ({
      ...field,
      id: target.fields[at]?.id ?? expect.any(String),
    })),
  });
  const place = { lat: 53.8, lng: -1.5 };
  await api.call('updateLocation', { id: target.id, input: place });
  expect(await copy()).toEqual({ ...copied, ...place, geofenceM: 200 });

  const { locations } = await api.call('listLocations');
  expect(locations.map(({ hasKioskPin }) => hasKioskPin)).toEqual([true, false]);
  expect(JSON.stringify(locations)).not.toContain('pin-hash');
});

test('settings are copied only from a location that the member can reach', async () => {
  const business = await newBusiness(server);
  const other = await business.api.call('createLocation', { input: LOCATION });
  const { api } = await addMember(server, business, 'manager');
  const statusFrom = async (fromLocationId) =>
    (await api.send('copySettings', { id: business.locationId, input: { fromLocationId } })).status;
  expect(await statusFrom(other.id)).toBe(403);
  expect(await statusFrom((await newBusiness(server)).locationId)).toBe(404);
  expect(await statusFrom('next door')).toBe(400);
});
