import type { ServerResponse } from 'node:http';
import { expect, test } from 'vitest';
import { createHttpGateway } from '../../server/src/adapters/httpGateway';
import { answering, listenAsGateway } from './gatewaySupport';

async function listen(answer: (response: ServerResponse) => unknown) {
  const gateway = await listenAsGateway(answer);
  return { ...gateway, url: `${gateway.url}/send?key=k` };
}

const send = (gatewayUrl: string, timeoutMs?: number) =>
  createHttpGateway({ gatewayUrl, publicUrl: '' }, {}, timeoutMs)!.send(
    'sms',
    '+12025550123',
    'Hi "Zoë" 李',
    {
      ref: 'ours',
      kind: 'ready',
    },
  );

test('a text is posted as JSON', async () => {
  const { url, received } = await listen(answering(200, '{"providerId":"p1","status":"sent"}'));
  expect(await send(url)).toEqual({ providerId: 'p1', status: 'sent' });
  expect(received).toMatchObject([
    {
      method: 'POST',
      url: '/send?key=k',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({
        channel: 'sms',
        to: '+12025550123',
        body: 'Hi "Zoë" 李',
        ref: 'ours',
        kind: 'ready',
      }),
    },
  ]);
});

test('a password in the address is sent as basic authentication', async () => {
  const { url, received } = await listen(answering(200, '{"status":"sent"}'));
  await send(url.replace('//', '//line:p%40ss@'));
  expect(received).toMatchObject([{ headers: { authorization: `Basic ${btoa('line:p@ss')}` } }]);
});

test.each([
  [202, '{"providerId":7,"status":"queued"}', 'sent', '7'],
  [200, '{"status":"delivered"}', 'delivered', null],
  [200, '{"providerId":null,"status":"failed"}', 'failed', null],
  [403, 'No', 'failed', null],
  [429, 'Slow down', 'unreachable', null],
])('the answer %i %s means %s', async (code, body, status, providerId) => {
  const { url } = await listen(answering(code, body));
  expect(await send(url)).toEqual({ status, providerId });
});

test.each<[string, (response: ServerResponse) => unknown]>([
  ['a server error', answering(500)],
  ['a redirect', answering(307)],
  ['a web page', answering(200, '<html>')],
  ['no status', answering(200, '{}')],
  ['a strange status', answering(200, '{"status":"maybe"}')],
  ['a huge answer', answering(200, `{"status":"sent","pad":"${'x'.repeat(200_000)}"}`)],
  ['a dropped connection', (response) => response.destroy()],
])('after %s the outcome is unknown, and the text is not posted again', async (_name, answer) => {
  const { url, received } = await listen(answer);
  await expect(send(url)).rejects.toThrow();
  expect(received).toHaveLength(1);
});

test.each<[string, (response: ServerResponse) => unknown]>([
  ['never starts', () => {}],
  ['never ends', (response) => response.write('{')],
])('an answer that %s times out', async (_name, answer) => {
  const { url } = await listen(answer);
  await expect(send(url, 200)).rejects.toMatchObject({ code: 'TIMEOUT' });
});

test('a failed TLS handshake and a closed port are unreachable', async () => {
  const { url, close, received } = await listen(answering(200));
  expect((await send(url.replace('http:', 'https:'))).status).toBe('unreachable');
  close();
  expect((await send(url)).status).toBe('unreachable');
  expect(received).toEqual([]);
});
