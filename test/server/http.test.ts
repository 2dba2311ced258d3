import { LIMITS } from '@turnlark/rules/limits';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  newBusiness,
  startTestServer,
  waitUntil,
  type Business,
  type TestServer,
} from '../support';

let server: TestServer;
let business: Business;
let webAppDir: string;
beforeAll(async () => {
  webAppDir = await mkdtemp(join(tmpdir(), 'turnlark-web-'));
  await mkdir(join(webAppDir, '_expo/static'), { recursive: true });
  await writeFile(join(webAppDir, 'index.html'), '<title>Staff app</title>');
  await writeFile(join(webAppDir, '_expo/static/app-1a2b.js'), 'void 0;'.repeat(10_000));
  await writeFile(join(webAppDir, '_expo/static/rest-3c4d.js'), 'plain');
  await writeFile(join(webAppDir, '_expo/static/rest-3c4d.js.br'), brotliCompressSync('copy'));
  server = await startTestServer({ webAppDir });
  business = await newBusiness(server);
});
afterAll(async () => {
  await server.close();
  await rm(webAppDir, { recursive: true });
});

const get = (path: string) => fetch(`${server.url}${path}`);

describe('bad input', () => {
  test.each([
    ['cut-off JSON', '{"name":', {}, 400, 'badJson'],
    ['a bare value', 'null', {}, 400, 'badJson'],
    ['a list', '[]', {}, 400, 'badBody'],
    ['deep nesting', `{"name":${'['.repeat(1e5)}${']'.repeat(1e5)}}`, {}, 400, expect.any(String)],
    ['a form', 'name=A', { 'Content-Type': 'application/x-www-form-urlencoded' }, 400, 'badBody'],
    ['an odd charset', '{}', { 'Content-Type': 'application/json; charset=x' }, 400, 'badRequest'],
    ['broken gzip', '{}', { 'Content-Encoding': 'gzip' }, 400, 'badRequest'],
    ['too much', JSON.stringify({ name: 'x'.repeat(LIMITS.jsonBytes) }), {}, 413, 'bodyTooLarge'],
  ])('a body of %s is refused', async (_what, body, headers, status, code) => {
    const response = await fetch(`${server.url}/api/locations/${business.locationId}`, {
      method: 'PATCH',
      headers: {
        Authorization: `Bearer ${business.token}`,
        'Content-Type': 'application/json',
        ...headers,
      },
      body,
    });
    expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
  });

  test.each([
    ['/api/entries/%E0%A4%A', 400],
    ['/%E0%A4%A', 400],
    ['/api/nothing', 404],
    ['/_expo/static/gone.js', 404],
  ])('%s answers %i', async (path, status) => {
    const response = await get(path);
    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({
      error: { code: expect.any(String), message: expect.any(String) },
    });
  });
});

test('a conflict carries the entry as the server has it', async () => {
  const { id } = await business.addGuest();
  await business.act(id, 'serve');
  const { status, body } = await business.api.send('actOnEntry', {
    id: id.toUpperCase(),
    input: { action: 'notify', expectedStatus: 'waiting' },
  });
  expect(status).toBe(409);
  expect(body.entry).toMatchObject({ id, status: 'served' });
});

describe('the staff web app', () => {
  test('opens at any screen, under a policy that works without HTTPS', async () => {
    const response = await get('/guests/new');
    expect(await response.text()).toContain('Staff app');
    expect(response.headers.get('Cache-Control')).toContain('max-age=0');
    expect(response.headers.get('Content-Security-Policy')).toContain("script-src 'self'");
    expect(response.headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure');
    expect(response.headers.has('Strict-Transport-Security')).toBe(false);
  });

  test('has its hashed files compressed and cached for good', async () => {
    const { headers } = await get('/_expo/static/app-1a2b.js');
    expect(headers.get('Content-Encoding')).toMatch(/gzip|br/);
    expect(headers.get('Cache-Control')).toContain('immutable');
  });

  test.each([
    ['gzip, br', 'copy'],
    ['identity', 'plain'],
  ])('sends a browser that accepts %s the %s file', async (accepted, content) => {
    const response = await fetch(`${server.url}/_expo/static/rest-3c4d.js`, {
      headers: { 'Accept-Encoding': accepted },
    });
    expect(response.headers.get('Content-Type')).toContain('javascript');
    expect(await response.text()).toBe(content);
  });
});

describe('the log', () => {
  test('names routes by their pattern', async () => {
    const { guestUrl } = await business.addGuest();
    await fetch(guestUrl!);
    await waitUntil(() => server.logs.some((line) => line.includes('/:token')));
    expect(server.logs.join()).not.toContain(guestUrl!.split('/').pop());
    expect(server.logs.join()).not.toContain(business.token);
  });

  test("keeps a database error's code, and none of its data", async () => {
    const { db, pool, log } = server.context;
    const report = (err: unknown) => log.warn({ err }, 'Provoked');
    await db.rows('SELECT $1::uuid', ['Zenobia\n    at Zenobia']).catch(report);
    await pool.query("INSERT INTO accounts (name) VALUES ('Zenobia')").catch(report);
    await db.User.create({ email: business.email, passwordHash: 'Zenobia' }).catch(report);

    const lines = server.logs.filter((line) => line.includes('Provoked'));
    expect(lines.map((line) => JSON.parse(line).err.code)).toEqual(['22P02', '23502', '23505']);
    expect(lines.join()).not.toMatch(/Zenobia|example\.com/);
  });
});
