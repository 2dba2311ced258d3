import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { createHttpGateway } from '../../server/src/adapters/httpGateway';
import { GATEWAY_TOKEN } from '../support';

interface Received {
  method?: string;
  url: string;
  headers: IncomingHttpHeaders;
  body: string;
}

/** An HTTP server on loopback that lasts as long as the running test. */
export async function listenAsGateway(answer: (response: ServerResponse, to: Received) => unknown) {
  const received: Received[] = [];
  const server = createServer(async (request, response) => {
    const { method, url = '', headers } = request;
    const got = { method, url, headers, body: await text(request) };
    received.push(got);
    answer(response, got);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  onTestFinished(close);
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, received, close };
}

export const answering =
  (code: number, body = '') =>
  (response: ServerResponse) =>
    response.writeHead(code, { location: '/elsewhere' }).end(body);

/** Reads the profile from a file, as start-up does. */
export function gatewayFrom(profile: unknown, environment = {}, settings = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'turnlark-profile-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const gatewayProfile = join(folder, 'profile.json');
  writeFileSync(gatewayProfile, typeof profile === 'string' ? profile : JSON.stringify(profile));
  return createHttpGateway(
    { gatewayProfile, gatewayToken: GATEWAY_TOKEN, publicUrl: 'https://line.example', ...settings },
    environment,
  )!;
}
