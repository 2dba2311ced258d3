import pg, { type Pool } from 'pg';
import type { Logger } from 'pino';
import { WatchedClient } from './WatchedClient';

/** A plain pg pool. Without an error listener, a dropped connection ends the process. */
export function openPool(url: string, log: Logger, max: number): Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    connectionTimeoutMillis: 10_000,
    Client: WatchedClient,
    onConnect: (client) => (client as WatchedClient).setUpSession(),
  });
  const report = (err: Error): void => log.warn({ err }, 'A database connection was lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return pool;
}
