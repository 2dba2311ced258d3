import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addMember,
  connectStaff,
  LOCATION,
  newBusiness,
  uniquePhone,
  waitUntil,
  type Business,
} from '../support';
import { serverForFile } from '../support/serverForFile';
import { newVet } from '../support/everyOption';
import { problemsOf } from './checkInSupport';
import { openPage, openRoom, tokenOf } from './guestSupport';
import { tablesHolding } from './privacySupport';
import { callBack, createScriptedGateway, settledThread, startOwnServer } from './texting';

const gateway = createScriptedGateway();
const server = serverForFile({ parts: { gateway } });

const inBulk = ({ api, locationId: id }: Business, action, entries) =>
  api.call('actInBulk', { id, input: { action, entryIds: entries.map((entry) => entry.id) } });

test('with two servers, no table and no log holds anything of an anonymized guest', async () => {
  const second = await startOwnServer({ beside: server, parts: { gateway } });
  const vet = await newVet(server);
  const device = await connectStaff(second, vet);
  await waitUntil(async () => {
    await vet.change({ name: 'Harbor Vets' });
    return device.payloads('location.updated').length;
  });

  const { db } = server.context;
  const guest = await vet.api.call('addEntry', {
    id: vet.locationId,
    idempotencyKey: 'add',
    input: {
      name: 'Zebedee Quillfeather',
      phone: '(202) 555-0177',
      // Long enough that the notice to the other server is parked in a table.
      notes: `Allergic to latex ${'語'.repeat(1_950)}`,
      fields: { [vet.ids.pet]: `Marzipan ${'猫'.repeat(480)}`, [vet.ids.species]: 'Cat' },
      signature: { typedName: 'Signed Zeb Q' },
    },
  });
  await vet.act(guest.id, 'notify');
  await callBack(second, '/inbound', { from: guest.phone, body: 'Parked at Elm Row', id: 'r1' });
  const thread = await settledThread(vet, guest);
  const room = await openRoom(second, tokenOf(guest));
  const { revision } = await vet.act(guest.id, 'moreTime');
  await waitUntil(() =>
    device.payloads('entry.updated').some((told) => told.revision === revision),
  );
  const receipts = await db.Receipt.findAll({ where: { scope: vet.locationId } });

  const secrets = [
    ...['Zebedee', 'Quillfeather', '2025550177', 'latex', 'Marzipan', 'Signed Zeb', 'Elm Row'],
    tokenOf(guest),
    ...thread.flatMap(({ providerId }) => providerId ?? []),
    ...receipts.map(({ fingerprint }) => fingerprint),
  ];
  expect(await tablesHolding(server, secrets)).toEqual([
    'entries',
    'guests',
    'messages',
    'receipts',
    'signatures',
    'socket_io_attachments',
  ]);

  await vet.act(guest.id, 'anonymize');
  expect(await tablesHolding(server, secrets)).toEqual([]);
  const logs = [...server.logs, ...second.logs].join();
  expect(secrets.filter((secret) => logs.includes(secret))).toEqual([]);

  const gone = { name: 'Guest', phone: null, status: 'cancelled', anonymized: true };
  const detail = await vet.readEntry(guest.id);
  expect(detail).toMatchObject({ ...gone, guestUrl: null, joinedAt: guest.joinedAt });
  expect(detail.messages).toEqual(thread.map((text) => ({ ...text, body: '', providerId: null })));
  expect(detail.history.slice(-2)).toMatchObject([
    { action: 'cancel' },
    { action: 'anonymize', actor: vet.email },
  ]);
  await expect.poll(() => device.payloads('entry.updated').at(-1)?.entries).toMatchObject([gone]);
  await expect.poll(() => room.socket.connected).toBe(false);
  expect((await openPage(guest.guestUrl)).status).toBe(404);
});

test('a queued text never goes, and one under way leaves no provider id', async () => {
  const business = await newBusiness(server);
  const release = gateway.hold();
  const guest = await business.addGuest();
  await waitUntil(() => gateway.sentTo(guest).length);
  await business.act(guest.id, 'notify');
  await business.act(guest.id, 'anonymize');
  release();
  expect(await settledThread(business, guest)).toMatchObject([
    { kind: 'join', status: 'sent', body: '', providerId: null },
    { kind: 'ready', status: 'skipped', body: '' },
  ]);
  await callBack(server, '/inbound', { from: guest.phone, body: 'Hello?' });
  expect(gateway.sentTo(guest)).toHaveLength(1);
  expect(await tablesHolding(server, [guest.phone!, 'Hello?'])).toEqual([]);
});

test('others on the same phone keep their details, and the guest record becomes theirs', async () => {
  const business = await newBusiness(server);
  const phone = uniquePhone();
  const mother = await business.addGuest({ name: 'Rosalind', phone });
  const son = await business.addGuest({ name: 'Thaddeus', phone });
  await business.act(son.id, 'serve');
  expect(await business.act(son.id, 'anonymize')).toMatchObject({ status: 'served', partySize: 2 });

  expect(await tablesHolding(server, ['Thaddeus'])).toEqual([]);
  expect(await tablesHolding(server, ['Rosalind'])).toEqual(['entries', 'guests', 'messages']);
  expect((await openPage(mother.guestUrl)).status).toBe(200);
  expect(
    await business.api.call('getPrefill', { id: business.locationId, input: { phone } }),
  ).toMatchObject({ name: 'Rosalind' });
});

test.each([
  ['their own phones', uniquePhone],
  ['one shared phone', () => '+12025550142'],
])('restoring three cancelled guests with %s skips the anonymized one', async (_, phone) => {
  const business = await newBusiness(server);
  const add = (name) => business.addGuest({ name, phone: phone() });
  const guests = [await add('Ana'), await add('Ben'), await add('Cy')];
  await inBulk(business, 'cancel', guests);
  await business.act(guests[1]!.id, 'anonymize');
  expect(await inBulk(business, 'restore', guests)).toMatchObject({
    done: 2,
    skipped: 1,
    skips: [{ entryId: guests[1]!.id, code: 'anonymized' }],
  });
  expect((await business.readLine()).entries).toMatchObject([
    { name: 'Ana', phone: guests[0]!.phone },
    { name: 'Cy', phone: guests[2]!.phone },
  ]);
  expect(await inBulk(business, 'anonymize', guests)).toMatchObject({ done: 2, skipped: 1 });
  expect(
    await tablesHolding(
      server,
      guests.map((guest) => guest.phone!),
    ),
  ).toEqual([]);
});

test('a manager may anonymize, and a host may not, singly or in bulk', async () => {
  const business = await newBusiness(server);
  const guest = await business.addGuest();
  const single = { id: guest.id, input: { action: 'anonymize' } };
  const { api } = await addMember(server, business, 'host');
  expect((await api.send('actOnEntry', single)).status).toBe(403);
  await expect(inBulk({ ...business, api }, 'anonymize', [guest])).rejects.toThrow('403');
  const manager = await addMember(server, business, 'manager');
  expect((await manager.api.call('actOnEntry', single)).anonymized).toBe(true);
});

test('retries and simultaneous edits bring nothing back', async () => {
  const { api, locationId } = await newBusiness(server);
  const id = randomUUID();
  const add = {
    id: locationId,
    idempotencyKey: 'add',
    input: { id, name: 'Isolde', phone: uniquePhone() },
  };
  const anonymize = { id, idempotencyKey: 'anonymize', input: { action: 'anonymize' } };
  await api.call('addEntry', add);
  await Promise.all([
    api.send('actOnEntry', { id, input: { action: 'notify' } }),
    api.send('editEntry', { id, input: { notes: 'Isolde is early' } }),
    api.call('actOnEntry', anonymize),
    api.send('editEntry', { id, input: { name: 'Isolde B' } }),
  ]);
  expect((await api.call('addEntry', add)).name).toBe('Guest');
  expect((await api.call('actOnEntry', anonymize)).name).toBe('Guest');
  expect(await tablesHolding(server, ['Isolde', add.input.phone])).toEqual([]);
});

test('an owner erases one person at every location, and in no other account', async () => {
  const [business, rival] = [await newBusiness(server), await newBusiness(server)];
  const { api } = business;
  const annex = await api.call('createLocation', { input: { ...LOCATION, name: 'Annex' } });
  const visit = { name: 'Peregrine', phone: '+447400123456' };
  const visits = await Promise.all(Array.from({ length: 101 }, () => business.addGuest(visit)));
  await inBulk(business, 'serve', visits);
  await api.call('addEntry', { id: annex.id, input: visit });
  const bystander = await business.addGuest();
  const elsewhere = await rival.addGuest({ ...visit, name: 'Perry' });

  const input = { phone: '07400 123456', country: 'gb' };
  expect(await api.call('findPerson', { input })).toEqual({ entries: 102, live: 1 });
  expect(await api.call('erasePerson', { input })).toEqual({ erased: 102 });
  expect(await api.call('findPerson', { input })).toEqual({ entries: 0, live: 0 });
  expect(await tablesHolding(server, ['Peregrine'])).toEqual([]);
  expect((await business.readEntry(bystander.id)).name).toBe('Ana');
  expect((await rival.readEntry(elsewhere.id)).phone).toBe(visit.phone);
});

test('a bad number or country is refused by name', async () => {
  const { api } = await newBusiness(server);
  const refusal = async (input) => problemsOf(await api.send('erasePerson', { input }));
  for (const phone of ['12', '', null, undefined])
    expect(await refusal({ phone, country: 'US' })).toEqual({ phone: 'phoneInvalid' });
  expect(await refusal({ phone: '2025550123', country: 'XX' })).toEqual({
    country: 'countryInvalid',
  });
});
