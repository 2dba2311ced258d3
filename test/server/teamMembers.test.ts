import { expect, test } from 'vitest';
import { addMember, connectStaff, invite, LOCATION, newBusiness, uniqueEmail } from '../support';
import { serverForFile } from '../support/serverForFile';

const server = serverForFile();

test('a new role, new locations and a removal each apply at once', async () => {
  const business = await newBusiness(server);
  const patio = await business.api.call('createLocation', { input: LOCATION });
  const { id, api, token } = await addMember(server, business, 'host');
  const device = await connectStaff(server, { token, locationId: business.locationId });
  const rename = () =>
    api.send('updateLocation', { id: business.locationId, input: { name: 'Bar' } });
  expect((await rename()).status).toBe(403);

  await business.api.call('updateMember', { id, input: { role: 'manager' } });
  await expect.poll(() => device.payloads('location.updated')).not.toEqual([]);
  expect((await rename()).status).toBe(200);

  await business.api.call('updateMember', { id, input: { locationIds: [patio.id] } });
  expect((await rename()).status).toBe(403);
  await expect.poll(() => device.socket.connected).toBe(false);

  const onPatio = await connectStaff(server, { token, locationId: patio.id });
  await business.api.call('removeMember', { id });
  expect((await api.send('getProfile')).status).toBe(401);
  await expect.poll(() => onPatio.socket.connected).toBe(false);
});

test('the last owner cannot leave or step down, even with another invited', async () => {
  const business = await newBusiness(server);
  const { api } = business;
  await invite(business, { role: 'owner' });
  const { id } = (await api.call('getProfile')).member;
  expect((await api.send('removeMember', { id })).body.error.code).toBe('lastOwner');
  expect((await api.send('updateMember', { id, input: { role: 'host' } })).body.error.code).toBe(
    'lastOwner',
  );
});

test.each([
  ['removeMember', 0],
  ['removeMember', 1],
  ['updateMember', 0],
  ['updateMember', 1],
] as const)(
  'an owner remains when all call %s at once, on the owner %i along',
  async (route, step) => {
    const business = await newBusiness(server);
    const { id, accountId } = (await business.api.call('getProfile')).member;
    const owners = [{ id, api: business.api }, await addMember(server, business, 'owner')];
    const input = { role: 'host', locationIds: [business.locationId] };
    await Promise.all(
      owners.map(({ api }, at) => api.send(route, { id: owners[(at + step) % 2]?.id, input })),
    );
    expect(await server.context.db.Member.count({ where: { accountId, role: 'owner' } })).toBe(1);
  },
);

test("another account's members answer like ones that do not exist", async () => {
  const [business, other] = await Promise.all([newBusiness(server), newBusiness(server)]);
  for (const id of [(await invite(other)).id, 'not-an-id']) {
    for (const route of [
      'updateMember',
      'removeMember',
      'resendInvite',
      'createInviteLink',
    ] as const) {
      expect((await business.api.send(route, { id, input: { role: 'owner' } })).status).toBe(404);
    }
  }
  expect((await business.api.call('listTeam')).members).toHaveLength(1);
});

test('inviting and removing can be repeated with their key', async () => {
  const { api } = await newBusiness(server);
  const inviting = { input: { email: uniqueEmail(), role: 'owner' }, idempotencyKey: 'invite' };
  const { id } = await api.call('inviteMember', inviting);
  expect((await api.call('inviteMember', inviting)).id).toBe(id);
  await api.call('removeMember', { id, idempotencyKey: 'remove' });
  expect((await api.send('removeMember', { id, idempotencyKey: 'remove' })).status).toBe(204);
});
