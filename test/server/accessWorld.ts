import type { Role } from '@turnlark/rules/types/account';
import { randomUUID } from 'node:crypto';
import { createMember } from '../../server/src/auth/members';
import { hashPassword } from '../../server/src/auth/passwords';
import { openSession } from '../../server/src/auth/sessions';
import {
  createApi,
  LOCATION,
  PASSWORD,
  uniqueEmail,
  uniquePhone,
  type TestServer,
} from '../support';

export const PIN = { pin: '0482' };
export const GUEST_NAME = 'Zenobia';

export const CALLERS = [
  'owner',
  'manager',
  'managerElsewhere',
  'host',
  'kiosk',
  'apiKey',
  'apiKeyElsewhere',
  'otherAccount',
  'nobody',
] as const;
export type Caller = (typeof CALLERS)[number];

const passwordHash = hashPassword(PASSWORD);

/** Leaves out what texts change as they are sent in the background. */
const STATE_SQL = `
  SELECT to_jsonb(a) AS row FROM accounts a WHERE id = $1
  UNION ALL SELECT to_jsonb(m) FROM members m WHERE account_id = $1
  UNION ALL SELECT to_jsonb(i) FROM invite_links i WHERE account_id = $1
  UNION ALL SELECT to_jsonb(l) - 'revision' - 'tally' FROM locations l WHERE account_id = $1
  UNION ALL SELECT to_jsonb(e) - 'last_message_id' - 'last_message_status'
    FROM entries e JOIN locations l ON l.id = location_id WHERE account_id = $1
  UNION ALL SELECT to_jsonb(k) - 'last_used_at'
    FROM api_keys k JOIN locations l ON l.id = location_id WHERE account_id = $1
  ORDER BY 1`;

/** A business with two locations, and one of each kind of caller. Calls are about the first. */
export async function newWorld({ context, url }: TestServer) {
  const { db } = context;
  const { id: accountId } = await db.Account.create({ name: 'Juniper' });
  const other = await db.Account.create({ name: 'Juniper' });

  const hire = async (role: Role, locationIds: string[], at = accountId) =>
    createMember(db, {
      accountId: at,
      email: uniqueEmail(role),
      passwordHash: await passwordHash,
      role,
      locationIds,
    });

  const owner = await hire('owner', []);
  const asOwner = async () => createApi(url, await openSession(context, owner));
  const api = await asOwner();
  const { id: locationId } = await api.call('createLocation', { input: LOCATION });
  const { id: elsewhereId } = await api.call('createLocation', { input: LOCATION });
  await api.call('setKioskPin', { id: locationId, input: PIN });

  const addApiKey = async (id = locationId) =>
    (await asOwner()).call('createApiKey', { id, input: { name: randomUUID() } });
  const keys = { apiKey: await addApiKey(), apiKeyElsewhere: await addApiKey(elsewhereId) };

  const memberIds = {
    owner,
    manager: await hire('manager', [locationId]),
    managerElsewhere: await hire('manager', [elsewhereId]),
    host: await hire('host', [locationId]),
    // An owner's sign-in has the most to lose by being locked.
    kiosk: owner,
    // Even naming this location must not let another account in.
    otherAccount: await hire('owner', [locationId], other.id),
    apiKey: undefined,
    apiKeyElsewhere: undefined,
    nobody: undefined,
  } satisfies Record<Caller, unknown>;

  /** A new sign-in each time, since some calls end or lock the one they are made with. */
  async function signIn(caller: Caller) {
    if (caller === 'apiKey' || caller === 'apiKeyElsewhere') return keys[caller].key;
    const memberId = memberIds[caller];
    const token = memberId && (await openSession(context, memberId));
    if (caller === 'kiosk')
      await createApi(url, token).call('startKiosk', { id: locationId, input: {} });
    return token;
  }

  return {
    accountId,
    locationId,
    elsewhereId,
    memberIds,
    signIn,
    asOwner,
    addApiKey,
    // Deliveries come back to this server, which turns them away.
    webhookUrl: `${url}/hook`,
    addHost: () => hire('host', [locationId]),
    addGuest: async () =>
      (await asOwner()).call('addEntry', {
        id: locationId,
        input: { name: GUEST_NAME, phone: uniquePhone(), partySize: 2 },
      }),
    readState: () => db.rows(STATE_SQL, [accountId]),
  };
}

export type World = Awaited<ReturnType<typeof newWorld>>;
