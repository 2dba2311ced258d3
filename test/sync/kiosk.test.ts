import { LIMITS } from '@turnlark/rules/limits';
import { expect, test } from 'vitest';
import { NO_ANSWER } from '@/services/api/ApiError';
import { addMember, newBusiness, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { namesOf, openApp } from './device';

const pin = '04829173';

const server = serverForFile();

async function setUp() {
  const business = await newBusiness(server);
  const id = business.locationId;
  await business.api.call('setKioskPin', { id, input: { pin } });
  const host = { ...(await addMember(server, business, 'host')), location: business.location };
  const app = await openApp(server, host);
  const names = async () => namesOf((await business.readLine()).entries);
  return { business, id, host, app, kiosk: app.engine.session.kiosk, names };
}

test('entering sends pending edits, then leaves no guest in any tab or on the disk', async () => {
  const { id, host, app, kiosk, names } = await setUp();
  const tab = await openApp(server, host, { disk: app.disk });
  const saved = () => [...app.disk.cache.values(), ...app.disk.storage.values()].join();
  await app.add('Zenobia');
  await waitUntil(() => [...app.disk.cache.values()].join().includes('Zenobia'));
  await app.add('Quentin');

  await kiosk.start(id, pin);
  expect(await names()).toEqual(['Zenobia', 'Quentin']);
  await expect.poll(() => tab.session().status).toBe('kiosk');
  expect([app.cached(), tab.cached()]).toEqual([undefined, undefined]);
  await waitUntil(() => saved().includes('Main Street'));
  expect(saved()).not.toMatch(/Zenobia|Quentin/);
  expect([...app.disk.secrets.values()].join()).not.toContain(pin);
});

test('after an offline exit the server is unlocked before any edit is replayed', async () => {
  const { id, app, kiosk, names } = await setUp();
  await kiosk.start(id, pin);
  app.network.setUp(false);
  await expect(kiosk.leave('1111')).rejects.toMatchObject({
    problems: { pin: { code: 'pinWrong' } },
  });
  await kiosk.leave(pin);
  await app.add('Ana');

  app.network.requests = [];
  app.network.setUp(true);
  await expect.poll(names).toEqual(['Ana']);
  expect(app.network.requests[0]!.route).toBe('leaveKiosk');
  expect([...app.disk.secrets.values()].join()).not.toContain(pin);
});

test('an offline exit with a replaced PIN locks again, and its edits wait', async () => {
  const { business, id, app, kiosk, names } = await setUp();
  await kiosk.start(id, pin);
  app.network.setUp(false);
  await business.api.call('setKioskPin', { id, input: { pin: '2222' } });
  await kiosk.leave(pin);
  await app.add('Ana');

  app.network.setUp(true);
  await expect.poll(() => app.session().status).toBe('kiosk');
  expect(await names()).toEqual([]);
  await kiosk.leave('2222');
  await expect.poll(names).toEqual(['Ana']);
});

test('a restart neither unlocks nor forgives offline guesses', async () => {
  const { id, host, app, kiosk } = await setUp();
  await kiosk.start(id, pin);
  app.network.setUp(false);
  for (let guess = 0; guess < LIMITS.failedGuesses; guess++)
    await expect(kiosk.leave('1111')).rejects.toMatchObject({ status: 400 });
  app.close();

  const again = await openApp(server, host, { disk: app.disk, offline: true });
  await expect(again.engine.session.kiosk.leave(pin)).rejects.toThrow('tooManyPins');
  expect(again.session().status).toBe('kiosk');
});

test('a start that never arrived locks the server at the next call', async () => {
  const { id, host, app, kiosk } = await setUp();
  app.network.carryCall = async () => ({ status: NO_ANSWER });
  await kiosk.start(id, pin);
  expect(app.session().status).toBe('kiosk');

  app.network.mend();
  await app.engine.services.api.call('getKiosk', { id });
  expect((await host.api.send('listEntries', { id })).status).toBe(403);
});
