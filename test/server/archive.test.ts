import { DAY_MS } from '@turnlark/rules/time';
import { expect, test } from 'vitest';
import { addMember, connectStaff, LOCATION, newBusiness, uniquePhone, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, postForm, textOf } from './guestSupport';

const server = serverForFile();

test('a location with anyone waiting, being served or booked is not archived', async () => {
  const { api, locationId: id, addGuest, act } = await newBusiness(server);
  const appointmentAt = new Date(server.clock.now() + 3 * DAY_MS).toISOString();
  const guests = [
    await addGuest(),
    await act((await addGuest()).id, 'start'),
    await addGuest({ appointmentAt }),
  ];
  expect((await api.call('summarizeLocations')).locations).toMatchObject([{ waiting: 1, live: 3 }]);
  for (const guest of guests) {
    expect((await api.send('archiveLocation', { id })).body.error.code).toBe('lineNotEmpty');
    await act(guest.id, 'cancel');
  }
  expect((await api.call('archiveLocation', { id })).archivedAt).not.toBeNull();
});

test('an archived location is closed to guests and staff until it is brought back', async () => {
  const business = await newBusiness(server);
  const { api, location, locationId: id } = business;
  await business.act((await business.addGuest()).id, 'serve');
  const host = await addMember(server, business, 'host');
  const kiosk = await addMember(server, business, 'host');
  const pin = { id, input: { pin: '0482' } };
  await api.call('setKioskPin', pin);
  await kiosk.api.call('startKiosk', pin);
  const other = await api.call('createLocation', { input: LOCATION });
  const here = await connectStaff(server, { token: host.token, locationId: id });
  const there = await connectStaff(server, { token: business.token, locationId: other.id });

  await api.call('archiveLocation', { id });
  await waitUntil(() => here.socket.disconnected && there.payloads('location.updated').length > 0);
  expect((await api.call('listLocations')).locations).toMatchObject([{ id: other.id }]);
  expect((await api.call('summarizeLocations')).locations).toMatchObject([
    { archived: true },
    { archived: false },
  ]);
  expect((await host.api.call('summarizeLocations')).locations).toEqual([]);

  const guest = { name: 'Ben', phone: uniquePhone(), partySize: '1' };
  expect(textOf(await openPage(location.joinUrl))).toContain('This location is closed');
  expect((await postForm(location.joinUrl, guest)).status).toBe(409);
  expect(textOf(await openPage(location.displayUrl))).toContain('Check-in is closed');
  expect((await kiosk.api.call('getKiosk', { id })).closed).toBe('lineClosed');
  expect((await kiosk.api.send('checkInAtKiosk', { id, input: guest })).status).toBe(409);
  await kiosk.api.call('leaveKiosk', pin);
  for (const { body } of [
    await api.send('addEntry', { id, input: guest }),
    await api.send('setCheckInState', { id, input: { checkInState: 'open' } }),
  ])
    expect(body.error.code).toBe('locationArchived');
  await expect(connectStaff(server, business)).rejects.toThrow('locationArchived');

  await api.call('unarchiveLocation', { id });
  expect((await business.readLine('done')).entries).toMatchObject([{ name: 'Ana' }]);
  expect((await host.api.call('listLocations')).locations).toMatchObject([{ id }]);
  expect((await postForm(location.joinUrl, guest)).status).toBe(303);
});

test('an archived location is still purged', async () => {
  const { api, locationId: id, addGuest, act } = await newBusiness(server, { retentionDays: 30 });
  const served = await act((await addGuest()).id, 'serve');
  await api.call('archiveLocation', { id });
  server.clock.advanceMinutes(31 * 24 * 60);
  expect(await api.call('purge', { id })).toEqual({ count: 1 });
  await waitUntil(async () => (await server.context.db.Entry.findByPk(served.id))?.anonymized);
});

test('retention is not copied with the other settings', async () => {
  const { api, locationId: fromLocationId } = await newBusiness(server, { retentionDays: 1 });
  const { id } = await api.call('createLocation', { input: LOCATION });
  const copy = await api.call('copySettings', { id, input: { fromLocationId } });
  expect(copy.retentionDays).toBeNull();
});
