import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { createRecordingGateway } from '../../dev/standIns/gateway';
import { createRecordingMailer, type RecordingMailer } from '../../dev/standIns/mailer';
import { buildTemporaryTasks } from '../../scripts/serverBundle';
import { buildGuestAssets } from '../../server/guest/build';
import { startServer, type RunningServer } from '../../server/src/app';
import type { Additions } from '../../server/src/http/site';
import type { Parts } from '../../server/src/parts';
import { readSettings, type Settings } from '../../server/src/settings';
import { createApi, type TestApi } from './api';
import { createClock, type TestClock } from './clock';

export const GATEWAY_TOKEN = 'test-gateway-token';

export interface TestServerOptions extends Additions {
  /** Share that server's database, clock and stand-ins. The last to close drops the database. */
  beside?: TestServer;
  settings?: Partial<Settings>;
  parts?: Partial<Parts>;
  webAppDir?: string;
}

/** What the servers of one installation have in common. */
interface Installation {
  databaseName: string;
  databaseUrl: string;
  guestAssetsDir: string;
  tasksDir: string;
  clock: TestClock;
  gateway: ReturnType<typeof createRecordingGateway>;
  mailer: RecordingMailer;
  servers: number;
}

export interface TestServer
  extends RunningServer, Pick<Installation, 'clock' | 'gateway' | 'mailer'> {
  url: string;
  /** Signed in as nobody. */
  api: TestApi;
  /** Every line logged so far. */
  logs: string[];
  installation: Installation;
}

async function install(): Promise<Installation> {
  const databaseName = `turnlark_test_${randomBytes(6).toString('hex')}`;
  const guestAssetsDir = await mkdtemp(join(tmpdir(), 'turnlark-guest-'));
  await buildGuestAssets(guestAssetsDir);
  const databaseUrl = await ensureDatabase(databaseName);
  return {
    databaseName,
    databaseUrl,
    guestAssetsDir,
    tasksDir: await buildTemporaryTasks(),
    clock: createClock(),
    gateway: createRecordingGateway(),
    mailer: createRecordingMailer(),
    servers: 0,
  };
}

async function leave(installation: Installation) {
  if (--installation.servers > 0) return;
  await dropDatabase(installation.databaseName);
  await rm(installation.guestAssetsDir, { recursive: true });
  await rm(installation.tasksDir, { recursive: true });
}

/** Links need the port before the server listens, and another test may take it in between. */
async function onFreePort(start: (port: number) => Promise<RunningServer>): Promise<RunningServer> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return start(port).catch((error) => {
    if (error.code === 'EADDRINUSE' && error.port === port) return onFreePort(start);
    throw error;
  });
}

/** The real server, on a fresh database and a free loopback port. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { beside, settings, parts, webAppDir, ...additions } = options;
  const installation = beside?.installation ?? (await install());
  const { clock, gateway, mailer, guestAssetsDir, tasksDir } = installation;
  installation.servers++;

  const logs: string[] = [];
  function write(line: string) {
    logs.push(line);
    if (JSON.parse(line).level >= 50) process.stderr.write(line);
  }

  const server = await onFreePort((port) => {
    const defaults = readSettings({
      DATABASE_URL: installation.databaseUrl,
      PUBLIC_URL: `http://127.0.0.1:${settings?.port ?? port}`,
      SECRET_KEY: 'a key for tests and nothing else',
      HOST: '127.0.0.1',
      PORT: String(port),
      GATEWAY_TOKEN,
      OPEN_SIGN_UP: 'true',
      LOG_LEVEL: 'debug',
    });
    return startServer(
      { ...defaults, ...settings },
      { gateway, mailer, clock: clock.now, guestAssetsDir, tasksDir, webAppDir, ...parts },
      { ...additions, logTo: { write } },
    );
  }).catch(async (error) => {
    await leave(installation);
    throw error;
  });

  const url = `http://127.0.0.1:${server.port}`;
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= server.close().then(() => leave(installation)));
  return { ...server, url, api: createApi(url), clock, gateway, mailer, logs, installation, close };
}
