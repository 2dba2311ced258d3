import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { NetworkInterfaceInfo } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';
import { chooseAddresses } from '../../dev/addresses';
import { claimDevDatabase } from '../../dev/devDatabase';
import { checkGivenServer, dropDatabase, query } from '../../dev/postgres';

function adapter(address: string, internal = false) {
  return [{ address, internal, family: 'IPv4' } as NetworkInterfaceInfo];
}

/** A port held by something that hangs up on every caller. */
async function takePort() {
  const holder = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  return (holder.address() as AddressInfo).port;
}

test('development stays on this computer, and steps over a busy port', async () => {
  const busy = await takePort();
  const { listenHost, serverPort, serverUrl } = await chooseAddresses(false, busy);
  expect(listenHost).toBe('127.0.0.1');
  expect(serverPort).not.toBe(busy);
  expect(serverUrl).toBe(`http://localhost:${serverPort}`);
});

test("--lan links to the network's address, not a container bridge's", async () => {
  const lo = adapter('127.0.0.1', true);
  const adapters = { lo, docker0: adapter('198.51.100.1'), wlan0: adapter('192.0.2.7') };
  expect(await chooseAddresses(true, undefined, adapters)).toMatchObject({
    listenHost: '0.0.0.0',
    serverUrl: expect.stringContaining('http://192.0.2.7:'),
    appUrl: expect.stringContaining('http://192.0.2.7:'),
  });
  await expect(chooseAddresses(true, undefined, { lo })).rejects.toThrow('no network');
});

test('a DATABASE_URL that does not answer is named, without its password', async () => {
  const url = `postgres://ana:hunter2@127.0.0.1:${await takePort()}/postgres`;
  const { message } = await checkGivenServer(url).catch((error) => error);
  expect(message).toContain('DATABASE_URL');
  expect(message).not.toContain('hunter2');
});

test('development takes an empty database or its own, and never one with other data', async () => {
  const name = `turnlark_test_claim_${process.pid}`;
  onTestFinished(() => dropDatabase(name));
  const url = await claimDevDatabase(name);
  await query(url, 'CREATE TABLE accounts ()');
  expect(await claimDevDatabase(name)).toBe(url);

  await query(url, 'DROP SCHEMA demo');
  await expect(claimDevDatabase(name)).rejects.toThrow('already holds other data');
});
