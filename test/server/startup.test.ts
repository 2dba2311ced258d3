import { execFile } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { promisify } from 'node:util';
import { Router } from 'express';
import { describe, expect, onTestFinished, test } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/postgres';
import { readSettings } from '../../server/src/settings';
import {
  connectStaff,
  newBusiness,
  startTestServer,
  waitUntil,
  type TestServerOptions,
} from '../support';

const REQUIRED = {
  DATABASE_URL: 'postgres:///turnlark',
  PUBLIC_URL: 'https://line.example.com/',
  SECRET_KEY: 'long enough to be a key',
};

async function start(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

const health = async ({ url }: { url: string }) => (await fetch(`${url}/health`)).status;

describe('settings', () => {
  test('have safe defaults, and an empty variable counts as unset', () => {
    expect(readSettings({ ...REQUIRED, GATEWAY_TOKEN: '', PORT: '' })).toMatchObject({
      publicUrl: 'https://line.example.com',
      port: 3000,
      gatewayToken: undefined,
      openSignUp: false,
      trustProxy: 0,
    });
  });

  test.each([
    ['DATABASE_URL', 'mysql:///turnlark'],
    ['PUBLIC_URL', 'line.example.com'],
    ['PUBLIC_URL', 'https://example.com/line'],
    ['SECRET_KEY', 'short'],
    ['PORT', '70000'],
    ['GATEWAY_URL', 'ftp://example.com'],
    ['OPEN_SIGN_UP', 'maybe'],
    ['TRUST_PROXY', 'true'],
    ['LOG_LEVEL', 'loud'],
  ])('refuse %s=%s by name', (name, value) => {
    expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(new RegExp(`^${name} must`));
  });

  test('that are missing stop the production entry point', async () => {
    const run = promisify(execFile)(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
      env: {} as NodeJS.ProcessEnv,
    });
    const { code, stderr } = await run.catch((failure) => failure);
    expect(code).toBe(1);
    for (const name of Object.keys(REQUIRED)) expect(stderr).toContain(`${name} is required`);
  });
});

test('servers that start together on an empty database all come up', async () => {
  const name = `turnlark_test_together_${process.pid}`;
  const databaseUrl = await ensureDatabase(name);
  onTestFinished(() => dropDatabase(name));
  const servers = await Promise.all([1, 2, 3].map(() => start({ settings: { databaseUrl } })));
  expect(await Promise.all(servers.map(health))).toEqual([200, 200, 200]);
});

test('closing lets a running request finish', async () => {
  const gate = new EventEmitter();
  const server = await start({
    before: ({ db }) =>
      Router().get('/slow', async (_request, response) => {
        gate.emit('entered');
        await once(gate, 'open');
        response.json(await db.rows('SELECT 1 AS one'));
      }),
  });
  const slow = fetch(`${server.url}/slow`);
  await once(gate, 'entered');
  const closed = server.close();
  await waitUntil(() => !server.httpServer.listening);
  gate.emit('open');
  expect(await (await slow).json()).toEqual([{ one: 1 }]);
  await closed;
});

test('a database outage answers 503, and the servers recover from it', async () => {
  const settings = { logLevel: 'silent' } as const;
  const [admin, here] = await Promise.all([start(), start({ settings })]);
  const there = await start({ beside: here, settings });
  const business = await newBusiness(here);
  const device = await connectStaff(there, business);
  const { databaseName } = here.installation;
  const { rows } = admin.context.db;

  await rows(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
  await waitUntil(async () => {
    const cut = await rows(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [databaseName],
    );
    return cut.length === 0;
  });
  const { email, password } = business;
  expect(await health(here)).toBe(503);
  expect((await business.api.send('getProfile')).status).toBe(503);
  expect((await here.api.send('signIn', { input: { email, password } })).status).toBe(503);
  await expect(connectStaff(here, business)).rejects.toMatchObject({ data: { status: 503 } });

  await rows(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
  expect(await health(here)).toBe(200);
  await waitUntil(async () => {
    await business.addGuest();
    return device.payloads('entry.created').length;
  });
});
