import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Webhook } from 'standardwebhooks';
import { waitUntil } from '../support/waitUntil';

export const ALLOW_LOOPBACK = { webhookAllowAddresses: ['127.0.0.1', '::1'] };

interface Received {
  headers: Record<string, string>;
  body: string;
}

export const answerWith =
  (status: number, headers = {}) =>
  (response: ServerResponse): unknown =>
    response.writeHead(status, headers).end();

/** The event, if the Standard Webhooks library accepts its signature. */
export function verified(secret: string, { body, headers }: Received) {
  new Webhook(secret).verify(body, headers);
  return JSON.parse(body);
}

/** Listens on loopback. Set `answer` to change how it behaves. */
export async function startReceiver() {
  const requests: Received[] = [];
  const http = createServer(async (request, response) => {
    requests.push({ headers: request.headers as Received['headers'], body: await text(request) });
    receiver.answer(response);
  });
  await once(http.listen(0, '127.0.0.1'), 'listening');
  const receiver = {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}/hooks`,
    requests,
    answer: answerWith(200),
    received: (count: number) => waitUntil(() => requests.length >= count && requests),
    close: () => {
      http.close();
      http.closeAllConnections();
    },
  };
  return receiver;
}
