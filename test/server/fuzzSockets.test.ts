import { Manager } from 'socket.io-client';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { newBusiness } from '../support';
import { serverForFile } from '../support/serverForFile';
import { takeErrors } from './fuzzSupport';
import { mutationsOf, TEXTS, toJson } from './fuzzValues';
import { tokenOf } from './guestSupport';

// Socket.IO's packet types.
const [CONNECT, DISCONNECT, EVENT, ACK, REFUSED, BINARY_EVENT] = '012345';

/** Clients have no events to send, so these are the server's own and those with a meaning in Node. */
const EVENTS = [
  'entry.created',
  'entry.updated',
  'entry.reordered',
  'message.updated',
  'location.updated',
  'heartbeat',
  'snapshot',
  'commit',
  'error',
  'connect',
  'disconnect',
  'newListener',
  '__proto__',
];

const server = serverForFile();
let logins: Record<string, object>;

beforeAll(async () => {
  const { token, locationId, location, addGuest } = await newBusiness(server);
  logins = {
    '/': { token, locationId },
    '/guest': { token: tokenOf(await addGuest()) },
    '/display': { token: location.displayUrl.split('/').at(-1) },
  };
});
afterEach(() => expect(takeErrors(server)).toEqual([]));

/** Writes packets by hand, since the client refuses to send most of these. */
async function shakeHands(namespace: string, auth: unknown, packets: (string | Buffer)[] = []) {
  const manager = new Manager(server.url, { transports: ['websocket'], reconnection: false });
  await new Promise<void>((resolve, reject) => manager.once('open', resolve).once('error', reject));
  const { engine } = manager;
  const closed = new Promise((resolve) => engine.once('close', () => resolve('closed')));

  function connect(to: string, json: string) {
    const answered = new Promise((resolve) =>
      manager.on('packet', ({ nsp, type }) => nsp === to && resolve(String(type))),
    );
    engine.write(`${CONNECT}${to},${json}`);
    return Promise.race([answered, closed]);
  }

  const answer = await connect(namespace, toJson(auth));
  for (const packet of packets) engine.write(packet);
  // Its refusal shows that everything before it has been read.
  await connect('/nowhere', '');
  engine.close();
  return answer;
}

describe.each(['/', '/guest', '/display'])('the socket namespace %s', (namespace) => {
  test('answers or hangs up on any handshake', async () => {
    const login = logins[namespace];
    const spoiled = [
      ...mutationsOf(namespace, login).map(({ apply }) => apply(login)),
      ...Object.keys(login).flatMap((key) => TEXTS.map((text) => ({ ...login, [key]: text }))),
    ];
    for (const auth of spoiled)
      expect(await shakeHands(namespace, auth)).toBeOneOf([CONNECT, REFUSED, 'closed']);
    expect(await shakeHands(namespace, login)).toBe(CONNECT);
  });

  test('outlasts any event or packet', async () => {
    const login = logins[namespace];
    const packet = (type: string, rest = '') => `${type}${namespace},${rest}`;
    const events = [
      ...EVENTS.map((name) => [name, { revision: 1 }]),
      ...mutationsOf(namespace, ['error', { revision: 1 }]).map(({ apply }) =>
        apply(['error', { revision: 1 }]),
      ),
    ];
    const attachment = (num: unknown) => toJson(['error', { _placeholder: true, num }]);
    const bytes = Buffer.from([0, 255]);
    for (const packets of [
      ...events.map((event) => [packet(EVENT, toJson(event))]),
      [packet(EVENT, `${'9'.repeat(400)}["error"]`)],
      [packet(EVENT, '["cut')],
      [packet(ACK, '1[]')],
      [packet(REFUSED, '{}')],
      [packet(CONNECT, toJson(login))],
      [packet(DISCONNECT), packet(DISCONNECT)],
      [packet(DISCONNECT), packet(CONNECT, toJson(login)), packet(CONNECT, toJson(login))],
      ...[0, 9, 'splice'].map((num) => [packet(`${BINARY_EVENT}1-`, attachment(num)), bytes]),
      [packet(`${BINARY_EVENT}1e9-`, attachment(0))],
      [bytes],
      ['9\0'],
      [''],
    ])
      expect(await shakeHands(namespace, login, packets)).toBe(CONNECT);
    expect(await shakeHands(namespace, login)).toBe(CONNECT);
  });
});
