import { plusDays } from '@turnlark/rules/time';
import { expect, onTestFinished, test } from 'vitest';
import { loadIntoMemory } from '../../dev/demo/loadIntoMemory';
import { DINING_ROOM } from '../../dev/demo/locations';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../../dev/demo/logins';
import { clientOf, openBusiness, startFake } from '../contract/backends';
import { plainAnalytics, randomVisits } from '../server/analyticsSupport';
import { Emitter } from '../support/Emitter';
import { openApp } from '../sync/device';

function newFake() {
  const fake = startFake();
  onTestFinished(fake.close);
  return fake;
}

test('the demo has its logins, its line and a history', async () => {
  const fake = newFake();
  loadIntoMemory(fake.store, 'America/Denver');
  const login = { email: DEMO_LOGINS[0]!.email, password: DEMO_PASSWORD };
  const { call } = clientOf(fake, (await clientOf(fake).call('signIn', '', login)).token);
  expect((await call('listTeam')).members).toHaveLength(3);
  const { entries, upcoming, now } = await call('listEntries', DINING_ROOM.id);
  expect([entries.length, upcoming.length]).toEqual([7, 5]);
  expect(entries[1]).toMatchObject({ status: 'notified', lastMessageStatus: 'delivered' });
  const month = await call('getAllAnalytics', '', {
    from: plusDays(now, -30),
    to: plusDays(now, -1),
  });
  expect(Math.min(month.texts.replied, month.previous.served)).toBeGreaterThan(500);
});

test('its figures agree with the plain calculation across a change of the clocks', async () => {
  const fake = newFake();
  const { call, location, id } = await openBusiness(fake);
  const { entries, messages } = fake.store.place(id);
  const visits = randomVisits(1, '2026-03-08', location.tz);
  for (const visit of visits) {
    const [joinedAt, startedAt, servedAt, cancelledAt] = [
      visit.joined,
      visit.started,
      visit.served,
      visit.cancelled,
    ].map((time) => time?.toISOString() ?? null);
    entries.set(visit.id, {
      ...visit,
      joinedAt,
      startedAt,
      servedAt,
      cancelledAt,
      quotedMin: visit.quote,
    });
    for (const { outcome, at } of visit.texts)
      messages.set(String(messages.size), {
        entryId: visit.id,
        status: outcome,
        createdAt: at.toISOString(),
      });
  }
  expect(await call('getAnalytics', id, { from: '2026-03-07', to: '2026-03-09' })).toEqual(
    plainAnalytics(visits, '2026-03-08'),
  );
});

test('on the emitter, the app applies events and refetches what it missed while dropped', async () => {
  const fake = newFake();
  const emitter = new Emitter();
  const business = await openBusiness(fake);
  const app = await openApp({ transport: fake.transport, realtime: emitter }, business);
  fake.store.onEvent = (locationId, event) => emitter.emit(locationId, event);
  app.network.requests = [];
  await business.add('Ana', { noPhone: true });
  await expect.poll(app.waiting).toEqual(['Ana']);
  expect(app.calls('listEntries')).toEqual([]);

  fake.store.onEvent = undefined;
  emitter.dropEveryone();
  await expect.poll(() => app.engine.queryClient.isFetching()).toBe(0);
  await business.add('Ben', { noPhone: true });
  expect(app.waiting()).toEqual(['Ana']);
  emitter.reconnectEveryone();
  await expect.poll(app.waiting).toEqual(['Ana', 'Ben']);
});
