import { beforeAll, expect, test } from 'vitest';
import { newBusiness, uniquePhone, waitUntil, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { postForm } from './guestSupport';
import { tablesHolding } from './privacySupport';
import { callBack, createScriptedGateway, settledThread } from './texting';

const gateway = createScriptedGateway();
const server = serverForFile({ parts: { gateway } });
let business: Business;
let neighbour: Business;

beforeAll(async () => {
  [business, neighbour] = await Promise.all([newBusiness(server), newBusiness(server)]);
});

async function reply(from: string | null, body: string, id?: string) {
  expect((await callBack(server, '/inbound', { from, body, id })).status).toBe(200);
}

const isOptedOut = async (at: Business, { id }: { id: string }) =>
  (await at.readEntry(id)).optedOut;

test('STOP keeps each of a phone’s places and blocks their texts until START', async () => {
  const phone = uniquePhone();
  const there = await neighbour.addGuest({ phone });
  const here = await business.addGuest({ phone });
  await waitUntil(() => gateway.sentTo(here).length === 2);
  await reply(phone, 'Stop.');
  expect(await business.readEntry(here.id)).toMatchObject({ status: 'waiting', optedOut: true });
  expect(await neighbour.readEntry(there.id)).toMatchObject({
    optedOut: true,
    messages: [{ kind: 'join' }],
  });

  await business.act(here.id, 'notify');
  expect((await settledThread(business, here)).at(-1)).toMatchObject({
    status: 'failed',
    failure: 'optedOut',
  });
  for (const route of ['sendMessage', 'retryLastMessage'] as const)
    await expect(business.api.call(route, { id: here.id, input: { body: 'Hi' } })).rejects.toThrow(
      '"code":"optedOut"',
    );
  await reply(phone, 'HELP');
  await reply(phone, 'MORE');

  await reply(phone, 'start');
  expect([await isOptedOut(business, here), await isOptedOut(neighbour, there)]).toEqual([
    false,
    false,
  ]);
  await business.act(here.id, 'notifyAgain');
  await settledThread(business, here);
  expect(gateway.sentTo(here).map(({ kind }) => kind)).toEqual(['join', 'join', 'notice', 'ready']);
});

test('STOP blocks a text that is already queued', async () => {
  const release = gateway.hold();
  const ana = await business.addGuest();
  await waitUntil(() => gateway.sentTo(ana).length === 1);
  await business.api.call('sendMessage', { id: ana.id, input: { body: 'Patio or bar?' } });
  await reply(ana.phone, 'STOP');
  release();
  expect((await settledThread(business, ana))[1]).toMatchObject({
    kind: 'custom',
    failure: 'optedOut',
  });
  expect(gateway.sentTo(ana)).toHaveLength(1);
});

test('STOP outlives anonymizing, which leaves the number in no table', async () => {
  const { id, phone } = await business.addGuest();
  await reply(phone, 'UNSUBSCRIBE');
  await business.act(id, 'anonymize');
  expect(await tablesHolding(server, [phone!.slice(2)])).toEqual([]);
  await postForm(business.location.joinUrl, { name: 'Ana', phone: phone! });
  expect((await business.readLine()).entries.at(-1)).toMatchObject({ phone, optedOut: true });
});

test('STOP from an unknown number, however spelled, covers entries that get it later', async () => {
  const phone = '+522221234567';
  await reply('whatsapp:+5212221234567', 'STOP');
  expect(await business.addGuest({ phone })).toMatchObject({
    optedOut: true,
    lastMessageStatus: 'failed',
  });
  const { id } = await business.addGuest({ noPhone: true });
  const renumber = (to: string) => business.api.call('editEntry', { id, input: { phone: to } });
  expect((await renumber(phone)).optedOut).toBe(true);
  expect((await renumber(uniquePhone())).optedOut).toBe(false);
  expect(gateway.sentTo({ phone })).toEqual([]);
});

test('STOP covers an entry that is added at the same moment', async () => {
  for (let round = 0; round < 10; round++) {
    const phone = uniquePhone();
    const [ana] = await Promise.all([business.addGuest({ phone }), reply(phone, 'STOP')]);
    expect(await isOptedOut(business, ana)).toBe(true);
  }
});

test('a repeated STOP callback does not undo a later START', async () => {
  const ana = await business.addGuest();
  await reply(ana.phone, 'STOP', 'first');
  await reply(ana.phone, 'START', 'second');
  await reply(ana.phone, 'STOP', 'first');
  expect(await isOptedOut(business, ana)).toBe(false);
});

test('HELP is answered, and shown to staff', async () => {
  const ana = await business.addGuest();
  await reply(ana.phone, 'help?');
  expect((await settledThread(business, ana)).at(-1)).toMatchObject({
    status: 'sent',
    body: expect.stringMatching(/^Main Street: .*STOP/),
  });
  expect((await business.readEntry(ana.id)).unreadReplies).toBe(1);
});

test('a test text does not go to a number that opted out and has no entry', async () => {
  const phone = uniquePhone();
  await reply(phone, 'STOP');
  const input = { phone, channel: 'sms' };
  expect(await business.api.call('sendTestText', { id: business.locationId, input })).toMatchObject(
    { failure: 'optedOut' },
  );
});
