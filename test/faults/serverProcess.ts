import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import type { Rig, Service } from '../../bench/support/rig';
import { openDatabaseLink } from './databaseLink';
import { listen } from './listen';

/** A production server that can be ended and started again, behind an address that stays. */
export async function prepareServer(rig: Rig, env: Record<string, string>) {
  const link = await openDatabaseLink(rig.databaseUrl);
  let running: Service | undefined;
  let crashes = 0;

  const front = await listen(
    createServer({ noDelay: true }, (client) => {
      if (!running) return void client.resetAndDestroy();
      const port = Number(new URL(running.url).port);
      pipeline(client, connect({ host: '127.0.0.1', port, noDelay: true }), client, () => {});
    }),
  );
  const url = `http://${front.address}`;

  async function end(signal: 'SIGTERM' | 'SIGKILL') {
    if (!running) return;
    running.process.kill(signal);
    await once(running.process, 'exit');
  }

  return {
    url,
    link,
    async start() {
      running = await rig.startServer({ ...env, DATABASE_URL: link.url, PUBLIC_URL: url });
      running.process.once('exit', (code, signal) => {
        running = undefined;
        if (code !== 0 && signal !== 'SIGKILL') crashes++;
      });
    },
    stop: () => end('SIGTERM'),
    kill: () => end('SIGKILL'),
    freeze: () => running?.process.kill('SIGSTOP'),
    thaw: () => running?.process.kill('SIGCONT'),
    crashes: () => crashes,
    async close() {
      await end('SIGKILL');
      front.close();
      link.close();
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof prepareServer>>;
