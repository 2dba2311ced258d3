import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server as HttpServer } from 'node:http';
import { setImmediate as nextTurn } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import { openPool } from '../db/pool';

const ADAPTER_POOL_SIZE = 3;
/** Clients send nothing but their handshake. */
const MAX_PACKET_BYTES = 10_000;
/** When a server stops, its whole crowd comes to another at once. Taps are answered in between. */
const HANDSHAKES_A_TURN = 4;

/**
 * The adapter never gives back a LISTEN connection that died, so each outage would cost its pool
 * a place for good. This pool takes them back itself.
 */
export function openAdapterPool(url: string, log: Logger): Pool {
  const pool = openPool(url, log, ADAPTER_POOL_SIZE);
  const lent = new WeakSet<PoolClient>();
  pool.on('acquire', (client) => lent.add(client));
  pool.on('release', (_error, client) => lent.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (lent.has(client)) client.release(true);
    }),
  );
  return pool;
}

export function createSocketServer(httpServer: HttpServer, adapterPool: Pool, log: Logger): Server {
  const handshakes = pLimit(HANDSHAKES_A_TURN);
  const io = new Server(httpServer, {
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    allowRequest: (_request, answer) => void handshakes(nextTurn).then(() => answer(null, true)),
    adapter: createAdapter(adapterPool, {
      errorHandler: (err) => log.warn({ err }, 'A notice between servers was lost'),
    }),
  });
  // Socket.IO would keep each socket's first request for as long as it is open.
  io.engine.on('connection', (socket: { request: unknown }) => (socket.request = null));
  return io;
}
