import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect } from 'vitest';
import type { TestServer } from '../support';
import { damage, draw, mutationsOf, oddHeader } from './fuzzValues';

interface RawRequest {
  method: string;
  path: string;
  headers?: Record<string, string>;
  body?: string | Buffer;
}

/** Not through fetch, which tidies paths and headers. */
export async function sendRaw({ port }: TestServer, { body, ...options }: RawRequest) {
  const sent = request({ ...options, host: '127.0.0.1', port, agent: false });
  // The server may hang up on the rest of a request that it has already refused.
  sent.on('error', () => {});
  sent.on('upgrade', (response, socket) => sent.emit('response', response) && socket.destroy());
  const [response] = (await once(sent.end(body), 'response')) as [IncomingMessage];
  return { status: response.statusCode!, body: await text(response) };
}

/** Empties the log, and gives the errors that it held. */
export function takeErrors({ logs }: TestServer) {
  return logs.splice(0).filter((line) => JSON.parse(line).level >= 50);
}

/** Node itself refuses an address much longer than this. */
const PATH_LENGTH = 12_000;

interface Target<Parts> {
  /** The parts of a request that works. Called again once a request has used them up. */
  prepare: () => Parts | Promise<Parts>;
  encode: (parts: Parts) => RawRequest;
  afterAccepted?: () => Promise<unknown>;
}

/** Sends a valid request, then the same with one field, one header or one byte spoiled. */
export async function fuzz<Parts extends object>(
  server: TestServer,
  label: string,
  { prepare, encode, afterAccepted }: Target<Parts>,
) {
  let valid = await prepare();

  async function attempt(what: string, sent: RawRequest, mustBeBelow = 500) {
    const { status, body } = await sendRaw(server, {
      ...sent,
      path: sent.path.slice(0, PATH_LENGTH),
    });
    const about = `${label}, ${what}`;
    expect.soft(status, `${about}: ${body.slice(0, 300)}`).toBeLessThan(mustBeBelow);
    if (status === 429) await server.context.db.rows('DELETE FROM rate_limits');
    if (status < 400 && sent.method !== 'GET') {
      await afterAccepted?.();
      valid = await prepare();
    }
    expect.soft(takeErrors(server), about).toEqual([]);
  }

  await attempt('unchanged', encode(valid), 400);
  for (const [part, value] of Object.entries(valid))
    for (const { field, apply, describe } of mutationsOf(`${label} ${part}`, value))
      await attempt(
        `${part} ${field} as ${describe()}`,
        encode({ ...valid, [part]: apply(valid[part]) }),
      );
  for (const header of draw(label, oddHeader)) {
    const sent = encode(valid);
    await attempt(JSON.stringify(header).slice(0, 80), {
      ...sent,
      headers: { ...sent.headers, ...header },
    });
  }
  for (const spoil of draw(label, damage)) {
    const { body, ...sent } = encode(valid);
    // A damaged URL could name another host.
    if (body?.length && !body.includes('http://127'))
      await attempt('a damaged body', { ...sent, body: spoil(Buffer.from(body)) });
  }
}
