import { afterEach, expect, test } from 'vitest';
import { runPurge } from '../../server/src/privacy/purge';
import { newSecret, sealSecret } from '../../server/src/webhooks/secret';
import { trimDeliveries } from '../../server/src/webhooks/trim';
import { serverForFile } from '../support/serverForFile';
import { tablesHolding } from './privacySupport';
import { settledThread } from './texting';
import { ALLOW_LOOPBACK, answerWith, verified } from './webhookReceiver';
import { newHookedBusiness } from './webhookSupport';

const server = serverForFile({ settings: ALLOW_LOOPBACK });
afterEach(() => server.clock.reset());

test('a visit arrives in order and verified, without ticks, refusals or the guest’s link', async () => {
  const fields = [{ label: 'Seating', type: 'text', options: [], required: false }];
  const business = await newHookedBusiness(server, { fields });
  const { api, act, receiver, secret, location } = business;
  const seating = location.fields[0].id;
  const guest = await business.addGuest({ name: 'Zoë 李', fields: { [seating]: 'Patio' } });
  await api.call('editEntry', { id: guest.id, input: { partySize: 5 } });
  await act(guest.id, 'notify');
  await settledThread(business, guest);
  await act(guest.id, 'serve');
  await expect(act(guest.id, 'notify')).rejects.toThrow('409');

  const log = await business.settledLog();
  expect(receiver.requests.map((request) => verified(secret, request))).toMatchObject([
    {
      type: 'entry.created',
      timestamp: log[3].createdAt,
      data: {
        locationId: location.id,
        entry: { id: guest.id, name: 'Zoë 李', phone: guest.phone, fields: { [seating]: 'Patio' } },
        fieldLabels: { [seating]: 'Seating' },
      },
    },
    { type: 'entry.updated', data: { entry: { partySize: 5 } } },
    {
      type: 'entry.status_changed',
      data: { previousStatus: 'waiting', entry: { status: 'notified' } },
    },
    { type: 'entry.status_changed', data: { entry: { status: 'served' } } },
  ]);
  expect(log.toReversed()).toMatchObject(
    receiver.requests.map(({ headers }) => ({ id: headers['webhook-id'], status: 'delivered' })),
  );
  expect(JSON.stringify(receiver.requests)).not.toContain(guest.guestUrl.split('/').at(-1));
  expect(await tablesHolding(server, [guest.phone])).not.toContain('webhook_deliveries');
});

test('the secret is stored encrypted, and replaced once however often that is repeated', async () => {
  const { api, id, secret, receiver, sendTest, setUrl } = await newHookedBusiness(server);
  await setUrl(`${receiver.url}/v2`);
  expect(await api.call('revealWebhookSecret', { id })).toEqual({ secret });
  expect(await tablesHolding(server, [secret.slice('whsec_'.length)])).toEqual([]);
  expect(JSON.stringify(await api.call('listLocations'))).not.toMatch(/webhook|hooks/);

  const replace = () => api.call('replaceWebhookSecret', { id, idempotencyKey: 'once' });
  const replaced = await replace();
  expect(await replace()).toEqual(replaced);
  expect(await sendTest()).toEqual({ failure: null, httpStatus: 200 });
  expect(verified(replaced.secret, receiver.requests[0]).type).toBe('webhook.test');
  expect(() => verified(secret, receiver.requests[0])).toThrow();
});

test('under a new SECRET_KEY nothing is sent until the secret is replaced', async () => {
  const { api, id, receiver } = await newHookedBusiness(server);
  const { settings, db } = server.context;
  const sealed = sealSecret({ ...settings, secretKey: 'an earlier key' }, newSecret());
  await db.rows('UPDATE locations SET webhook_secret = $2 WHERE id = $1', [id, sealed]);

  expect((await api.send('revealWebhookSecret', { id })).body.error.code).toBe(
    'webhookSecretUnreadable',
  );
  expect((await api.call('testWebhook', { id })).failure).toBe('secretUnreadable');
  expect(receiver.requests).toEqual([]);
  await api.call('replaceWebhookSecret', { id });
  expect((await api.call('testWebhook', { id })).failure).toBeNull();
});

test('a location’s edit can set the URL and a chosen secret', async () => {
  const { api, id, receiver, sendTest } = await newHookedBusiness(server);
  const edit = (input) => api.send('updateLocation', { id, input });
  const webhookSecret = `whsec_${Buffer.alloc(32, 7).toString('base64')}`;
  await edit({ webhookUrl: null });
  await expect(sendTest()).rejects.toThrow('noWebhook');
  expect((await edit({ webhookSecret: 'short' })).status).toBe(400);

  await edit({ webhookUrl: receiver.url, webhookSecret });
  await sendTest();
  expect(verified(webhookSecret, receiver.requests[0]).data).toEqual({ locationId: id });
});

test('a bad URL is refused, and a pasted one is trimmed', async () => {
  const { setUrl, receiver } = await newHookedBusiness(server);
  for (const url of [
    '',
    'hooks',
    'http://',
    'http://a b/',
    'ftp://127.0.0.1/',
    'http://127.0.0.1:99999',
    {},
  ]) {
    const { status, body } = await setUrl(url);
    expect([url, status, Object.keys(body.error.fields)]).toEqual([url, 400, ['url']]);
  }
  expect((await setUrl(` ${receiver.url}\n`)).body).toEqual({ url: receiver.url });
});

test('anonymizing calls off what is waiting, and tells the receiver without naming the guest', async () => {
  const { receiver, secret, addGuest, act, attempted, settledLog } =
    await newHookedBusiness(server);
  receiver.answer = answerWith(503);
  const { id, phone } = await addGuest({ name: 'Quintessa' });
  await attempted(1);
  expect(await tablesHolding(server, ['Quintessa'])).toContain('webhook_deliveries');

  await act(id, 'anonymize');
  receiver.answer = answerWith(200);
  expect(await tablesHolding(server, ['Quintessa', phone])).toEqual([]);
  expect(await settledLog()).toMatchObject([{ status: 'delivered' }, { status: 'dropped' }]);
  expect(verified(secret, receiver.requests.at(-1))).toMatchObject({
    type: 'entry.anonymized',
    data: { entry: { id, name: 'Guest', phone: null, status: 'cancelled' } },
  });
  expect(server.logs.join()).not.toMatch(/Quintessa|whsec_/);
});

test('a purge clears payloads and sends nothing', async () => {
  const { id, receiver, addGuest, act, readLog } = await newHookedBusiness(server, {
    retentionDays: 1,
  });
  receiver.answer = answerWith(503);
  await act((await addGuest({ name: 'Methuselah' })).id, 'serve');
  server.clock.advanceMinutes(25 * 60);
  await runPurge(server.context, { locationId: id, actor: 'system' });

  expect(await tablesHolding(server, ['Methuselah'])).toEqual([]);
  expect((await readLog()).deliveries).toMatchObject([
    { status: 'dropped' },
    { status: 'dropped' },
  ]);
});

test('removing the webhook calls off what is waiting and queues no more', async () => {
  const { api, id, receiver, addGuest, readLog } = await newHookedBusiness(server);
  receiver.answer = answerWith(503);
  await addGuest();
  await api.call('removeWebhook', { id });
  await addGuest();
  expect(await api.call('getWebhook', { id })).toEqual({ url: null });
  expect(await readLog()).toMatchObject({ pending: 0, deliveries: [{ status: 'dropped' }] });
});

test('trimming keeps the latest hundred and what is still being retried', async () => {
  const { id } = await newHookedBusiness(server);
  const { db } = server.context;
  const add = (count, status, age) =>
    db.rows(
      `INSERT INTO webhook_deliveries (location_id, type, status, data, created_at, due_at)
       SELECT $1, 'entry.created', $2, $3, now() - $4::interval, 'infinity' FROM generate_series(1, $5)`,
      [id, status, status === 'pending' ? '{}' : null, age, count],
    );
  await add(1, 'pending', '1 hour');
  await add(150, 'delivered', '1 hour');
  await add(1, 'pending', '4 days');
  await add(1, 'dropped', '31 days');
  await trimDeliveries(db);

  const kept =
    'SELECT status, count(*)::int FROM webhook_deliveries WHERE location_id = $1 GROUP BY 1 ORDER BY 1';
  expect(await db.rows(kept, [id])).toEqual([
    { status: 'delivered', count: 98 },
    { status: 'failed', count: 1 },
    { status: 'pending', count: 1 },
  ]);
});
