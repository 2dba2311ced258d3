import { beforeAll, expect, test } from 'vitest';
import { BACKOFF_MS } from '../../server/src/texts/deadlines';
import { LANE_WIDTH } from '../../server/src/texts/queue';
import { newBusiness, uniquePhone, waitUntil, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { createScriptedGateway, settledThread, startOwnServer } from './texting';

const gateway = createScriptedGateway();
const server = serverForFile({ parts: { gateway } });
let business: Business;

beforeAll(async () => {
  business = await newBusiness(server, { whatsappEnabled: true });
});

const kindsSentTo = (guest: { phone: string | null }) =>
  gateway.sentTo(guest).map(({ kind }) => kind);
const addCrowd = (size: number) =>
  Promise.all(Array.from({ length: size }, () => business.addGuest({ name: 'Crowd' })));
const correctPhone = ({ id }: { id: string }, at = business) =>
  at.api.call('editEntry', { id, input: { phone: uniquePhone() } });
const queueEmptied = () =>
  waitUntil(
    async () => (await server.context.db.Message.count({ where: { status: 'queued' } })) === 0,
  );

/** Fills the account's ordinary lane with sends that hang, and queues more behind them. */
async function jamWithJoinTexts() {
  const release = gateway.hold(({ body }) => body.includes('Crowd'));
  const crowd = await addCrowd(LANE_WIDTH * 2 + 10);
  await expect.poll(() => crowd.flatMap(gateway.sentTo).length).toBe(LANE_WIDTH);
  return { crowd, release };
}

test('a text reaches the gateway with our id, and keeps the gateway’s', async () => {
  const ana = await business.addGuest();
  const [message] = await settledThread(business, ana);
  expect(gateway.sentTo(ana)).toEqual([
    {
      channel: 'sms',
      to: ana.phone,
      kind: 'join',
      body: expect.stringContaining(ana.guestUrl!),
      ref: message!.id,
      providerId: message!.providerId,
    },
  ]);
  expect((await business.readEntry(ana.id)).lastMessageStatus).toBe('sent');
});

test('a guest’s second text waits for the answer to their first', async () => {
  const release = gateway.hold(({ body }) => body.includes('Ana'));
  const ana = await business.addGuest();
  await business.act(ana.id, 'notify');
  await settledThread(business, await business.addGuest({ name: 'Ben' }));
  expect(kindsSentTo(ana)).toEqual(['join']);
  release();
  await expect.poll(() => kindsSentTo(ana)).toEqual(['join', 'ready']);
});

test('a jam holds up neither a ready text, with its join text, nor another account', async () => {
  const neighbour = await newBusiness(server);
  const { crowd, release } = await jamWithJoinTexts();
  const ana = await business.addGuest();
  await business.act(ana.id, 'notify');
  await expect.poll(() => kindsSentTo(ana)).toEqual(['join', 'ready']);
  expect(await settledThread(neighbour, await neighbour.addGuest())).toMatchObject([
    { status: 'sent' },
  ]);
  expect(crowd.flatMap(gateway.sentTo)).toHaveLength(LANE_WIDTH);

  release();
  await queueEmptied();
  expect(crowd.map(kindsSentTo)).toEqual(crowd.map(() => ['join']));
});

test('a text is skipped if its guest was served or cancelled while it waited', async () => {
  const { release } = await jamWithJoinTexts();
  const served = await business.act((await business.addGuest()).id, 'serve');
  const cancelled = await business.act((await business.addGuest()).id, 'cancel');
  release();
  for (const guest of [served, cancelled]) {
    expect(await settledThread(business, guest)).toMatchObject([{ status: 'skipped' }]);
    expect(kindsSentTo(guest)).toEqual([]);
  }
});

test('two servers send each text once, and each guest’s in order', async () => {
  await startOwnServer({ beside: server, parts: { gateway } });
  const crowd = await addCrowd(120);
  await Promise.all(crowd.map(({ id }) => business.act(id, 'notify')));
  await queueEmptied();
  expect(crowd.map(kindsSentTo)).toEqual(crowd.map(() => ['join', 'ready']));
});

test('a text that did not reach the gateway is tried again, still ahead of the next', async () => {
  let calls = 0;
  gateway.answer(() => (calls++ === 0 ? { status: 'unreachable' } : {}));
  const ana = await business.addGuest();
  await business.act(ana.id, 'notify');
  expect(await settledThread(business, ana)).toMatchObject([
    { status: 'sent' },
    { status: 'sent' },
  ]);
  expect(kindsSentTo(ana)).toEqual(['join', 'join', 'ready']);
});

test('a text fails when the gateway stays unreachable', async () => {
  gateway.answer(() => ({ status: 'unreachable' }));
  const ana = await business.addGuest();
  const failure = await waitUntil(async () => {
    await server.context.db.rows('UPDATE messages SET send_after = now() WHERE send_after > now()');
    return (await business.readEntry(ana.id)).messages[0]!.failure;
  });
  expect(failure).toBe('unreachable');
  expect(gateway.sentTo(ana)).toHaveLength(BACKOFF_MS.length + 1);
});

test('a text with an unknown outcome fails, with no second send and no number in the log', async () => {
  gateway.answer(({ to }) => Promise.reject(new Error(`Lost the text to ${to}`)));
  const ana = await business.addGuest({ channel: 'whatsapp' });
  expect(await settledThread(business, ana)).toMatchObject([
    { status: 'failed', failure: 'outcomeUnknown', channel: 'whatsapp' },
  ]);
  expect(gateway.sentTo(ana)).toHaveLength(1);
  expect(server.logs.join()).not.toContain(ana.phone);
});

test('a refused WhatsApp text goes by SMS, once', async () => {
  gateway.answer(() => ({ status: 'failed' }));
  const ana = await business.addGuest({ channel: 'whatsapp' });
  expect(await settledThread(business, ana)).toMatchObject([
    { failure: 'refused', fellBack: true },
  ]);
  expect(gateway.sentTo(ana).map(({ channel }) => channel)).toEqual(['whatsapp', 'sms']);
});

test.each(['retryMessage', 'retryLastMessage'] as const)(
  '%s from two devices sends a failed text once more',
  async (route) => {
    let calls = 0;
    gateway.answer(() => (calls++ === 0 ? { status: 'failed' } : {}));
    const ana = await business.addGuest();
    const [message] = await settledThread(business, ana);
    const target = { id: route === 'retryMessage' ? message!.id : ana.id };

    const stranger = await newBusiness(server);
    expect((await stranger.api.send(route, target)).status).toBe(404);
    const answers = await Promise.all([1, 2].map(() => business.api.send(route, target)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await settledThread(business, ana)).toMatchObject([{ status: 'sent', failure: null }]);
    expect(gateway.sentTo(ana)).toHaveLength(2);
  },
);

test('without a gateway a text fails and says why', async () => {
  const unconnected = await newBusiness(await startOwnServer({ parts: { gateway: undefined } }));
  expect(await settledThread(unconnected, await unconnected.addGuest())).toMatchObject([
    { status: 'failed', failure: 'noGateway' },
  ]);
});

test('a corrected number is not sent the waiting text with the old, dead link', async () => {
  const { release } = await jamWithJoinTexts();
  const ana = await correctPhone(await business.addGuest());
  release();
  await queueEmptied();
  expect(gateway.sentTo(ana)).toMatchObject([{ body: expect.stringContaining(ana.guestUrl!) }]);
});

test('a corrected number gets one ready text, though another was still queued', async () => {
  const release = gateway.hold();
  const mistyped = await business.addGuest();
  await waitUntil(() => gateway.sentTo(mistyped)[0]);
  const ana = await correctPhone(await business.act(mistyped.id, 'notify'));
  release();
  const thread = await settledThread(business, ana);
  expect([mistyped, ana].map(kindsSentTo)).toEqual([['join'], ['ready']]);
  expect(thread.map(({ status }) => status)).toEqual(['sent', 'skipped', 'sent']);
});

test.each([
  ['arrives', 'sms', 'sent'],
  ['is due another try', 'sms', 'unreachable'],
  ['falls back to SMS', 'whatsapp', 'failed'],
] as const)(
  'a corrected number gets one ready text when the one under way to the old number %s',
  async (_, channel, status) => {
    const mistyped = await business.addGuest({ channel });
    await settledThread(business, mistyped);
    const release = gateway.hold(({ to }) => to === mistyped.phone, { status });
    await business.act(mistyped.id, 'notify');
    await waitUntil(() => gateway.sentTo(mistyped)[1]);
    const ana = await correctPhone(mistyped);
    release();
    await settledThread(business, ana);
    expect(kindsSentTo(ana)).toEqual(['ready']);
  },
);

test('a corrected number gets one join text, also if it holds no link', async () => {
  const terse = await newBusiness(server, { templates: { join: 'You are in.' } });
  const phone = uniquePhone();
  const release = gateway.hold(({ to }) => to === phone, { status: 'unreachable' });
  const ana = await correctPhone(await terse.addGuest({ phone }), terse);
  release();
  await settledThread(terse, ana);
  expect(kindsSentTo(ana)).toEqual(['join']);
});

test('a rescheduled guest is not sent the waiting text with the old time', async () => {
  const { release } = await jamWithJoinTexts();
  const ana = await business.addGuest({ appointmentAt: '2099-03-05T18:15' });
  await business.api.call('editEntry', {
    id: ana.id,
    input: { appointmentAt: '2099-03-05T19:45' },
  });
  release();
  await queueEmptied();
  expect(gateway.sentTo(ana)).toMatchObject([{ body: expect.stringContaining('7:45') }]);
});

test('a newer text that failed does not stand in the way of Retry', async () => {
  gateway.answer(() => ({ status: 'failed' }));
  const ana = await business.act((await business.addGuest()).id, 'notify');
  const [, first] = await settledThread(business, ana);
  await settledThread(business, await business.act(ana.id, 'notifyAgain'));
  gateway.answer(() => ({}));
  await business.api.call('retryMessage', { id: first!.id });
  const thread = await settledThread(business, ana);
  expect(thread.map(({ status }) => status)).toEqual(['failed', 'sent', 'failed']);
});

test.each([undefined, 'healthcare'])(
  'a long-term list (preset %s) offers a place, and no extra minutes',
  async (preset) => {
    const list = await newBusiness(server, { longTerm: true, preset });
    const [, ready] = await settledThread(
      list,
      await list.act((await list.addGuest()).id, 'notify'),
    );
    expect(ready!.body).toBe(
      'Main Street: Hi Ana, we have a place for you! Reply Y if you still want it or C to leave the list.',
    );
  },
);
