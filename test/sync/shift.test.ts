import { expect, onTestFinished, test } from 'vitest';
import { doneSearchQuery } from '@/features/sync/engine/queries';
import { NO_ANSWER } from '@/services/api/ApiError';
import { createSocketRealtime } from '@/services/realtime/socketRealtime';
import { newBusiness } from '../support';
import { serverForFile } from '../support/serverForFile';
import { namesOf, openApp } from './device';

const server = serverForFile();

/** An app on a line of these guests. It hears no events, so it must manage on answers alone. */
async function lineOf(...names: string[]) {
  const business = await newBusiness(server);
  for (const name of names) await business.addGuest({ name, noPhone: true });
  const app = await openApp(server, business);
  app.network.carryEvent = () => {};
  const stored = async () => namesOf((await business.readLine()).entries);
  return { business, app, stored };
}

test('moves into one gap stay in order when the line is renumbered', async () => {
  const { app, stored } = await lineOf('Ana', 'Ben', 'Cy', 'Di');
  for (let drags = 0; drags < 30; drags++) {
    await app.actions.move(app.line().ranked.at(-1)!, app.guest('Ana').id);
    const shown = app.waiting();
    await expect.poll(app.pending, { interval: 5 }).toEqual([]);
    expect(app.waiting()).toEqual(shown);
  }
  expect(await stored()).toEqual(['Ana', 'Ben', 'Cy', 'Di']);
});

test('a move behind a guest who has gone is refused by name, and the next one goes', async () => {
  const { business, app, stored } = await lineOf('Ana', 'Ben', 'Cy');
  app.network.setUp(false);
  await app.actions.move(app.guest('Ana'), app.guest('Ben').id);
  await app.actions.move(app.guest('Cy'), null);
  expect(app.waiting()).toEqual(['Cy', 'Ben', 'Ana']);
  await business.act(app.guest('Ben').id, 'serve');

  app.network.setUp(true);
  await app.sent();
  expect(app.notices).toEqual(['Ana: anchorGone']);
  expect(await stored()).toEqual(['Cy', 'Ana']);
});

test('online, a bulk action is one call after the earlier edits, and shows when it resolves', async () => {
  const { business, app } = await lineOf('Ana', 'Ben');
  const { id } = await business.act(app.guest('Ben').id, 'cancel');
  await app.add('Cy');
  expect(await app.actions.bulk(app.line().ranked, 'serve')).toEqual({
    done: 2,
    skipped: 1,
    skips: [{ entryId: id, code: 'alreadyCancelled' }],
  });
  expect(app.waiting()).toEqual([]);
  expect([app.calls('actInBulk').length, app.calls('actOnEntry').length]).toEqual([1, 0]);
});

test.each(['online', 'offline'])(
  '%s, Undo gives each guest back their own status',
  async (mode) => {
    const business = await newBusiness(server);
    for (const steps of [[], ['notify'], ['notify', 'confirm'], ['start']]) {
      const { id } = await business.addGuest({ noPhone: true });
      for (const step of steps) await business.act(id, step);
    }
    const app = await openApp(server, business);
    const before = [...app.line().byId.values()];
    const statuses = before.map(({ id, status }) => ({ id, status }));
    app.network.setUp(mode === 'online');

    await app.actions.bulk(before, 'serve');
    expect(await app.actions.undoAll(before, 'served')).toEqual({ done: 4, skipped: 0, skips: [] });
    for (const entry of before) {
      await app.actions.act(entry, 'cancel');
      await app.actions.undo(entry, 'cancelled');
    }
    expect(before.map(({ id }) => app.line().byId.get(id))).toMatchObject(statuses);

    app.network.setUp(true);
    await app.sent();
    expect(app.notices).toEqual([]);
    expect(await Promise.all(before.map(({ id }) => business.readEntry(id)))).toMatchObject(
      statuses,
    );
  },
);

test('offline, a bulk action queues what is allowed, and neither texts nor ends the day', async () => {
  const { app, stored } = await lineOf('Ana', 'Ben', 'Cy');
  app.network.setUp(false);
  expect(await app.actions.bulk(app.line().ranked, 'notify')).toMatchObject({
    done: 0,
    skipped: 3,
  });
  await expect(app.actions.endDay()).rejects.toMatchObject({ problem: { code: 'unreachable' } });
  await app.act('Ana', 'serve');
  expect(await app.actions.bulk(['Ana', 'Ben'].map(app.guest), 'cancel')).toMatchObject({
    done: 1,
    skips: [{ code: 'alreadyServed' }],
  });
  expect(app.waiting()).toEqual(['Cy']);

  app.network.setUp(true);
  await app.sent();
  expect(await stored()).toEqual(['Cy']);
  await app.add('Di');
  expect(await app.actions.endDay()).toMatchObject({ done: 2 });
  expect(app.waiting()).toEqual([]);
});

test('a bulk action that meets the outage is queued', async () => {
  const { app, stored } = await lineOf('Ana', 'Ben');
  app.network.carryCall = async () => ({ status: NO_ANSWER });
  expect(await app.actions.bulk(app.line().ranked, 'serve')).toMatchObject({ done: 2 });
  app.network.mend();
  await app.sent();
  expect(await stored()).toEqual([]);
});

test('a refused add keeps what was typed through a restart, and its place when tried again', async () => {
  const { business, app: first, stored } = await lineOf();
  first.network.carryCall = async ({ route }, send) =>
    route === 'addEntry' ? { status: 422, body: { error: { code: 'lineAtLimit' } } } : send();
  const { id } = await first.add('Ana', { notes: 'By the window' });
  await first.add('Ben');
  await first.sent();
  first.close();
  await business.addGuest({ name: 'Cy' });

  const app = await openApp(server, business, { disk: first.disk });
  expect(app.refused()).toMatchObject([{ problem: { code: 'lineAtLimit' } }, {}]);
  await app.engine.refusals.retry(app.refused()[0]!);
  await app.sent();
  expect(await stored()).toEqual(['Ana', 'Cy']);
  expect((await business.readEntry(id)).notes).toBe('By the window');
  expect(app.refused()).toMatchObject([{ entry: { name: 'Ben' } }]);

  await app.engine.session.signOut();
  await expect.poll(() => [...app.disk.storage.values()].join()).not.toContain('Ben');
});

test('a search of the history reads on past pages with no match', async () => {
  const { business, app } = await lineOf('Ana', 'Ben');
  await app.actions.bulk(app.line().ranked, 'serve');
  const nextCursor = `2999-01-01T00:00:00.000Z_${business.locationId}`;
  const emptyPages = [{ status: 200, body: { entries: [], nextCursor } }];
  app.network.carryCall = async ({ input }, send) =>
    ('search' in Object(input) && emptyPages.pop()) || send();
  const { queryClient, services } = app.engine;
  const { pages } = await queryClient.fetchInfiniteQuery(
    doneSearchQuery(services.api, business.locationId, 'ben'),
  );
  expect(pages.map((page) => namesOf(page.entries))).toEqual([['Ben']]);
});

test('a socket that falls silent is dropped and opened again', async () => {
  const { token, locationId } = await newBusiness(server);
  const heard: string[] = [];
  const room = createSocketRealtime(server.url, 100).join(
    { token, locationId },
    { onConnect: () => heard.push('open'), onDrop: () => heard.push('drop'), onEvent: () => {} },
  );
  onTestFinished(room.leave);
  await expect.poll(() => heard.slice(0, 3)).toEqual(['open', 'drop', 'open']);
});
