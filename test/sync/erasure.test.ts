import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { detailQuery, doneQuery, doneSearchQuery } from '@/features/sync/engine/queries';
import { LOCATION, newBusiness, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { namesOf, openApp, type App } from './device';
import { gate } from './standIns';

const server = serverForFile();

const ZELDA = { name: 'Zelda', phone: '+12025550123', notes: 'window seat' };
const TRACES = /Zelda|2025550123|window seat/;

const onDisk = ({ disk }: App) => [...disk.cache.values(), ...disk.storage.values()].join();

function held(app: App) {
  const queries = app.engine.queryClient.getQueryCache().getAll();
  const inMemory = queries.map(({ queryKey, state }) => [queryKey, state.data]);
  return JSON.stringify([inMemory, app.engine.store.getState(), onDisk(app)]);
}

const expectNoTrace = (app: App) => expect.poll(() => held(app)).not.toMatch(TRACES);

/** A device that has Zelda's finished visit in its history, a search and a thread. */
async function afterZeldasVisit() {
  const business = await newBusiness(server);
  const { id } = await business.addGuest(ZELDA);
  await business.act(id, 'serve');
  const app = await openApp(server, business);
  const { queryClient, services } = app.engine;
  await queryClient.prefetchQuery(detailQuery(services.api, id));
  await queryClient.prefetchInfiniteQuery(
    doneSearchQuery(services.api, business.locationId, 'Zelda'),
  );
  await expect.poll(() => onDisk(app)).toMatch(TRACES);
  return { business, id, app };
}

test('open screens lose a guest by the event alone, when nothing can be read again', async () => {
  const business = await newBusiness(server);
  const { locationId } = business;
  const appointmentAt = new Date().toISOString();
  const day = new Date(appointmentAt).toLocaleDateString('sv', { timeZone: LOCATION.tz });
  const { id } = await business.addGuest({ ...ZELDA, appointmentAt });
  await business.api.call('draw', { id: locationId, input: { count: 1, seed: id } });
  const app = await openApp(server, business);
  const { queryClient } = app.engine;
  const { api } = app.engine.services;
  for (const query of [
    detailQuery(api, id),
    {
      queryKey: ['draws', locationId],
      queryFn: async () => (await api.call('listDraws', { id: locationId })).draws,
    },
    {
      queryKey: ['appointments', locationId, day],
      queryFn: () => api.call('listAppointments', { id: locationId, input: { day } }),
    },
  ]) {
    onTestFinished(new QueryObserver(queryClient, query).subscribe(() => {}));
    await expect
      .poll(() => JSON.stringify([queryClient.getQueryData(query.queryKey)]))
      .toMatch(TRACES);
  }

  app.network.cut();
  await business.act(id, 'anonymize');

  await expectNoTrace(app);
  expect(app.line().done).toMatchObject([{ name: 'Guest', status: 'cancelled' }]);
});

test('a read that was under way does not bring a guest back', async () => {
  const { business, id, app } = await afterZeldasVisit();
  const [read, released] = [gate(), gate()];
  app.network.carryCall = async (_request, send) => {
    const response = await send();
    read.open();
    return released.opened.then(() => response);
  };
  const { queryKey } = doneQuery(app.engine.services.api, business.locationId);
  const refetched = app.engine.queryClient.refetchQueries({ queryKey });
  await read.opened;

  await business.act(id, 'anonymize');
  await waitUntil(() => app.guest('Guest'));
  released.open();
  await refetched;

  await expectNoTrace(app);
});

test('a device that was offline forgets on reconnecting, with its queued edits', async () => {
  const { business, id, app: before } = await afterZeldasVisit();
  before.network.setUp(false);
  await before.actions.edit(before.guest('Zelda'), { notes: 'Zelda left a scarf' });
  await before.act('Zelda', 'restore');
  before.close();
  await business.act(id, 'anonymize');

  const app = await openApp(server, business, { disk: before.disk, offline: true });
  expect(app.pending()).toHaveLength(2);
  app.network.setUp(true);

  await expectNoTrace(app);
  expect(namesOf(app.line().done)).toEqual(['Guest']);
  expect(app.notices).toContain('Guest: anonymized');
});

test.each([true, false])('a refused edit goes with its guest (connected: %s)', async (isUp) => {
  const business = await newBusiness(server);
  const { id } = await business.addGuest(ZELDA);
  const app = await openApp(server, business);
  app.network.setUp(false);
  await app.act('Zelda', 'cancel');
  await business.act(id, 'serve');
  app.network.setUp(true);
  await waitUntil(() => app.refused().length === 1 && !app.engine.queryClient.isFetching());

  app.network.setUp(isUp);
  await business.act(id, 'anonymize');
  app.network.setUp(true);

  await expectNoTrace(app);
});

test('a connected device holds no guests of a location it has left', async () => {
  const { business, app: before } = await afterZeldasVisit();
  before.close();
  const location = await business.api.call('createLocation', {
    input: { ...LOCATION, name: 'Harbour' },
  });

  await expectNoTrace(await openApp(server, { ...business, location }, { disk: before.disk }));
});

test('a purge, which names nobody, clears a device too', async () => {
  const { business, app } = await afterZeldasVisit();
  const id = business.locationId;
  onTestFinished(server.clock.reset);
  server.clock.advanceMinutes(2 * 24 * 60);

  await business.api.call('updateLocation', { id, input: { retentionDays: 1 } });
  await business.api.call('purge', { id });

  await expectNoTrace(app);
  expect(namesOf(app.line().done)).toEqual(['Guest']);
});

test('Anonymize is never queued', async () => {
  const business = await newBusiness(server);
  const zelda = await business.addGuest(ZELDA);
  const app = await openApp(server, business);
  app.network.setUp(false);

  await expect(app.actions.bulk([zelda], 'anonymize')).rejects.toMatchObject({
    problem: { code: 'unreachable' },
  });
  expect(app.pending()).toEqual([]);
});
