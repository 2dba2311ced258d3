import { LIMITS } from '@turnlark/rules/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApi, newBusiness, PASSWORD, startTestServer } from '../support';
import { serverForFile } from '../support/serverForFile';
import { tablesHolding } from './privacySupport';

const server = serverForFile();

async function withKey() {
  const business = await newBusiness(server);
  const { api: owner, locationId: id } = business;
  const makeKey = (name: unknown, idempotencyKey?: string) =>
    owner.send('createApiKey', { id, input: { name }, idempotencyKey });
  const listKeys = async () => (await owner.call('listApiKeys', { id })).keys;
  const made = (await makeKey('Till')).body;
  return { business, owner, id, made, till: createApi(server.url, made.key), makeKey, listKeys };
}

test('a key is shown once, and is in no table or log', async () => {
  const { id, makeKey, listKeys } = await withKey();
  const { key, ...listed } = (await makeKey('  Box   office ', 'once')).body;
  expect(key).toMatch(/^tlk_[0-9a-f]{40}$/);
  expect(listed).toMatchObject({ name: 'Box office', ending: key.slice(-4), lastUsedAt: null });
  expect((await listKeys())[1]).toEqual(listed);

  await createApi(server.url, key).call('listEntries', { id });
  expect(await tablesHolding(server, [key.slice(4)])).toEqual([]);
  expect(server.logs.join()).not.toContain(key.slice(4));
});

test('making and revoking can be repeated, and a revoked key never comes back', async () => {
  const { owner, makeKey, listKeys } = await withKey();
  const [first, second] = await Promise.all([makeKey('CRM', 'lost'), makeKey('CRM', 'lost')]);
  expect(second).toMatchObject({ status: 201, body: first.body });
  expect(await listKeys()).toHaveLength(2);

  const revoke = async (idempotencyKey: string) =>
    (await owner.send('revokeApiKey', { id: first.body.id, idempotencyKey })).status;
  expect([await revoke('a'), await revoke('a'), await revoke('b')]).toEqual([204, 204, 404]);
  expect((await makeKey('CRM', 'lost')).status).toBe(404);
  expect(await listKeys()).toMatchObject([{ name: 'Till' }]);
});

test('a name must be given and be new, and a location has at most 20 keys', async () => {
  const { makeKey, listKeys } = await withKey();
  for (const name of [' ', null, 'a'.repeat(101), 'till '])
    expect((await makeKey(name)).body.error.fields).toHaveProperty('name');

  const answers = await Promise.all(Array.from({ length: 20 }, (_, n) => makeKey(`Till ${n}`)));
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([
    { status: 422, body: { error: { message: expect.stringContaining('20') } } },
  ]);
  expect(await listKeys()).toHaveLength(20);
});

test("a key's guests have the source api, and its name is in their history", async () => {
  const { business, id, till, makeKey } = await withKey();
  const call = { id, input: { name: 'Ana', noPhone: true }, idempotencyKey: 'order-1' };
  const added = await till.call('addEntry', call);
  expect((await till.call('addEntry', call)).id).toBe(added.id);

  const namedGuest = createApi(server.url, (await makeKey('guest')).body.key);
  expect((await namedGuest.call('addEntry', call)).id).not.toBe(added.id);
  await namedGuest.call('actOnEntry', { id: added.id, input: { action: 'cancel' } });
  expect(await business.readEntry(added.id)).toMatchObject({
    source: 'api',
    history: [{ actor: 'Till (API)' }, { actor: 'guest (API)' }],
  });
  expect((await business.addGuest()).source).toBe('staff');
});

test('its last use is noted at most once a minute', async () => {
  const { id, made, till, listKeys } = await withKey();
  async function callAndReadStamp() {
    await till.call('listEntries', { id });
    return Date.parse((await listKeys())[0]!.lastUsedAt!);
  }
  const first = await callAndReadStamp();
  expect(await callAndReadStamp()).toBe(first);
  await server.context.db.rows(
    `UPDATE api_keys SET last_used_at = last_used_at - interval '61 seconds' WHERE id = $1`,
    [made.id],
  );
  expect(await callAndReadStamp()).toBeGreaterThan(first);
});

test('each key has a call limit of its own, and revoking holds at once on every server', async () => {
  const limit = vi.spyOn(LIMITS as { callsPerMinute: number }, 'callsPerMinute', 'get');
  limit.mockReturnValue(2);
  const other = await startTestServer({ beside: server }).finally(() => limit.mockRestore());
  onTestFinished(other.close);
  const { business, owner, id, made, makeKey } = await withKey();
  const read = (token: string) => createApi(other.url, token).send('listEntries', { id });

  expect([await read(made.key), await read(made.key)]).toMatchObject([
    { status: 200 },
    { status: 200 },
  ]);
  const refused = await read(made.key);
  expect(refused).toMatchObject({ status: 429, body: { error: { code: 'tooManyCalls' } } });
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
  expect((await read(business.token)).status).toBe(200);

  const crm = (await makeKey('CRM')).body;
  expect((await read(crm.key)).status).toBe(200);
  await owner.call('revokeApiKey', { id: crm.id });
  expect(await read(crm.key)).toMatchObject({
    status: 401,
    body: { error: { code: 'apiKeyWrong' } },
  });
});

test("a key cannot tell another account's ids from ones that do not exist", async () => {
  const { id, till } = await withKey();
  const stranger = await newBusiness(server);
  const guest = await stranger.addGuest();
  expect((await till.send('listEntries', { id: stranger.locationId })).status).toBe(404);
  expect((await till.send('getEntry', { id: guest.id })).body).toEqual(
    (await till.send('getEntry', { id: 'none' })).body,
  );
  const input = { action: 'cancel', entryIds: [guest.id] };
  expect(await till.call('actInBulk', { id, input })).toMatchObject({ done: 0, skipped: 1 });
  expect((await stranger.readEntry(guest.id)).status).toBe('waiting');
});

test('a key rests while its location is archived, and goes with its account', async () => {
  const { owner, id, made, till } = await withKey();
  await owner.call('archiveLocation', { id });
  expect((await till.send('listEntries', { id })).body.error.code).toBe('locationArchived');
  await owner.call('unarchiveLocation', { id });
  expect((await till.send('listEntries', { id })).status).toBe(200);

  await owner.call('deleteAccount', {
    input: { confirmation: 'Juniper Kitchen', password: PASSWORD },
  });
  expect((await till.send('listEntries', { id })).status).toBe(401);
  expect(await tablesHolding(server, [made.id])).toEqual([]);
});
