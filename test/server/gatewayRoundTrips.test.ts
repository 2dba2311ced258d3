import { monitorEventLoopDelay } from 'node:perf_hooks';
import { LIMITS } from '@turnlark/rules/limits';
import { expect, test } from 'vitest';
import { GATEWAY_TOKEN, newBusiness } from '../support';
import { answering, gatewayFrom, listenAsGateway } from './gatewaySupport';
import { callBack, settledThread, startOwnServer } from './texting';

const sms = {
  send: {
    method: 'POST',
    url: '{env:BASE}/sms',
    format: 'form',
    fields: { To: '{to}', Body: '{body}' },
    ok: { error: null },
  },
  inbound: { from: 'From', body: 'Body', id: 'Sid' },
  status: { id: 'ref', value: 'State', map: { DELIVRD: 'delivered', UNDELIV: 'failed' } },
  callback: { reply: { type: 'text/xml', body: '<Response/>' } },
};

const whatsapp = {
  send: {
    method: 'POST',
    url: '{env:BASE}/whatsapp',
    format: 'json',
    fields: { to: '{toDigits}', text: '{body}' },
    fieldsByKind: { join: { template: 'joined', values: ['{name}', '{position}', '{link}'] } },
    ok: { error: null },
  },
  inbound: {
    each: 'entry.events',
    when: { type: 'message' },
    from: 'from',
    body: ['text.body', 'button.text'],
    id: 'id',
  },
  status: {
    each: 'entry.events',
    when: { type: 'receipt' },
    id: 'id',
    value: 'state',
    map: { read: 'delivered', failed: 'failed' },
  },
  callback: { challenge: 'hub.challenge' },
};

async function connect(
  profile: object,
  answer: Parameters<typeof listenAsGateway>[0] = answering(200, '{}'),
) {
  const door = await listenAsGateway(answer);
  const server = await startOwnServer({
    parts: { gateway: gatewayFrom(profile, { BASE: door.url }) },
  });
  const business = await newBusiness(server, { whatsappEnabled: true });
  const call = (path: string, query: object, init?: RequestInit) =>
    fetch(`${server.url}${path}?${new URLSearchParams({ token: GATEWAY_TOKEN, ...query })}`, init);
  return { door, server, business, call };
}

const form = (fields: Record<string, string>) => ({
  method: 'POST',
  body: new URLSearchParams(fields),
});

const json = (body: unknown) => ({
  method: 'POST',
  headers: { 'Content-Type': 'application/json' },
  body: JSON.stringify(body),
});

test('a form gateway delivers and brings a reply, beside the plain callbacks', async () => {
  const { server, business, call } = await connect({ sms });
  const ana = await business.act((await business.addGuest()).id, 'notify');
  const [join, ready] = await settledThread(business, ana);
  const yes = { From: ana.phone!, Body: 'Y' };

  expect((await call('/inbound/sms', { token: 'wrong' }, form(yes))).status).toBe(401);
  expect((await call('/inbound/sms', yes)).status).toBe(400);
  expect(await (await call('/inbound/sms', {}, form({ Body: 'Y' }))).json()).toMatchObject({
    error: { fields: { from: expect.any(String) } },
  });
  expect((await call('/status/sms', { ref: ready!.id }, form({ State: 'ENROUTE' }))).status).toBe(
    200,
  );
  expect(await settledThread(business, ana)).toEqual([join, ready]);

  await call('/status/sms', { ref: ready!.id }, form({ State: 'delivrd' }));
  await callBack(server, '/status', { providerId: join!.id, status: 'delivered' });
  const answer = await call('/inbound/sms', {}, form(yes));
  expect(answer.headers.get('content-type')).toContain('text/xml');
  expect(await answer.text()).toBe('<Response/>');
  const { status, messages } = await business.readEntry(ana.id);
  expect(status).toBe('confirmed');
  expect(messages.slice(0, 2)).toMatchObject([{ status: 'delivered' }, { status: 'delivered' }]);
});

test('where a profile allows GET, HEAD still changes nothing', async () => {
  const { business, call } = await connect({ sms: { ...sms, callback: { allowGet: true } } });
  const ana = await business.addGuest();
  await call('/inbound/sms', { From: ana.phone, Body: 'C' }, { method: 'HEAD' });
  expect((await business.readEntry(ana.id)).status).toBe('waiting');
  await call('/inbound/sms', { From: ana.phone, Body: 'C' });
  expect((await business.readEntry(ana.id)).status).toBe('cancelled');
});

test('a JSON gateway gets a template’s values, and calls back in mixed batches', async () => {
  const { door, server, business, call } = await connect({ whatsapp });
  const challenge = { 'hub.challenge': '<b>42' };
  const echo = await call('/callback/whatsapp', challenge);
  expect([await echo.text(), echo.headers.get('content-type')]).toEqual([
    '<b>42',
    'text/plain; charset=utf-8',
  ]);
  expect((await call('/callback/whatsapp', { ...challenge, token: 'wrong' })).status).toBe(401);

  const ana = await business.addGuest({ channel: 'whatsapp' });
  const [join] = await settledThread(business, ana);
  expect(JSON.parse(door.received[0]!.body)).toEqual({
    template: 'joined',
    values: ['Ana', '1', ana.guestUrl],
  });

  const from = ana.phone!.slice(1);
  const entry = [
    {
      events: [
        { type: 'message', id: 'a', from, image: {} },
        { type: 'message', id: 'b', from, text: { body: 'Parking' } },
        { type: 'echo', id: 'c', from, text: { body: 'C' } },
        null,
      ],
    },
    {
      events: [
        { type: 'receipt', id: join!.id, state: 'read' },
        { type: 'message', id: 'd', from: '12025550199', text: { body: 'Who is this?' } },
        { type: 'message', id: 'e', from, button: { text: 'Here now' } },
      ],
    },
  ];
  for (const body of [{ entry }, [{ entry }], { entry: 'nonsense' }])
    expect((await callBack(server, '/callback/whatsapp', body)).status).toBe(200);
  expect(await business.readEntry(ana.id)).toMatchObject({
    status: 'waiting',
    messages: [{ status: 'delivered' }, { body: 'Parking' }, { body: 'Here now' }],
  });
  expect(server.logs.join()).not.toContain(from);
});

test.each([
  ['refuses with status 200', { sms, whatsapp }, ['/whatsapp', '/sms']],
  ['has no profile', { sms }, ['/sms']],
])('a text goes by SMS when WhatsApp %s', async (_name, profile, paths) => {
  const { door, business } = await connect(profile, (response, { url }) =>
    response.end(url === '/sms' ? '{}' : '{"error":"No such user"}'),
  );
  const ana = await business.addGuest({ channel: 'whatsapp' });
  expect(await settledThread(business, ana)).toMatchObject([
    { status: 'sent', channel: 'sms', fellBack: true },
  ]);
  expect(door.received.map(({ url }) => url)).toEqual(paths);
});

test('a repeated WhatsApp failure does not fail the SMS that has the same id', async () => {
  const { server, business } = await connect({ sms, whatsapp });
  const ana = await business.addGuest({ channel: 'whatsapp' });
  const [join] = await settledThread(business, ana);
  const failure = { entry: { events: { type: 'receipt', id: join!.id, state: 'failed' } } };
  for (let copy = 0; copy < 2; copy++) {
    await callBack(server, '/status/whatsapp', failure);
    expect(await settledThread(business, ana)).toMatchObject([{ status: 'sent', channel: 'sms' }]);
  }
});

test('Settings sees what is connected, and test texts say what became of them', async () => {
  const answers = ['{}', '{"error":1}', '<html>'];
  const { door, business } = await connect({ sms }, (response) =>
    response.writeHead(answers.length > 0 ? 200 : 429).end(answers.shift()),
  );
  const id = business.locationId;
  const tryText = (input: object = {}) =>
    business.api.send('sendTestText', { id, input: { phone: '(202) 555-0123', ...input } });

  expect(await business.api.call('getTexting', { id })).toEqual({
    connected: { sms: true, whatsapp: false },
    takesReplies: true,
  });
  expect((await tryText({ phone: '12' })).body.error.fields).toHaveProperty('phone');
  expect((await tryText({ channel: 'whatsapp' })).body.failure).toBe('noGateway');
  expect((await tryText()).body).toEqual({ status: 'sent', failure: null });
  expect(new URLSearchParams(door.received[0]!.body).get('To')).toBe('+12025550123');
  for (const failure of ['refused', 'outcomeUnknown', ...Array(7).fill('unreachable')])
    expect((await tryText()).body).toEqual({ status: 'failed', failure });
  expect(await tryText()).toMatchObject({
    status: 429,
    body: { error: { code: 'tooManyTestTexts' } },
  });
  expect(door.received).toHaveLength(10);
});

test('a guest who said STOP gets no test text', async () => {
  const { server, business } = await connect({ sms });
  const { phone } = await business.addGuest();
  await callBack(server, '/inbound', { from: phone, body: 'STOP' });
  expect(
    await business.api.call('sendTestText', { id: business.locationId, input: { phone } }),
  ).toEqual({ status: 'failed', failure: 'optedOut' });
});

test('the largest batch holds up no other request, and loses no reply', async () => {
  const { business, call } = await connect({ sms });
  const ana = await business.addGuest();
  const picture = { From: '+12025550199', Media: 1 };
  const count = Math.floor((LIMITS.jsonBytes - 100) / (JSON.stringify(picture).length + 1));
  const [first, last] = ['First', 'Last'].map((Body) => ({ From: ana.phone, Body }));
  const batch = json([first, ...Array(count).fill(picture), last]);

  const stalls = monitorEventLoopDelay({ resolution: 1 });
  stalls.enable();
  const startedAt = performance.now();
  expect((await call('/inbound/sms', {}, batch)).status).toBe(200);
  stalls.disable();
  // As a share of the whole, which holds on a machine of any speed.
  expect(stalls.max / 1e6 / (performance.now() - startedAt)).toBeLessThan(0.5);
  const { messages } = await business.readEntry(ana.id);
  expect(messages.slice(1)).toMatchObject([{ body: 'First' }, { body: 'Last' }]);
});

test('a batch whose gateway hangs up is stored whole, and once if it comes again', async () => {
  const { business, call } = await connect({ sms });
  const ana = await business.addGuest();
  const bodies = Array.from({ length: 100 }, (_, index) => `Part ${index}`);
  const batch = json(bodies.map((Body) => ({ From: ana.phone, Body, Sid: Body })));
  const stored = async () =>
    (await business.readEntry(ana.id)).messages.slice(1).map(({ body }) => body);

  const gateway = new AbortController();
  const calling = call('/inbound/sms', {}, { ...batch, signal: gateway.signal });
  await expect.poll(stored, { interval: 5 }).not.toEqual([]);
  gateway.abort();
  await expect(calling).rejects.toThrow('aborted');
  await expect.poll(stored).toEqual(bodies);
  await call('/inbound/sms', {}, batch);
  expect(await stored()).toEqual(bodies);
});
