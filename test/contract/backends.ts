import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { createApi } from '@/services/api/createApi';
import type { StaffEvent } from '@/services/realtime/types';
import { createMemoryApi } from '../../dev/memoryApi/createMemoryApi';
import { callBack } from '../../dev/standIns/callbacks';
import { wordProblem } from '../../server/src/http/wordProblem';
import { LOCATION, PASSWORD, startTestServer, uniqueEmail, uniquePhone } from '../support';
import { overHttp, type Backend } from '../sync/standIns';

export function startFake() {
  return createMemoryApi({ publicUrl: 'https://line.example', newId: randomUUID, wordProblem });
}

/** Set up as the fake is: without mail, and with a gateway whose every text arrives. */
export async function startReal() {
  const gateway = {
    send: async () => ({ providerId: randomUUID(), status: 'delivered' as const }),
  };
  const { url, context, close } = await startTestServer({ parts: { gateway, mailer: undefined } });
  const replyAsGuest = (from: string, body: string) =>
    callBack(context.settings, '/inbound', { from, body });
  return { ...overHttp(url), replyAsGuest, close };
}

/** Calls routes through the app's own client. */
export function clientOf({ transport }: Backend, token?: string) {
  const api = createApi(transport, randomUUID);
  const call = (name, id?, input?, more?) => api.call(name, { id, input, token, ...more });
  /** As "400 phoneInvalid": the status, and the code of the first bad field or else of the whole. */
  const refusal = (name, id?, input?, more?) =>
    call(name, id, input, more).then(
      () => 'not refused',
      ({ status, problem, problems = {} }) =>
        `${status} ${(Object.values(problems)[0] ?? problem).code}`,
    );
  return { call, refusal, token: token! };
}

export async function openBusiness(backend: Backend, settings = {}) {
  const nobody = clientOf(backend);
  const login = { email: uniqueEmail(), password: PASSWORD };
  const { token } = await nobody.call('signUp', '', { ...login, businessName: 'Juniper' });
  const owner = clientOf(backend, token);
  const location = await owner.call('createLocation', '', { ...LOCATION, ...settings });
  const { id } = location;
  return {
    ...owner,
    nobody,
    login,
    location,
    id,
    add: (name: string, more = {}) =>
      owner.call('addEntry', id, { name, phone: uniquePhone(), partySize: 2, ...more }),
    act: (entry, action: string) => owner.call('actOnEntry', entry.id, { action }),
    names: async (query = {}) =>
      (await owner.call('listEntries', id, query)).entries.map(({ name }) => name),
    async hire(role: string, email = uniqueEmail(role)) {
      const invite = await owner.call('inviteMember', '', { email, role, locationIds: [id] });
      const accepted = await nobody.call('acceptInvite', '', {
        token: tokenOf(invite),
        password: PASSWORD,
      });
      return { ...clientOf(backend, accepted.token), id: invite.id };
    },
  };
}

export function tokenOf({ inviteUrl }) {
  return inviteUrl.split('/').at(-1);
}

export function listen({ realtime }: Backend, token: string, locationId: string) {
  const heard = { state: 'connecting', events: [] as StaffEvent[] };
  const room = realtime.join(
    { token, locationId },
    {
      onConnect: () => (heard.state = 'connected'),
      onDrop: () => (heard.state = 'dropped'),
      onEvent: (event) => heard.events.push(event),
    },
  );
  onTestFinished(room.leave);
  return heard;
}
