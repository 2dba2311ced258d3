import { HOUR_MS } from '@turnlark/rules/time';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { waitUntil } from '../support';
import { serverForFile } from '../support/serverForFile';
import { startOwnServer } from './texting';
import { ALLOW_LOOPBACK, answerWith, startReceiver, verified } from './webhookReceiver';
import { newHookedBusiness } from './webhookSupport';

const server = serverForFile({ settings: ALLOW_LOOPBACK });
afterEach(() => {
  server.clock.reset();
  vi.unstubAllEnvs();
});

const hang = () => {};
const idsOf = (requests) => new Set(requests.map(({ headers }) => headers['webhook-id']));

test('by default loopback is refused, by address and by name', async () => {
  const { receiver, setUrl, sendTest, addGuest, attempted } = await newHookedBusiness(
    await startOwnServer({}),
  );
  const byName = receiver.url.replace('127.0.0.1', 'localhost');
  for (const url of [receiver.url, receiver.url.replace('http', 'https'), byName]) {
    await setUrl(url);
    expect([url, (await sendTest()).failure]).toEqual([url, 'privateAddress']);
  }
  await addGuest();
  expect(await attempted(1)).toMatchObject({ status: 'pending', failure: 'privateAddress' });
  expect(receiver.requests).toEqual([]);
});

test('neither a redirect nor a proxy takes a delivery elsewhere', async () => {
  const { receiver, sendTest } = await newHookedBusiness(server);
  const elsewhere = await startReceiver();
  onTestFinished(elsewhere.close);
  vi.stubEnv('http_proxy', elsewhere.url);
  for (const name of ['no_proxy', 'NO_PROXY']) vi.stubEnv(name, '');
  receiver.answer = answerWith(307, { Location: elsewhere.url });
  expect(await sendTest()).toEqual({ failure: 'redirected', httpStatus: 307 });
  expect(elsewhere.requests).toEqual([]);
});

test('nonsense is a failure, and an endless answer is cut off', async () => {
  const { receiver, sendTest, setUrl } = await newHookedBusiness(server);
  receiver.answer = (response) => response.socket.end('not HTTP at all');
  expect(await sendTest()).toEqual({ failure: 'unreachable', httpStatus: null });

  let wasCutOff = false;
  receiver.answer = (response) =>
    response.on('close', () => (wasCutOff = true)).write(Buffer.alloc(5_000_000));
  expect(await sendTest()).toEqual({ failure: null, httpStatus: 200 });
  await waitUntil(() => wasCutOff);

  await setUrl(receiver.url.replace('http', 'https'));
  expect((await sendTest()).failure).toBe('insecure');
});

test('a failing delivery keeps its id and body for about a day, and is then given up', async () => {
  const { receiver, secret, addGuest, attempted } = await newHookedBusiness(server);
  receiver.answer = answerWith(500);
  await addGuest();
  let delivery = await attempted(1);
  while (delivery.retryAt) {
    server.clock.set(delivery.retryAt);
    delivery = await attempted(delivery.attempts + 1);
  }

  expect(delivery).toMatchObject({ status: 'failed', attempts: 10, httpStatus: 500 });
  expect(Math.round((server.clock.now() - Date.parse(delivery.createdAt)) / HOUR_MS)).toBe(24);
  expect(idsOf(receiver.requests)).toEqual(new Set([delivery.id]));
  const events = receiver.requests.map((request) => verified(secret, request));
  expect(events).toEqual(Array(10).fill(events[0]));
});

test('a hanging receiver holds up neither its line nor another location', async () => {
  const [stuck, other] = [await newHookedBusiness(server), await newHookedBusiness(server)];
  stuck.receiver.answer = hang;
  const [first] = await Promise.all(Array.from({ length: 40 }, () => stuck.addGuest()));
  await stuck.receiver.received(1);

  expect((await stuck.act(first.id, 'serve')).status).toBe('served');
  await other.addGuest();
  expect(await other.settledLog()).toMatchObject([{ status: 'delivered' }]);
  expect((await stuck.readLog()).pending).toBe(41);
});

test('a delivery cut off by a shutdown is made by the next server, under the same id', async () => {
  const first = await startOwnServer({ settings: ALLOW_LOOPBACK });
  const { receiver, addGuest } = await newHookedBusiness(first);
  receiver.answer = hang;
  await addGuest();
  await receiver.received(1);
  receiver.answer = answerWith(200);
  await startOwnServer({ beside: first, settings: ALLOW_LOOPBACK });
  await first.close();

  expect(idsOf(await receiver.received(2)).size).toBe(1);
});

test('two servers deliver each event once, and take over the claims of one that was killed', async () => {
  await startOwnServer({ beside: server, settings: ALLOW_LOOPBACK });
  const { id, receiver, settledLog } = await newHookedBusiness(server);
  // Nothing is answered until more are open than one server sends at once.
  const held = [];
  receiver.answer = (response) => held.push(response);
  await server.context.db.rows(
    `INSERT INTO webhook_deliveries (location_id, type, data, claimed_until)
     SELECT $1, 'entry.created', '{}', now() FROM generate_series(1, 30)`,
    [id],
  );
  await receiver.received(9);
  receiver.answer = answerWith(204);
  held.forEach(receiver.answer);

  expect(await settledLog()).toHaveLength(30);
  expect([receiver.requests.length, idsOf(receiver.requests).size]).toEqual([30, 30]);
});
