import { expect, onTestFinished, test, vi } from 'vitest';
import { NO_ANSWER } from '@/services/api/ApiError';
import { newBusiness, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { namesOf, openApp } from './device';
import { gate } from './standIns';

const server = serverForFile();

test('offline edits show at once, survive a restart and replay once, in order', async () => {
  const business = await newBusiness(server);
  await business.addGuest({ name: 'Ana' });
  const first = await openApp(server, business);
  await waitUntil(() => [...first.disk.cache.values()].join().includes('"Ana"'));

  first.network.setUp(false);
  const ben = await first.add('Ben');
  await first.actions.edit(ben, { partySize: 5 });
  await first.act('Ben', 'cancel');
  await first.act('Ben', 'restore');
  await first.act('Ana', 'serve');
  const addedAt = first.pending()[0]!.madeAt;
  first.close();

  const app = await openApp(server, business, { disk: first.disk, offline: true });
  expect(app.session()).toMatchObject({ status: 'signedIn', isOnline: false });
  expect(app.line().ranked).toMatchObject([{ name: 'Ben', partySize: 5 }]);
  expect(namesOf(app.line().done)).toEqual(['Ana']);
  expect(app.line().pendingIds.size).toBe(2);

  app.network.setUp(true);
  await app.sent();
  const stored = await business.readEntry(ben.id);
  expect(stored).toMatchObject({ position: 1, partySize: 5, joinedAt: addedAt });
  expect(stored.history.map(({ action }) => action)).toEqual(['add', 'edit', 'cancel', 'restore']);
  expect(app.notices).toEqual([]);
  expect([...app.disk.storage.values()].join()).not.toContain('Ben');
});

test('an edit whose answers are lost counts once', async () => {
  const business = await newBusiness(server);
  const { id } = await business.addGuest();
  const app = await openApp(server, business);
  app.network.carryCall = (_request, send) => send().then(() => ({ status: NO_ANSWER }));
  await app.act('Ana', 'moreTime');
  await waitUntil(
    () => app.calls('actOnEntry').length > 1 && app.cached()!.rows[0]!.entry.extraTimeMin,
  );
  expect(app.guest('Ana').extraTimeMin).toBe(10);

  app.network.mend();
  await app.sent();
  expect((await business.readEntry(id)).extraTimeMin).toBe(10);
});

test('on a conflict the server wins, the guest is named and later edits still go', async () => {
  const business = await newBusiness(server);
  const { id } = await business.addGuest();
  const app = await openApp(server, business);
  app.network.carryEvent = () => {};
  app.network.setUp(false);
  await app.act('Ana', 'cancel');
  await app.add('Ben');
  await business.act(id, 'serve');

  app.network.setUp(true);
  await app.sent();
  expect(app.notices).toEqual([expect.stringMatching(/^Ana: /)]);
  await expect.poll(() => app.line().done).toMatchObject([{ name: 'Ana', status: 'served' }]);
  expect(namesOf((await business.readLine()).entries)).toEqual(['Ben']);
});

test('an edit that the server fails on is kept, and holds up no other guest', async () => {
  const business = await newBusiness(server);
  const { id } = await business.addGuest();
  const app = await openApp(server, business);
  app.network.carryCall = async (request, send) => (request.id === id ? { status: 500 } : send());
  await app.act('Ana', 'serve');
  await app.add('Ben');
  await expect.poll(app.pending).toMatchObject([{ entry: { name: 'Ana' } }]);

  app.network.mend();
  await app.sent();
  expect(namesOf((await business.readLine()).entries)).toEqual(['Ben']);
});

test.each([
  { status: 429, waiting: ['Ana', 'Ben'], notices: [] },
  { status: 422, waiting: ['Ben'], notices: ['Ana: lineAtLimit'] },
])(
  'after a $status on the first add, $waiting are in line',
  async ({ status, waiting, notices }) => {
    const business = await newBusiness(server);
    const app = await openApp(server, business);
    const refusals = [{ status, body: { error: { code: 'lineAtLimit' } } }];
    app.network.carryCall = async ({ route }, send) =>
      (route === 'addEntry' && refusals.pop()) || send();
    await app.add('Ana');
    await app.add('Ben');
    await app.sent();
    expect(namesOf((await business.readLine()).entries)).toEqual(waiting);
    expect(app.notices).toEqual(notices);
  },
);

test('input that the rules refuse goes back to its form and is not queued', async () => {
  const app = await openApp(server, await newBusiness(server));
  await expect(app.add('Ana', { appointmentAt: '2020-01-01T10:00' })).rejects.toMatchObject({
    problems: { appointmentAt: { code: 'bookingInPast' } },
  });
  expect(app.pending()).toEqual([]);
});

test("Notify shows at once and waits for its guest's add", async () => {
  const business = await newBusiness(server);
  const app = await openApp(server, business);
  const slow = gate();
  app.network.carryCall = (_request, send) => slow.opened.then(send);
  const { id } = await app.add('Ana');
  await app.act('Ana', 'notify');
  expect(app.guest('Ana').status).toBe('notified');
  expect([...app.disk.storage.values()].join()).not.toContain('"notify"');

  slow.open();
  await app.sent();
  expect((await business.readEntry(id)).status).toBe('notified');
});

test('Notify is never kept for later', async () => {
  const business = await newBusiness(server);
  const app = await openApp(server, business);
  app.network.carryCall = async () => ({ status: NO_ANSWER });
  const added = app.add('Ana');
  expect(await app.act('Ana', 'notify')).toBe(true);
  await expect.poll(() => app.notices).toEqual(['Ana: unreachable']);
  expect(await app.act('Ana', 'notify')).toBe(false);

  app.network.mend();
  await app.sent();
  expect((await business.readEntry((await added).id)).status).toBe('waiting');
});

test('two devices that tap Notify again send one text', async () => {
  const business = await newBusiness(server);
  const { id } = await business.addGuest();
  await business.act(id, 'notify');
  const apps = [await openApp(server, business), await openApp(server, business)];
  await Promise.all(apps.map((app) => app.act('Ana', 'notifyAgain').then(app.sent)));
  const { messages } = await business.readEntry(id);
  expect(messages.filter(({ kind }) => kind === 'ready')).toHaveLength(2);
  expect(apps.flatMap((app) => app.notices)).toHaveLength(1);
});

test("tabs see and keep each other's edits, and one sends them", async () => {
  const business = await newBusiness(server);
  const left = await openApp(server, business);
  const right = await openApp(server, business, { disk: left.disk });
  [left, right].forEach((tab) => tab.network.setUp(false));
  await Promise.all([left.add('Ana'), right.add('Ben')]);
  await expect.poll(() => right.waiting().sort()).toEqual(['Ana', 'Ben']);
  left.close();

  const tabs = [right, await openApp(server, business, { disk: left.disk, offline: true })];
  expect(tabs[1]!.waiting().sort()).toEqual(['Ana', 'Ben']);
  tabs.forEach((tab) => tab.network.setUp(true));
  await Promise.all(tabs.map((tab) => tab.sent()));
  expect(tabs.flatMap((tab) => tab.calls('addEntry'))).toHaveLength(2);
  expect((await business.readLine()).entries).toHaveLength(2);
});

test('an edit that cannot be stored says so, and is still sent', async () => {
  const business = await newBusiness(server);
  const app = await openApp(server, business);
  // redux-persist logs the failure too.
  onTestFinished(vi.spyOn(console, 'error').mockReturnValue().mockRestore);
  app.engine.services.storage.setItem = async (key) => {
    if (key.includes('edits')) throw new Error('The quota is exceeded');
  };
  await app.add('Ana');
  await app.sent();
  expect(app.notices).toEqual(['not stored']);
  expect(namesOf((await business.readLine()).entries)).toEqual(['Ana']);
});
