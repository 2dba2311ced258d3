import { networkInterfaces } from 'node:os';
import getPort, { portNumbers } from 'get-port';
import { SetupProblem } from './SetupProblem';

const SERVER_PORT = 3000;
const APP_PORT = 8081;
const VIRTUAL_ADAPTER = /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|utun|tun|wg|tailscale)/;

type Adapters = ReturnType<typeof networkInterfaces>;

export interface Addresses {
  lan: boolean;
  listenHost: string;
  serverPort: number;
  serverUrl: string;
  appPort: number;
  appUrl: string;
}

function lanAddress(adapters: Adapters): string {
  const found = Object.entries(adapters)
    .flatMap(([name, addresses = []]) => (VIRTUAL_ADAPTER.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (found) return found.address;
  throw new SetupProblem("This computer is on no network. Join the phone's, or leave out --lan.");
}

function freePortFrom(first: number): Promise<number> {
  return getPort({ port: portNumbers(first, first + 20) });
}

/** Only this computer can connect, unless `lan` lets in the phones on its network. */
export async function chooseAddresses(
  lan: boolean,
  firstPort = Number(process.env.PORT) || SERVER_PORT,
  adapters: Adapters = networkInterfaces(),
): Promise<Addresses> {
  const linkHost = lan ? lanAddress(adapters) : 'localhost';
  const serverPort = await freePortFrom(firstPort);
  const appPort = await freePortFrom(APP_PORT);
  return {
    lan,
    listenHost: lan ? '0.0.0.0' : '127.0.0.1',
    serverPort,
    serverUrl: `http://${linkHost}:${serverPort}`,
    appPort,
    appUrl: `http://${linkHost}:${appPort}`,
  };
}
