import { io } from 'socket.io-client';
import { expect, test } from 'vitest';
import { createHttpTransport } from '@/services/api/httpTransport';
import { DISPLAY_NAMESPACE } from '../../server/guest/display/protocol';
import { openUserSession } from '../../server/src/auth/sessions';
import {
  addMember,
  connectStaff,
  createApi,
  newBusiness,
  PASSWORD as password,
  startTestServer,
  uniqueEmail,
  waitUntil,
  type TestServer,
} from '../support';
import { serverForFile } from '../support/serverForFile';
import { openPage, openRoom, tokenOf } from './guestSupport';

const CONFIRMED = { confirmation: ' juniper  kitchen ', password };

const server = serverForFile();

async function tablesWithRows({ context: { db } }: TestServer) {
  const tables = await db.rows<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const filled = await db.rows<{ name: string }>(
    tables.map(({ name }) => `SELECT '${name}' AS name FROM "${name}"`).join(' UNION '),
  );
  // Counters are kept under a keyed hash, and lapse by themselves.
  return filled
    .map(({ name }) => name)
    .filter((name) => name !== 'rate_limits')
    .sort();
}

test('a deleted account leaves no row, and its sockets and pages close', async ({
  onTestFinished,
}) => {
  const fresh = await startTestServer();
  onTestFinished(() => fresh.close());
  const atFirst = await tablesWithRows(fresh);

  const business = await newBusiness(fresh, { preset: 'restaurant' });
  const { api, location } = business;
  const guest = await business.addGuest();
  await api.call('actOnEntry', { id: guest.id, input: { action: 'notify' }, idempotencyKey: 'a' });
  await api.call('inviteMember', {
    input: { email: uniqueEmail(), role: 'owner' },
    idempotencyKey: 'b',
  });
  await api.call('removeMember', { id: (await addMember(fresh, business, 'host')).id });
  const host = await addMember(fresh, business, 'host');
  await fresh.api.call('requestSignInLink', { input: { email: host.email } });
  await waitUntil(async () =>
    (await business.readEntry(guest.id)).messages.every(({ status }) => status !== 'queued'),
  );

  const staff = await connectStaff(fresh, { token: host.token, locationId: location.id });
  const room = await openRoom(fresh, tokenOf(guest));
  const display = io(fresh.url + DISPLAY_NAMESPACE, {
    auth: { token: location.displayUrl.split('/').at(-1) },
    transports: ['websocket'],
    reconnection: false,
  });
  await waitUntil(() => display.connected);

  await api.call('deleteAccount', { input: CONFIRMED, idempotencyKey: 'c' });
  await waitUntil(() =>
    [staff.socket, room.socket, display].every((socket) => socket.disconnected),
  );
  for (const url of [location.joinUrl, location.displayUrl, guest.guestUrl])
    expect((await openPage(url)).status).toBe(404);
  expect((await host.api.send('getProfile')).status).toBe(401);

  // Its owner can start again, and that sign-up's retry receipt goes too.
  const { token } = await fresh.api.call('signUp', {
    input: { email: business.email, password, businessName: 'Juniper Kitchen' },
    idempotencyKey: 'd',
  });
  await createApi(fresh.url, token).call('deleteAccount', { input: CONFIRMED });
  expect(await tablesWithRows(fresh)).toEqual(atFirst);
});

test.each(['confirmation', 'password'])('a wrong %s deletes nothing', async (field) => {
  const { api } = await newBusiness(server);
  const { status, body } = await api.send('deleteAccount', {
    input: { ...CONFIRMED, [field]: 'Juniper' },
  });
  expect([status, Object.keys(body.error.fields ?? {})]).toEqual([400, [field]]);
  expect((await api.call('listLocations')).locations).toHaveLength(1);
});

test('someone who also works elsewhere can still sign in there', async () => {
  const [closing, staying] = [await newBusiness(server), await newBusiness(server)];
  const { email } = closing;
  const { inviteUrl } = await staying.api.call('inviteMember', { input: { email, role: 'owner' } });
  await server.api.call('acceptInvite', {
    input: { token: inviteUrl.split('/').at(-1), password },
  });

  await closing.api.call('deleteAccount', { input: CONFIRMED });
  const { token } = await server.api.call('signIn', { input: { email, password } });
  expect(await createApi(server.url, token).call('listLocations')).toEqual({
    locations: [staying.location],
  });
});

test('open devices hear that the business was renamed', async () => {
  const business = await newBusiness(server);
  const device = await connectStaff(server, business);
  await business.api.call('updateAccount', { input: { name: ' Juniper & Co ' } });
  await waitUntil(() => device.payloads('location.updated').length > 0);
  expect((await business.api.call('getProfile')).account.name).toBe('Juniper & Co');
});

test('two businesses deleted during a sign-in leave no user without a team', async () => {
  const { db } = server.context;
  const [first, second] = [await newBusiness(server), await newBusiness(server)];
  const { email } = await addMember(server, first, 'host');
  const { inviteUrl } = await second.api.call('inviteMember', { input: { email, role: 'owner' } });
  await server.api.call('acceptInvite', {
    input: { token: inviteUrl.split('/').at(-1), password },
  });

  const deletions = await db.sequelize.transaction(async (transaction) => {
    const user = await db.User.findOne({ where: { email }, lock: true, transaction });
    const sent = [first, second].map(({ api }) => api.send('deleteAccount', { input: CONFIRMED }));
    const waiting = `SELECT pid FROM pg_stat_activity
      WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await waitUntil(async () => (await db.rows(waiting)).length >= 2);
    await openUserSession(server.context, user!.id, transaction);
    return sent;
  });
  expect((await Promise.all(deletions)).map(({ status }) => status)).toEqual([204, 204]);
  expect(await db.User.count({ where: { email } })).toBe(0);
});

test('the app waits for a deletion that takes longer than any tap may', async () => {
  const { api, token, password } = await newBusiness(server);
  const input = { confirmation: (await api.call('getProfile')).account.name, password };
  const blocker = await server.context.pool.connect();
  await blocker.query('BEGIN; LOCK locations IN SHARE MODE');
  const deleting = createHttpTransport(server.url)({ route: 'deleteAccount', input, token });
  await blocker.query('SELECT pg_sleep(11); COMMIT').finally(() => blocker.release());
  expect((await deleting).status).toBe(204);
});
