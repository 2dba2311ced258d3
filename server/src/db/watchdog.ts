import type { Logger } from 'pino';
import { openPool } from './pool';
import { WatchedClient } from './WatchedClient';

const TICK_MS = 1_000;
/** Counted in ticks, so that a stall of this process is not held against the database. */
const PATIENCE_TICKS = 5;

/**
 * After a failover or a partition, TCP waits a quarter of an hour for an answer, and so would the
 * line or the texts behind that query. A query timeout would also end reports that are only slow.
 * This asks the database which connections it still has and hangs up on the others, or on all if
 * it stays silent. The function returned stops it.
 */
export function startWatchdog(url: string, log: Logger): () => Promise<void> {
  const pool = openPool(url, log, 1);
  let isAsking = false;
  let silentTicks = 0;

  function hangUpOn(clients: WatchedClient[]): void {
    const dead = clients.filter((client) => WatchedClient.open.has(client));
    if (dead.length > 0) log.warn({ count: dead.length }, 'Hung up on dead database connections');
    for (const client of dead) client.hangUp();
  }

  async function callRoll(): Promise<void> {
    const clients = [...WatchedClient.open].filter((client) => client.backendPid);
    isAsking = true;
    silentTicks = 0;
    try {
      const { rows } = await pool.query<{ pid: number }>('SELECT pid FROM pg_stat_activity');
      hangUpOn(clients.filter((client) => !rows.some(({ pid }) => pid === client.backendPid)));
    } catch (err) {
      log.debug({ err }, 'Could not check the database connections');
    }
    isAsking = false;
  }

  const ticking = setInterval(() => {
    if (!isAsking) void callRoll();
    else if (++silentTicks === PATIENCE_TICKS) hangUpOn([...WatchedClient.open]);
  }, TICK_MS);

  return () => pool.end().finally(() => clearInterval(ticking));
}
