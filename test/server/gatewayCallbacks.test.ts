import { beforeAll, describe, expect, test } from 'vitest';
import { GATEWAY_TOKEN, newBusiness, waitUntil, type Business } from '../support';
import { serverForFile } from '../support/serverForFile';
import { callBack, createScriptedGateway, settledThread, startOwnServer } from './texting';

const gateway = createScriptedGateway();
const server = serverForFile({ parts: { gateway } });
let business: Business;

beforeAll(async () => {
  business = await newBusiness(server, { whatsappEnabled: true });
});

async function addTexted(guest?: object) {
  const entry = await business.addGuest(guest);
  const thread = () => settledThread(business, entry);
  return { entry, thread, message: (await thread())[0]! };
}

async function report(providerId: string | null, status: string, to = server) {
  expect((await callBack(to, '/status', { providerId, status })).status).toBe(200);
}

describe.each(['/inbound', '/status'])('%s', (path) => {
  async function prepare() {
    const { entry, message, thread } = await addTexted();
    return {
      message,
      thread,
      body: { from: entry.phone!, body: 'C', providerId: message.providerId!, status: 'failed' },
    };
  }

  test('changes nothing without the right token, or on a server that has none', async () => {
    const { message, thread, body } = await prepare();
    const tokenless = await startOwnServer({
      beside: server,
      settings: { gatewayToken: undefined },
    });
    const answers = await Promise.all([
      callBack(server, path, body, null),
      callBack(server, path, body, 'wrong'),
      callBack(server, `${path}?token=wrong&token=too`, body, null),
      callBack(tokenless, path, body),
      callBack(tokenless, `${path}?token=`, body, null),
    ]);
    expect(answers.map(({ status }) => status)).toEqual(answers.map(() => 401));
    for (const { body } of answers)
      expect(body).toMatchObject({
        error: { code: 'gatewayTokenWrong', message: expect.stringContaining('GATEWAY_TOKEN') },
      });
    expect(await thread()).toEqual([message]);
  });

  test('takes a form with the token in the address, and logs neither', async () => {
    const { message, thread, body } = await prepare();
    const answer = await fetch(`${server.url}${path}?token=${GATEWAY_TOKEN}`, {
      method: 'POST',
      body: new URLSearchParams(body),
    });
    expect(answer.status).toBe(200);
    expect(await thread()).not.toEqual([message]);
    expect(server.logs.join()).not.toContain(GATEWAY_TOKEN);
    expect(server.logs.join()).not.toContain(body.from);
  });

  test.each([
    [undefined],
    ['text'],
    [[]],
    [{}],
    [{ from: {}, body: [], providerId: [], status: { toString: 1 } }],
  ])('refuses the body %j', async (body) => {
    expect((await callBack(server, path, body)).status).toBe(400);
  });
});

describe('a delivery status', () => {
  test('only moves forward', async () => {
    const { message, thread } = await addTexted();
    await report(message.providerId, 'failed');
    expect(await thread()).toMatchObject([{ status: 'failed', failure: 'undelivered' }]);
    for (const status of ['delivered', 'sent', 'failed']) await report(message.providerId, status);
    expect(await thread()).toMatchObject([{ status: 'delivered', failure: null }]);
  });

  test('may reach another server before the send has returned', async () => {
    const release = gateway.hold();
    const ana = await business.addGuest();
    const { providerId } = await waitUntil(() => gateway.sentTo(ana)[0]);
    await report(providerId, 'delivered', await startOwnServer({ beside: server }));
    release();
    await expect
      .poll(() => business.readEntry(ana.id))
      .toMatchObject({ lastMessageStatus: 'delivered' });
  });

  test.each([
    [['sent'], { status: 'sent', failure: null }],
    [['delivered'], { status: 'delivered', failure: null }],
    [['failed', 'sent'], { status: 'failed', failure: 'undelivered' }],
  ])('%j settles an unknown outcome by our own id', async (statuses, settled) => {
    gateway.answer(() => Promise.reject(new Error('No answer')));
    const { message, thread } = await addTexted();
    expect(message.failure).toBe('outcomeUnknown');
    for (const status of statuses) await report(message.id, status);
    expect(await thread()).toMatchObject([settled]);
  });

  test('of sent counts when the send then ends without an answer', async () => {
    gateway.answer(async ({ ref }) => {
      await report(ref, 'sent');
      throw new Error('No answer');
    });
    const ana = await business.addGuest();
    await expect
      .poll(() => business.readEntry(ana.id))
      .toMatchObject({ lastMessageStatus: 'sent' });
  });

  test('of failed sends an SMS for a WhatsApp text whose outcome was unknown', async () => {
    gateway.answer(({ channel }) =>
      channel === 'whatsapp' ? Promise.reject(new Error('No answer')) : undefined,
    );
    const { message, thread } = await addTexted({ channel: 'whatsapp' });
    await report(message.id, 'failed');
    expect(await thread()).toMatchObject([{ status: 'sent', channel: 'sms', fellBack: true }]);
  });

  test('of a failed WhatsApp text sends one SMS, however often it comes', async () => {
    const { entry, message, thread } = await addTexted({ channel: 'whatsapp' });
    await Promise.all([1, 2, 3].map(() => report(message.providerId, 'failed')));
    expect(await thread()).toMatchObject([{ status: 'sent', channel: 'sms', fellBack: true }]);
    expect(gateway.sentTo(entry).map(({ channel }) => channel)).toEqual(['whatsapp', 'sms']);
  });

  test('must be a known word', async () => {
    expect(await callBack(server, '/status', { providerId: 'p1', status: 'lost' })).toMatchObject({
      status: 400,
      body: { error: { fields: { status: expect.anything() } } },
    });
  });
});
