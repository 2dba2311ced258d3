import { takesQuery } from '@turnlark/rules/routes/define';
import { routes, type RouteName } from '@turnlark/rules/routes/table';
import { waiverVersion } from '@turnlark/rules/waiver';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { createRecordingGateway } from '../../dev/standIns/gateway';
import { newFormKey } from '../../server/guest/join/joinLine';
import { GATEWAY_TOKEN, startTestServer, type TestServer } from '../support';
import { DOOR } from '../support/everyOption';
import { AROUND_TODAY, newScene, VALID_CALLS, type Scene } from './fuzzRequests';
import { fuzz, sendRaw, takeErrors } from './fuzzSupport';
import { DAYS, NUMBERS, ODD_HEADERS, TEXTS, TIMES, toJson, toQuery, toUrlPart } from './fuzzValues';
import { openPage } from './guestSupport';
import { csv } from './importSupport';
import { settledThread } from './texting';
import { startReceiver } from './webhookReceiver';

const AS_JSON = { 'Content-Type': 'application/json' };
const AS_FORM = { 'Content-Type': 'application/x-www-form-urlencoded' };
const callbacks = {
  inbound: { each: 'messages', from: 'from', body: 'text.body', id: 'id' },
  status: { each: 'statuses', id: 'id', value: 'state', map: { read: 'delivered' as const } },
  callback: { allowGet: true, challenge: 'challenge' },
};
const flatCallbacks = {
  inbound: { from: 'from', body: 'body', id: 'id' },
  status: { id: 'providerId', value: 'status', map: { delivered: 'delivered' as const } },
  callback: { allowGet: true },
};
const AS_UPGRADE = {
  Connection: 'Upgrade',
  Upgrade: 'websocket',
  'Sec-WebSocket-Version': '13',
  'Sec-WebSocket-Key': btoa('sixteen bytes ok'),
};

let webAppDir: string;
let server: TestServer;
let receiver: Awaited<ReturnType<typeof startReceiver>>;

beforeAll(async () => {
  receiver = await startReceiver();
  webAppDir = await mkdtemp(join(tmpdir(), 'turnlark-web-'));
  await writeFile(join(webAppDir, 'index.html'), '<title>Staff app</title>');
  server = await startTestServer({
    webAppDir,
    settings: { webhookAllowAddresses: ['127.0.0.1'], trustProxy: 1 },
    parts: {
      gateway: {
        ...createRecordingGateway(),
        channels: { sms: { callbacks }, whatsapp: { callbacks: flatCallbacks } },
      },
    },
  });
});
afterEach(() => expect(takeErrors(server)).toEqual([]));
afterAll(async () => {
  await server.close();
  receiver.close();
  await rm(webAppDir, { recursive: true });
});

const pathOf = (url: string | null) => new URL(url!).pathname;

/** An odd value that was stored must not break what reads it. A fault would show in the log. */
async function readBack({ api, location, locationId: id, details }: Scene) {
  const { body: guest } = await api.send('addEntry', { id, input: details() });
  await Promise.all([
    ...[location.joinUrl, location.displayUrl, guest.guestUrl].map((url) => url && openPage(url)),
    ...(['listEntries', 'getAnalytics', 'exportFile'] as const).map((name) =>
      api.send(name, { id, input: AROUND_TODAY }),
    ),
  ]);
}

describe('odd input causes no fault', () => {
  test.each(Object.keys(routes) as RouteName[])('in %s', async (name) => {
    const route = routes[name];
    const scene = await newScene(server, receiver.url);
    let token: string;
    await fuzz<{ id?: unknown; input?: unknown }>(server, name, {
      prepare: async () => {
        const { id = scene.locationId, input, ...call } = await VALID_CALLS[name](scene);
        token = call.token ?? scene.token;
        return {
          ...(route.path.includes(':id') && { id }),
          ...(input && { input }),
        };
      },
      encode: ({ id, input }) => ({
        method: route.method,
        path:
          route.path.replace(':id', toUrlPart(id)) +
          (takesQuery(route) ? `?${toQuery(input)}` : ''),
        headers: { ...AS_JSON, Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() },
        body: 'upload' in route ? 'Name\nBen' : takesQuery(route) ? undefined : toJson(input),
      }),
      // Each edit overwrites the one before.
      afterAccepted: name === 'updateLocation' ? () => readBack(scene) : undefined,
    });
    if (route.method !== 'GET' && 'input' in route) await readBack(scene);
  });

  test('in a range whose two ends are both far off', async () => {
    const { api, locationId: id } = await newScene(server, receiver.url);
    for (const name of [
      'getAnalytics',
      'getAllAnalytics',
      'exportFile',
      'countExportable',
      'listAppointments',
    ] as const)
      for (const day of DAYS) {
        const { status } = await api.send(name, { id, input: { day, from: day, to: day } });
        expect.soft(status, `${name} on ${day}`).toBeLessThan(500);
      }
  });

  test('in the cells of an import', async () => {
    const scene = await newScene(server, receiver.url);
    const headers = [
      'Name',
      'Phone',
      'Party',
      'Joined',
      'Appointment',
      'Notes',
      'Pet',
      'Weight in kg',
      'Last vaccination',
    ];
    const rows = [...TEXTS, ...NUMBERS, ...DAYS, ...TIMES].flatMap((odd, index) =>
      headers.map((_, column) =>
        headers
          .map(() => '')
          .with(0, `Guest ${index} ${column}`)
          .with(column, `"${String(odd).replaceAll('"', '""')}"`)
          .join(),
      ),
    );
    const send = (lines: string[]) =>
      scene.api.send('importGuests', { id: scene.locationId, file: csv(headers.join(), ...lines) });
    // A NUL may mark the whole file as not text.
    expect((await send(rows.filter((row) => row.includes('\0')))).status).toBeLessThan(500);
    expect((await send(rows.filter((row) => !row.includes('\0')))).body.error).toBeUndefined();
    await readBack(scene);
  });

  const signed = ({ location }: Scene) => ({
    'signature.strokes': '[[[1,1],[9,9]]]',
    'signature.typedName': '',
    'signature.waiverVersion': waiverVersion(location.waiverText),
  });

  function joinForm(scene: Scene) {
    const { name, phone, partySize, channel } = scene.details();
    const answers = Object.entries(scene.fields).map(([id, answer]) => [`fields.${id}`, answer]);
    return {
      name,
      phone,
      partySize,
      channel,
      ...Object.fromEntries(answers),
      ...signed(scene),
      lat: DOOR.latitude,
      lng: DOOR.longitude,
      accuracy: 10,
      key: newFormKey(),
      forget: '',
    };
  }

  test.each<[method: string, link: string, page: string, form?: (scene: Scene) => object]>([
    ['GET', 'joinUrl', ''],
    ['GET', 'joinUrl', '/preview'],
    ['GET', 'joinUrl', '/poster'],
    ['POST', 'joinUrl', '', joinForm],
    ['GET', 'displayUrl', ''],
    ['GET', 'guestUrl', ''],
    ['POST', 'guestUrl', '/confirm'],
    ['POST', 'guestUrl', '/more-time'],
    ['POST', 'guestUrl', '/cancel'],
    ['GET', 'guestUrl', '/waiver'],
    ['POST', 'guestUrl', '/waiver', signed],
  ])('in %s %s%s', async (method, link, page, form = undefined) => {
    const scene = await newScene(server, receiver.url);
    let folder: string;
    await fuzz<{ token: unknown; query: unknown; form?: unknown }>(server, method + link + page, {
      prepare: async () => {
        const holder =
          link === 'guestUrl' ? await scene.addGuest({ signature: undefined }) : scene.location;
        const [, first, token] = pathOf(holder[link]).split('/');
        folder = first;
        return { token, query: { via: 'qr', ask: 'cancel' }, ...(form && { form: form(scene) }) };
      },
      encode: (parts) => ({
        method,
        path: `/${folder}/${toUrlPart(parts.token)}${page}?${toQuery(parts.query)}`,
        headers: AS_FORM,
        body: form && toQuery(parts.form),
      }),
    });
    if (form) await readBack(scene);
  });

  test('in a header or cookie', async () => {
    const scene = await newScene(server, receiver.url);
    const path = pathOf(scene.location.joinUrl);
    const asOwner = { ...AS_JSON, Authorization: `Bearer ${scene.token}` };
    const entries = routes.addEntry.path.replace(':id', scene.locationId);
    for (const odd of ODD_HEADERS)
      for (const sent of [
        { method: 'GET', path, headers: odd },
        { method: 'POST', path, headers: { ...AS_FORM, ...odd }, body: toQuery(joinForm(scene)) },
        {
          method: 'POST',
          path: entries,
          headers: { ...asOwner, ...odd },
          body: toJson(scene.details()),
        },
      ])
        expect.soft((await sendRaw(server, sent)).status, toJson(odd)).toBeLessThan(500);
  });

  const reply = ({ from }) => ({ from, body: 'Hello', id: randomUUID() });
  const receipt = ({ providerId }) => ({ providerId, status: 'delivered' });
  const batch = ({ from, providerId }) => ({
    messages: [{ from, text: { body: 'Hello' }, id: randomUUID() }],
    statuses: [{ id: providerId, state: 'read' }],
  });

  test.each([
    ['/inbound', 'JSON', reply],
    ['/inbound', 'a form', reply],
    ['/status', 'JSON', receipt],
    ['/status', 'a form', receipt],
    ['/inbound/sms', 'JSON', batch],
    ['/status/sms', 'JSON', batch],
    ['/callback/sms', 'JSON', batch],
    ['/callback/sms', 'a form', () => ({ challenge: 'echo' })],
    ['/callback/sms', 'a query', () => ({ challenge: 'echo' })],
    ['/inbound/whatsapp', 'a query', reply],
    ['/status/whatsapp', 'a query', receipt],
  ])('in %s, sent as %s', async (path, format, bodyFor) => {
    const scene = await newScene(server, receiver.url);
    const guest = await scene.addGuest();
    const [{ providerId }] = await settledThread(scene, guest);
    await fuzz(server, path + format, {
      prepare: () => ({
        query: { token: GATEWAY_TOKEN },
        body: bodyFor({ from: guest.phone, providerId }),
      }),
      encode: ({ query, body }) =>
        format === 'a query'
          ? { method: 'GET', path: `${path}?${toQuery(query)}&${toQuery(body)}` }
          : {
              method: 'POST',
              path: `${path}?${toQuery(query)}`,
              ...(format === 'JSON'
                ? { headers: AS_JSON, body: toJson(body) }
                : { headers: AS_FORM, body: toQuery(body) }),
            },
    });
    await scene.readEntry(guest.id);
  });

  test('in the address of a file, a staff screen, the health check or a socket', async () => {
    const { location } = await newScene(server, receiver.url);
    const { body: html } = await sendRaw(server, { method: 'GET', path: pathOf(location.joinUrl) });
    const [stylesheet] = /\/[\w/-]+\.css/.exec(html)!;
    for (const path of [stylesheet, '/', '/assets/', '/_expo/static/', '/health', '/socket.io/'])
      await fuzz(server, path, {
        prepare: () => ({ tail: '', query: { EIO: 4, transport: 'polling', sid: '', j: '' } }),
        encode: ({ tail, query }) => ({
          method: 'GET',
          path: `${path}${toUrlPart(tail)}?${toQuery(query)}`,
        }),
      });
  });

  test('in the request that opens a WebSocket', async () => {
    await fuzz(server, 'upgrade', {
      prepare: () => ({ tail: '', query: { EIO: 4, transport: 'websocket', sid: '' } }),
      encode: ({ tail, query }) => ({
        method: 'GET',
        path: `/socket.io/${toUrlPart(tail)}?${toQuery(query)}`,
        headers: AS_UPGRADE,
      }),
    });
  });
});
