import { describe, expect, test } from 'vitest';
import { answering, gatewayFrom, listenAsGateway } from './gatewaySupport';

const PHONE = '+12025550123';
const BODY = 'Hi "Zoë" 李 &to=1+1 100% {env:KEY} {to}\n$&';
const NAME = 'Zoë "Z" {body}';

async function sendThrough(send: object, answer = answering(200), body = BODY) {
  const { url, received } = await listenAsGateway(answer);
  const usual = { method: 'POST', url: '{env:BASE}/send', format: 'json', fields: {} };
  const gateway = gatewayFrom({ sms: { send: { ...usual, ...send } } }, { BASE: url, KEY: 'k/&1' });
  const details = { ref: 'ours', kind: 'ready', variables: { name: NAME, ticket: '' } } as const;
  const result = await gateway.send('sms', PHONE, body, details).catch(() => 'unknown');
  expect(received).toHaveLength(1);
  return { result, ...received[0]! };
}

describe('a request', () => {
  test('as a form holds each value once, as text', async () => {
    const { url, headers, body } = await sendThrough({
      url: '{env:BASE}/accounts/{env:KEY}/{toDigits}',
      headers: { Authorization: 'Bearer {env:KEY}' },
      format: 'form',
      fields: { To: ['{to}'], Body: '{body}', Receipt: '{statusUrl}', Values: { 1: '{name}' } },
    });
    expect(url).toBe('/accounts/k%2F%261/12025550123');
    expect(headers).toMatchObject({
      authorization: 'Bearer k/&1',
      'content-type': 'application/x-www-form-urlencoded',
    });
    expect([...new URLSearchParams(body)]).toEqual([
      ['To', PHONE],
      ['Body', BODY],
      ['Receipt', 'https://line.example/status/sms?token=test-gateway-token&ref=ours'],
      ['Values', JSON.stringify({ 1: NAME })],
    ]);
  });

  test('as JSON keeps its shape, and takes the fields of its kind', async () => {
    const ready = {
      list: [{ text: '{body}', wide: '{unicode:true|false}' }],
      n: 1,
      t: '{ticket:-}',
    };
    const { body } = await sendThrough({ fields: { usual: true }, fieldsByKind: { ready } });
    expect(JSON.parse(body)).toEqual({ list: [{ text: BODY, wide: true }], n: 1, t: '-' });
  });

  test.each([
    ['Café 5€', '0'],
    [BODY, '2'],
  ])('as a query sends %j with the coding %s', async (text, coding) => {
    const fields = { text: '{body}', coding: '{unicode:2|0}' };
    const send = { method: 'GET', url: '{env:BASE}/send?v=2', format: 'query', fields };
    const { method, url } = await sendThrough(send, answering(202), text);
    expect(method).toBe('GET');
    expect(Object.fromEntries(new URLSearchParams(url.split('?')[1]))).toEqual({
      v: '2',
      text,
      coding,
    });
  });
});

const BY_JSON = { ok: { 'messages.0.code': [0, 1] }, id: 'messages.0.id' };
const BY_PATTERN = { ok: '^OK (?<id>\\w+)' };
const REFUSED = { status: 'failed', providerId: null };

test.each([
  [{}, 'Accepted', { status: 'sent', providerId: null }],
  [BY_JSON, '{"messages":[{"code":"0","id":7}]}', { status: 'sent', providerId: '7' }],
  [BY_JSON, '{"messages":[{"code":"4"}]}', REFUSED],
  [BY_JSON, '<html>', 'unknown'],
  [{ ok: { error: null, sid: '*' } }, '{"sid":"a"}', { status: 'sent', providerId: null }],
  [{ ok: { error: null } }, '{"error":{"code":9}}', REFUSED],
  [BY_PATTERN, 'OK a1', { status: 'sent', providerId: 'a1' }],
  [BY_PATTERN, 'ERR no credit', REFUSED],
])('with %j, status 200 and %s mean %j', async (send, answer, expected) => {
  expect((await sendThrough(send, answering(200, answer))).result).toEqual(expected);
});

const send = { method: 'POST', url: 'https://gateway.example', format: 'json', fields: {} };
const sending = (change: object) => ({ sms: { send: { ...send, ...change } } });

test.each<[string, unknown]>([
  ['is not valid JSON', '{"sms": hunter2}'],
  ['must be an object', []],
  ['must not be null', null],
  ['must describe sms, whatsapp or both', {}],
  ['signal is not one of sms, whatsapp', { signal: { send } }],
  ['sms.send is required', { sms: {} }],
  ['sms.send.persecond is not one of', sending({ persecond: 1 })],
  ['sms.send.perSecond must be a number', sending({ perSecond: 'hunter2' })],
  ['sms.send.format must be one of', sending({ format: 'hunter2' })],
  ['sms.send.format must be query', sending({ method: 'GET' })],
  ['sms.send.url must be an http', sending({ url: 'ftp://hunter2' })],
  ['sms.send.url cannot hold {body}', sending({ url: 'https://gateway.example/{body}' })],
  ['sms.send.headers.Who cannot hold {name}', sending({ headers: { Who: '{name}' } })],
  ['sms.send.headers.Key has a character', sending({ headers: { Key: 'hunter2\n' } })],
  [
    'sms.send.fields.a.0 has the unknown placeholder {text}',
    sending({ fields: { a: ['{text}'] } }),
  ],
  [
    'sms.send.fields.key needs the environment variable KEY',
    sending({ fields: { key: '{env:KEY}' } }),
  ],
  ['sms.send.fields.dlr needs GATEWAY_TOKEN', sending({ fields: { dlr: '{statusUrl}' } })],
  ['sms.send.fields.coding must give two choices', sending({ fields: { coding: '{unicode}' } })],
  ['sms.send.fieldsByKind.redy is not one of', sending({ fieldsByKind: { redy: {} } })],
  ['sms.send.ok is not a valid regular expression', sending({ ok: '(' })],
  ['whatsapp.inbound.body is required', { whatsapp: { send, inbound: { from: 'a' } } }],
  ['sms.status.map must map', { sms: { send, status: { id: 'a', value: 'b', map: { 1: 'ok' } } } }],
])('a broken profile says "%s", and quotes no value', (message, profile) => {
  const start = () => gatewayFrom(profile, {}, { gatewayToken: undefined });
  expect(start).toThrow(message);
  expect(start).not.toThrow('hunter2');
});

test('a missing profile names its setting', () => {
  expect(() => gatewayFrom({}, {}, { gatewayProfile: 'gateways/none.json' })).toThrow(
    'GATEWAY_PROFILE names a file that cannot be read',
  );
});

test('GATEWAY_URL serves the channel that the profile leaves out', async () => {
  const { url, received } = await listenAsGateway(answering(200, '{"status":"sent"}'));
  const gateway = gatewayFrom(sending({ url: `${url}/own` }), {}, { gatewayUrl: `${url}/plain` });
  for (const channel of ['sms', 'whatsapp'] as const)
    await gateway.send(channel, PHONE, BODY, { ref: 'ours', kind: 'join' });
  expect(received).toMatchObject([{ url: '/own' }, { url: '/plain' }]);
});
