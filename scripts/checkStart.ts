// Starts the production build on an empty database, and uses each thing that it serves.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import getPort from 'get-port';
import { dropDatabase, ensureDatabase } from '../dev/postgres';
import rootPackage from '../package.json';
import { comesUp } from './comesUp';

const database = `turnlark_start_${process.pid}`;
const port = await getPort();
const origin = `http://127.0.0.1:${port}`;

async function load(path: string, init?: RequestInit): Promise<string> {
  const response = await fetch(new URL(path, origin), init);
  assert(response.ok, `${path} answered ${response.status}`);
  return response.text();
}

async function post<Answer>(path: string, body: object, token = ''): Promise<Answer> {
  const headers = { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` };
  return JSON.parse(await load(path, { method: 'POST', headers, body: JSON.stringify(body) }));
}

async function loadPage(path: string, init?: RequestInit): Promise<void> {
  const html = await load(path, { headers: { Accept: 'text/html' }, ...init });
  const assets = html.match(/(?<=(?:src|href)=")[^"]+\.(?:js|css)\b/g) ?? [];
  assert(assets.length > 0, `${path} has no scripts or styles`);
  for (const asset of assets) assert.doesNotMatch(await load(asset), /^<!doctype/i);
}

const server = spawn(`exec ${rootPackage.scripts.start}`, {
  shell: true,
  stdio: 'inherit',
  timeout: 120_000,
  killSignal: 'SIGKILL',
  env: {
    ...process.env,
    DATABASE_URL: await ensureDatabase(database),
    SECRET_KEY: randomBytes(32).toString('hex'),
    PUBLIC_URL: origin,
    HOST: '127.0.0.1',
    PORT: String(port),
  },
});
const exited = once(server, 'exit');

try {
  assert(await comesUp(server, `${origin}/health`), 'The server did not start');
  const owner = { email: 'owner@example.com', password: 'a long password', businessName: 'Cafe' };
  const { token } = await post<{ token: string }>('/api/auth/sign-up', owner);
  const location = { name: 'Cafe', tz: 'America/New_York', country: 'US' };
  const { id, joinUrl } = await post<{ id: string; joinUrl: string }>(
    '/api/locations',
    location,
    token,
  );
  const guest = new URLSearchParams({ name: 'Ana', phone: '(202) 555-0123', partySize: '2' });

  await loadPage('/sign-in');
  await loadPage(joinUrl, { method: 'POST', body: guest });
  // A workbook is made by a task, which is built apart from the server.
  await load(`/api/locations/${id}/export?from=2027-03-01&to=2027-03-01&format=xlsx`, {
    headers: { Authorization: `Bearer ${token}` },
  });
} finally {
  server.kill('SIGTERM');
  await exited;
  await dropDatabase(database);
}
assert.equal(server.exitCode, 0, 'The server did not stop cleanly');
console.log('The production build starts, serves the API, the app and guest pages, and stops.');
