import { beforeAll, expect, test } from 'vitest';
import { newBusiness, uniquePhone, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { callBack, settledThread } from './texting';

const server = serverForFile();
let business: Business;
let neighbour: Business;

beforeAll(async () => {
  [business, neighbour] = await Promise.all([newBusiness(server), newBusiness(server)]);
});

async function reply(from: string | null, body: string, id?: string) {
  expect((await callBack(server, '/inbound', { from, body, id })).status).toBe(200);
}

async function addNotified(at: Business, phone = uniquePhone()) {
  return at.act((await at.addGuest({ phone })).id, 'notify');
}

async function stateOf(at: Business, { id }: { id: string }) {
  const { messages, ...entry } = await at.readEntry(id);
  return {
    ...entry,
    replies: messages.filter(({ direction }) => direction === 'in').map(({ body }) => body),
  };
}

test.each([
  ['Y', { status: 'confirmed', unreadReplies: 0 }],
  ['y ', { status: 'confirmed' }],
  ['Yes!', { status: 'confirmed' }],
  ['1', { status: 'confirmed' }],
  ['c', { status: 'cancelled' }],
  ['More!', { status: 'notified', extraTimeMin: 10 }],
  ["Don't cancel", { status: 'notified', unreadReplies: 1 }],
])('"%s" shows in the thread and leaves a notified guest %j', async (body, expected) => {
  const ana = await addNotified(business);
  await reply(ana.phone, body);
  expect(await stateOf(business, ana)).toMatchObject({ ...expected, replies: [body.trim()] });
});

test('the answer to C is sent although the guest has left', async () => {
  const ana = await business.addGuest();
  await reply(ana.phone, 'C');
  expect((await settledThread(business, ana)).at(-1)).toMatchObject({
    kind: 'notice',
    status: 'sent',
  });
});

test.each([
  ['whatsapp:+12025550150', '+12025550150'],
  ['+5212221234567', '+522221234567'],
  ['551187654321@c.us', '+5511987654321'],
  ['541123456789', '+5491123456789'],
])('%s confirms the guest stored as %s', async (from, phone) => {
  const guest = await addNotified(business, phone);
  await reply(from, 'Y');
  expect((await stateOf(business, guest)).status).toBe('confirmed');
});

test('a reply shows only in the account that notified the phone last', async () => {
  const phone = uniquePhone();
  const here = await business.addGuest({ phone });
  const there = await addNotified(neighbour, phone);
  await business.act(here.id, 'notify');
  await reply(phone, 'Y');
  expect(await stateOf(business, here)).toMatchObject({ status: 'confirmed', replies: ['Y'] });
  expect(await stateOf(neighbour, there)).toMatchObject({ status: 'notified', replies: [] });
});

test('C from a phone with two waiting places cancels neither and gets both links', async () => {
  const phone = uniquePhone();
  const here = await business.addGuest({ phone });
  const there = await neighbour.addGuest({ phone });
  await reply(phone, 'C');
  expect(await stateOf(business, here)).toMatchObject({ status: 'waiting', replies: [] });
  expect(await stateOf(neighbour, there)).toMatchObject({ status: 'waiting', replies: ['C'] });
  for (const [at, entry] of [
    [business, here],
    [neighbour, there],
  ] as const) {
    expect((await settledThread(at, entry)).at(-1)).toMatchObject({
      kind: 'link',
      status: 'sent',
      body: expect.stringContaining(entry.guestUrl!),
    });
  }
});

test('with no live entry, a reply is stored on the one last texted', async () => {
  const phone = uniquePhone();
  const here = await business.addGuest({ phone });
  const there = await neighbour.addGuest({ phone });
  await settledThread(business, await business.act(here.id, 'notify'));
  await business.act(here.id, 'serve');
  await neighbour.act(there.id, 'cancel');
  await reply(phone, 'Thanks');
  expect(await stateOf(business, here)).toMatchObject({ status: 'served', replies: ['Thanks'] });
  expect((await stateOf(neighbour, there)).replies).toEqual([]);
});

test('a repeated callback counts once, and a new one counts again', async () => {
  const ana = await addNotified(business);
  await Promise.all([1, 2, 3, 4, 5].map(() => reply(ana.phone, 'MORE', 'first')));
  expect(await stateOf(business, ana)).toMatchObject({ extraTimeMin: 10, replies: ['MORE'] });
  await reply(ana.phone, 'MORE', 'second');
  expect((await stateOf(business, ana)).extraTimeMin).toBe(20);
});

test('a repeated C does not go on to cancel the phone’s other place', async () => {
  const phone = uniquePhone();
  const there = await neighbour.addGuest({ phone });
  const here = await addNotified(business, phone);
  await Promise.all([1, 2, 3].map(() => reply(phone, 'C', 'leave')));
  await reply(phone, 'C', 'leave');
  expect(await stateOf(business, here)).toMatchObject({ status: 'cancelled', replies: ['C'] });
  expect(await stateOf(neighbour, there)).toMatchObject({ status: 'waiting', replies: [] });
});

test('an unknown sender changes nothing, even if repeated after they join', async () => {
  const phone = uniquePhone();
  await reply('BANK', 'C');
  await reply(phone, 'C', 'stray');
  const ana = await business.addGuest({ phone });
  await reply(phone, 'C', 'stray');
  expect(await stateOf(business, ana)).toMatchObject({ status: 'waiting', replies: [] });
});

test('an over-long, NUL-bearing or empty reply is cleaned and kept', async () => {
  const ana = await business.addGuest();
  for (const body of ['x'.repeat(5_000), 'Zoë\u0000 李 $1\ud800', '']) await reply(ana.phone, body);
  expect((await stateOf(business, ana)).replies).toEqual([`${'x'.repeat(999)}⋯`, 'Zoë 李 $1', '']);
});
