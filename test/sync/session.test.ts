import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { profileQuery } from '@/features/session/accountQueries';
import { addMember, newBusiness, waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { namesOf, openApp } from './device';

const server = serverForFile();

test('a 401 keeps the queue for the same member and never replays it for another', async () => {
  const business = await newBusiness(server);
  const host = await addMember(server, business, 'host');
  const app = await openApp(server, business);
  app.network.setUp(false);
  await app.add('Ana');
  await business.api.call('signOut');
  app.network.setUp(true);
  await expect.poll(() => app.session().status).toBe('signedOut');

  await app.engine.session.begin(host.token);
  await app.add('Ben');
  await app.sent();
  expect(
    namesOf((await host.api.call('listEntries', { id: business.locationId })).entries),
  ).toEqual(['Ben']);
  app.close();

  const { email, password } = business;
  const { token } = await server.api.call('signIn', { input: { email, password } });
  const again = await openApp(server, { ...business, token }, { disk: app.disk });
  await again.sent();
  await expect.poll(again.waiting).toEqual(['Ana', 'Ben']);
});

test('signing out revokes the token and leaves no guest on the device, in any tab', async () => {
  const business = await newBusiness(server);
  await business.addGuest();
  const app = await openApp(server, business);
  const tab = await openApp(server, business, { disk: app.disk });
  const saved = () => [...app.disk.cache.values()].join();
  await waitUntil(() => saved().includes('"Ana"'));

  await app.engine.session.signOut();
  await expect.poll(() => tab.session().status).toBe('signedOut');
  expect([app.cached(), tab.cached()]).toEqual([undefined, undefined]);
  expect(saved()).not.toContain('"Ana"');
  expect(app.disk.secrets.size).toBe(0);
  expect((await business.api.send('getProfile')).status).toBe(401);
});

test('a wrong password on a public route signs nobody out', async () => {
  const business = await newBusiness(server);
  const app = await openApp(server, business);
  const input = { email: business.email, password: 'not the password' };
  await expect(app.engine.services.api.call('signIn', { input })).rejects.toMatchObject({
    status: 401,
  });
  expect(app.session().status).toBe('signedIn');
});

test("a 403 reads the member's role again", async () => {
  const business = await newBusiness(server);
  const { token } = await addMember(server, business, 'host');
  const app = await openApp(server, { ...business, token });
  const { queryClient, services } = app.engine;
  const profile = new QueryObserver(
    queryClient,
    profileQuery(services.api, app.session().memberId),
  );
  onTestFinished(profile.subscribe(() => {}));
  await profile.refetch();
  app.network.requests = [];

  const rename = { id: business.locationId, input: { name: 'Mine' } };
  await expect(services.api.call('updateLocation', rename)).rejects.toMatchObject({
    status: 403,
    problem: { code: 'forbidden' },
  });
  expect(app.calls('getProfile')).toHaveLength(1);
});
