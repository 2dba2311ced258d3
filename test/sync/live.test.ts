import { plusMinutes } from '@turnlark/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { newBusiness, startTestServer } from '../support';
import { serverForFile } from '../support/serverForFile';
import { namesOf, openApp } from './device';
import { gate } from './standIns';

const server = serverForFile();

test('events update another device with no refetch, and leave other entries untouched', async () => {
  const business = await newBusiness(server);
  const ana = await business.addGuest({ name: 'Ana', noPhone: true });
  await business.addGuest({ name: 'Ben', noPhone: true });
  const app = await openApp(server, business);
  app.network.carryEvent = ({ name }, deliver) => name !== 'heartbeat' && deliver();
  const ben = app.guest('Ben');
  app.network.requests = [];

  await business.act(ana.id, 'serve');
  await expect.poll(() => namesOf(app.line().done)).toEqual(['Ana']);
  expect(app.network.requests).toEqual([]);
  expect(app.line().ranked[0]).toBe(ben);
  await app.engine.queryClient.refetchQueries();
  expect(app.line().ranked[0]).toBe(ben);
  expect(namesOf(app.line().done)).toEqual(['Ana']);
});

test.each(['the next event', 'a heartbeat', 'waking'])(
  'lost events are made up for after %s',
  async (cue) => {
    const business = await newBusiness(server);
    const { id } = await business.addGuest({ noPhone: true });
    const app = await openApp(server, business);
    const lost = gate();
    app.network.carryEvent = ({ name }) => name === 'entry.updated' && lost.open();
    await business.act(id, 'serve');
    await lost.opened;
    expect(app.waiting()).toEqual(['Ana']);

    app.network.carryEvent = ({ name }, deliver) =>
      (name !== 'heartbeat' || cue === 'a heartbeat') && deliver();
    if (cue === 'the next event') await business.addGuest({ name: 'Ben' });
    if (cue === 'waking') app.network.wake();
    await expect.poll(() => namesOf(app.line().done)).toEqual(['Ana']);
    expect(app.waiting()).not.toContain('Ana');
  },
);

test('a snapshot that arrives late undoes neither events nor answers', async () => {
  const business = await newBusiness(server);
  await business.addGuest();
  const app = await openApp(server, business);
  const [read, arrival] = [gate(), gate()];
  app.network.carryCall = async ({ route }, send) => {
    const response = await send();
    read.open();
    if (route === 'listEntries') await arrival.opened;
    return response;
  };
  const refetched = app.engine.queryClient.refetchQueries({ queryKey: ['line'] });
  await read.opened;

  await business.addGuest({ name: 'Ben' });
  await expect.poll(app.waiting).toEqual(['Ana', 'Ben']);
  app.network.carryEvent = () => {};
  await app.act('Ana', 'serve');
  await app.add('Cy');
  const seen = new Set<string>();
  app.engine.store.subscribe(() => seen.add(app.waiting().join()));
  app.engine.queryClient.getQueryCache().subscribe(() => seen.add(app.waiting().join()));
  await app.sent();
  arrival.open();
  await refetched;
  expect([...seen]).toEqual(['Ben,Cy']);
});

test('the app is offline while the server is down, and catches up when it is back', async () => {
  const business = await newBusiness(server);
  const before = await startTestServer({ beside: server });
  const app = await openApp(before, business);
  await before.close();
  await expect.poll(() => app.session().isOnline).toBe(false);
  await business.addGuest({ name: 'Ana' });
  await app.add('Ben');

  const after = await startTestServer({ beside: server, settings: { port: before.port } });
  onTestFinished(after.close);
  await app.sent();
  await expect.poll(app.waiting).toEqual(['Ana', 'Ben']);
  expect(app.session().isOnline).toBe(true);
});

test("edits and bookings go by the server's clock, not the device's", async () => {
  server.clock.advanceMinutes(-180);
  onTestFinished(server.clock.reset);
  const business = await newBusiness(server);
  const app = await openApp(server, business);
  app.network.setUp(false);
  const { joinedAt } = await app.add('Ana');
  expect(Math.abs(Date.parse(joinedAt!) - server.clock.now())).toBeLessThan(60_000);

  await app.add('Ben', { appointmentAt: plusMinutes(joinedAt!, 60) });
  expect(namesOf(app.line().upcoming)).toEqual(['Ben']);
  app.engine.clock.correct(plusMinutes(joinedAt!, 46));
  expect(app.waiting()).toEqual(['Ben', 'Ana']);
});
