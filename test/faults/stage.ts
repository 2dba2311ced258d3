import { createServer } from 'node:net';
import type { Rig } from '../../bench/support/rig';
import { MIGRATION_LOCK } from '../../server/src/db/migrate';
import { waitUntil } from '../support/waitUntil';
import { listen } from './listen';
import { startReceiver } from './receiver';
import { prepareServer, type ServerProcess } from './serverProcess';

export const GATEWAY_TOKEN = 'faults-gateway-token';

/** Some recoveries take a quarter of a minute by design, and the machine may be busy. */
export const eventually: typeof waitUntil = (check) => waitUntil(check, 45_000);

/** Two server processes on one database, with all that they talk to. Neither runs yet. */
export async function buildStage(rig: Rig) {
  const { sql } = rig;
  const [gateway, webhooks] = [await startReceiver(), await startReceiver()];
  const muteSmtp = await listen(createServer());
  const servers = await Promise.all(
    [0, 1].map((index) =>
      prepareServer(rig, {
        GATEWAY_URL: `${gateway.url}/${index}`,
        GATEWAY_TOKEN,
        SMTP_URL: `smtp://${muteSmtp.address}`,
        MAIL_FROM: 'line@example.com',
        WEBHOOK_ALLOW_ADDRESSES: '127.0.0.1',
      }),
    ),
  );
  const links = servers.map(({ link }) => link);

  /** The backends of these servers that fit a condition on pg_stat_activity. */
  async function backends(condition = 'true') {
    const { rows } = await sql.query<{ pid: number }>(
      `SELECT pid FROM pg_stat_activity
       WHERE datname = current_database() AND pid = ANY($1) AND ${condition}`,
      [links.flatMap((link) => link.pids())],
    );
    return rows.map(({ pid }) => pid);
  }

  return {
    ...{ sql, servers, links, gateway, webhooks, backends },

    terminate: (pids: number[]) =>
      sql.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid = ANY($1)`,
        [pids],
      ),

    /** Neither may migrate until both are waiting to. */
    async startTogether() {
      const gate = await sql.connect();
      await gate.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK]);
      const opened = eventually(
        async () => (await backends(`wait_event = 'advisory'`)).length === servers.length,
      ).finally(() => gate.release(true));
      const starts = servers.map((server) => server.start());
      await Promise.allSettled([opened, ...starts]);
      await Promise.all(starts);
    },

    /** A server whose text the gateway has, and leaves unanswered until it is resumed. */
    async catchSending() {
      gateway.hang();
      const { path } = await eventually(() => gateway.unanswered()[0]);
      return servers[Number(path.slice(1))]!;
    },

    /** Stalls a write that has its location's lock, and lets it go on once `strike` has returned. */
    async catchWriting(strike?: (server: ServerProcess, pid: number) => unknown) {
      const blocker = await sql.connect();
      try {
        await blocker.query('BEGIN; LOCK audit_events IN SHARE MODE');
        const stalled = `pid IN (SELECT pid FROM pg_locks WHERE relation = 'audit_events'::regclass AND NOT granted)`;
        const pid = await eventually(async () => (await backends(stalled))[0]);
        const server = servers.find(({ link }) => link.pids().includes(pid))!;
        await strike?.(server, pid);
        return server;
      } finally {
        blocker.release(true);
      }
    },

    async close() {
      await Promise.all(servers.map((server) => server.close()));
      for (const peer of [gateway, webhooks, muteSmtp]) peer.close();
    },
  };
}

export type Stage = Awaited<ReturnType<typeof buildStage>>;
