import type { Server as HttpServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Server } from 'socket.io';

const GRACE_MS = 5_000;
const IDLE_CHECK_MS = 25;

/** Stops listening, drops the sockets and gives running requests a moment to finish. */
export async function drain(httpServer: HttpServer, io: Server): Promise<void> {
  // A kept-alive connection would otherwise go on bringing requests.
  httpServer.prependListener('request', (_request, response) =>
    response.setHeader('Connection', 'close'),
  );
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_MS);
  await Promise.race([io.close(), sleep(GRACE_MS, undefined, { ref: false })]);
  clearInterval(idleCheck);
  httpServer.closeAllConnections();
}
