import { beforeAll, expect, test } from 'vitest';
import { createLoggingNotifier } from '../../dev/standIns/notifier';
import {
  addMember,
  connectStaff,
  LOCATION,
  newBusiness,
  startTestServer,
  type TestServer,
} from '../support';
import { selfJoin } from './checkInSupport';
import { callBack } from './texting';

const logged: string[] = [];
let server: TestServer;
let other: TestServer;
beforeAll(async () => {
  const parts = { notifier: createLoggingNotifier((line) => logged.push(line)) };
  server = await startTestServer({ parts });
  other = await startTestServer({ parts, beside: server });
  return () => other.close().then(server.close);
});

const titlesFor = ({ id }: { id: string }) =>
  logged.filter((line) => line.includes(id)).map((line) => line.split(': ')[1]);
const alertsOn = (device: Awaited<ReturnType<typeof connectStaff>>) =>
  expect.poll(() => device.payloads('alert.raised'));

test('a self-join and a reply alert those who reach the location, once, on any server', async () => {
  const business = await newBusiness(server);
  const annex = await business.api.call('createLocation', {
    input: { ...LOCATION, name: 'Annex' },
  });
  const host = await addMember(server, business, 'host');
  const outsider = await addMember(server, business, 'host', [annex.id]);
  const stranger = await addMember(server, await newBusiness(server), 'owner');
  const tablet = await connectStaff(other, { ...business, token: host.token });
  const ownerAtAnnex = await connectStaff(server, { ...business, locationId: annex.id });
  const outside = await connectStaff(server, { token: outsider.token, locationId: annex.id });

  const tom = await business.addGuest({ name: 'Tom' });
  await selfJoin(server, business, { name: 'Zoë 李', partySize: 4 });
  const joined = { title: 'A guest joined Main Street', body: 'Zoë 李 · party of 4' };
  await alertsOn(tablet).toEqual([joined]);

  const reply = { id: 'reply-1', from: tom.phone, body: 'One <b>more</b>? {{place}} $t(unnamed)' };
  await callBack(other, '/inbound', reply);
  await callBack(server, '/inbound', reply);
  const wrote = { title: 'A guest wrote to Main Street', body: `Tom: ${reply.body}` };
  await alertsOn(tablet).toEqual([joined, wrote]);
  await alertsOn(ownerAtAnnex).toEqual([joined, wrote]);

  expect(titlesFor(host)).toEqual([joined.title, wrote.title]);
  expect([...titlesFor(outsider), ...titlesFor(stranger)]).toEqual([]);
  expect(outside.payloads('alert.raised')).toEqual([]);
  expect(logged.join()).not.toMatch(/Zoë|Tom|more/);
});

test('a rush is told as one alert, which names nobody who was erased meanwhile', async () => {
  const business = await newBusiness(server);
  const device = await connectStaff(server, business);
  await selfJoin(server, business);
  await alertsOn(device).toHaveLength(1);

  const { entries } = await selfJoin(server, business, { name: 'Zelda' });
  await Promise.all(Array.from({ length: 37 }, () => selfJoin(server, business, { name: 'Ben' })));
  await business.act(entries[0]!.id, 'anonymize');
  server.clock.advanceMinutes(1);
  await alertsOn(device).toEqual([
    expect.anything(),
    { title: '38 guests joined Main Street', body: 'Guest, Ben and 36 more' },
  ]);
});

test('a device that became a kiosk hears no alert, while the member’s other one does', async () => {
  const business = await newBusiness(server);
  const { api, locationId: id, email, password } = business;
  const { token } = await server.api.call('signIn', { input: { email, password } });
  const kiosk = await connectStaff(server, business);
  const phone = await connectStaff(server, { ...business, token });
  await api.call('setKioskPin', { id, input: { pin: '4821' } });
  await api.call('startKiosk', { id, input: {} });
  await expect.poll(() => kiosk.socket.connected).toBe(false);

  await api.call('checkInAtKiosk', { id, input: { name: 'Ana', phone: '2025550142' } });
  await alertsOn(phone).toMatchObject([{ body: 'Ana · party of 1' }]);
  expect(kiosk.payloads('alert.raised')).toEqual([]);
});
