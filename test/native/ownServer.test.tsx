import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createServices } from '@/services/createServices';
import { fill, launch, PASSWORD, press, signIn } from './app';
import { startServerProcess, type ServerProcess } from './serverProcess';

/** A second server, which notes all that it is asked. */
const heard: { path?: string; authorization?: string }[] = [];
let health = { status: 200, body: '<h1>Printer</h1>' };
const other = createServer(({ url: path, headers: { authorization } }, response) => {
  heard.push({ path, authorization });
  if (health.status === 0) response.destroy();
  else if (path === '/health') response.writeHead(health.status).end(health.body);
  else response.end(JSON.stringify({ email: 'sam@example.com' }));
});

let server: ServerProcess;
let otherUrl: string;
beforeAll(async () => {
  server = await startServerProcess();
  await once(other.listen(0, '127.0.0.1'), 'listening');
  otherUrl = `http://127.0.0.1:${(other.address() as AddressInfo).port}`;
});
afterAll(async () => {
  other.close().closeAllConnections();
  await server.close();
});

async function connect(address: string, outcome: string | RegExp) {
  await fill('Server address', address);
  await press('Connect');
  await screen.findByText(outcome);
}

test('an installed app asks for its server, keeps it, and follows a link elsewhere only if told to', async () => {
  const email = 'owner@example.com';
  await createServices(server.url).api.call('signUp', {
    input: { email, password: PASSWORD, businessName: 'Juniper Kitchen' },
  });

  launch(createServices());
  await connect(email, /doesn’t look like a server’s address/);
  await connect(otherUrl, /isn’t Turnlark/);
  health = { status: 502, body: '' };
  await connect(otherUrl, /isn’t working right now/);
  health = { status: 0, body: '' };
  await connect(otherUrl, /Nothing answered/);
  await connect(` ${new URL(server.url).host}/sign-in `, 'Sign in to Turnlark');

  await press('Server');
  await connect(server.url, 'Sign in to Turnlark');

  screen.unmount();
  launch(createServices());
  await screen.findByText(server.url);
  await signIn(email);
  await screen.findByRole('button', { name: 'Create location' });

  health = { status: 200, body: '{"status":"ok"}' };
  heard.length = 0;
  act(() => router.push(`/link/abc?server=${encodeURIComponent(otherUrl)}`));
  await screen.findByText(otherUrl);
  await screen.findByText(/owner@example.com is signed in on this device/);
  expect(heard).toEqual([]);

  await press('Connect');
  await screen.findByText('Sign in as sam@example.com on this device.');
  expect([...new Set(heard.map(({ path }) => path))]).toEqual(['/health', '/api/auth/check-link']);
  expect(heard.filter(({ authorization }) => authorization)).toEqual([]);

  await press('Back to sign-in');
  await screen.findByText(otherUrl);
});
