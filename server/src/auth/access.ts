import { can, canReach, type Permission } from '@turnlark/rules/permissions';
import { Refusal, type ProblemCode } from '@turnlark/rules/refusal';
import type { RouteDefinition } from '@turnlark/rules/routes/define';
import { UUID } from '@turnlark/rules/schemas/parts';
import type { Member } from '@turnlark/rules/types/account';
import type { Location } from '@turnlark/rules/types/location';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { sharedLookup } from '../db/sharedLookup';
import { keyedHash } from '../hashing';
import { RENEWAL_DUE_SQL, renewSession } from './sessions';

type Scope = NonNullable<RouteDefinition['scope']>;

export type ScopedLocation = Pick<Location, 'id' | 'accountId' | 'tz' | 'country'> & {
  archived: boolean;
};

export interface Caller {
  member: Member;
  tokenHash: string;
  /** Set while this sign-in is locked to check-ins there. */
  kioskLocationId: string | null;
}

export interface Access extends Caller {
  /** Null when the claim has no scope. */
  location: ScopedLocation | null;
}

/** What someone asks to do. The token and id are as they were sent. */
interface Claim {
  token: unknown;
  permission: Permission;
  scope?: Scope;
  id?: unknown;
}

const LOCATION_ID_SQL: Record<Scope, string> = {
  location: 'asked.id',
  entry: '(SELECT location_id FROM entries WHERE id = asked.id)',
  message: '(SELECT location_id FROM messages WHERE id = asked.id)',
};

const CALLER_SQL = `json_build_object('id', members.id, 'accountId', account_id, 'email', email,
  'role', role, 'locationIds', location_ids, 'status', status) AS member,
  kiosk_location_id AS "kioskLocationId"`;

const SIGNED_IN_SQL = `FROM sessions JOIN members ON members.id = member_id
  WHERE expires_at > now() AND status = 'active'`;

type Found = Omit<Access, 'tokenHash'> & { renewalDue: boolean };
type Asked = { tokenHash: string; id: string | null };

function accessLookup(scope: Scope): (db: Database, asked: Asked) => Promise<Found | null> {
  return sharedLookup(
    '"tokenHash" text, id uuid',
    `SELECT ${CALLER_SQL}, ${RENEWAL_DUE_SQL} AS "renewalDue",
       (SELECT json_build_object('id', id, 'accountId', account_id, 'tz', tz, 'country', country,
          'archived', archived_at IS NOT NULL)
        FROM locations WHERE id = ${LOCATION_ID_SQL[scope]}) AS location
     ${SIGNED_IN_SQL} AND token_hash = asked."tokenHash"`,
  );
}

const FIND_ACCESS = {
  location: accessLookup('location'),
  entry: accessLookup('entry'),
  message: accessLookup('message'),
};

/** Why a caller may not do something in their own account, or null if they may. */
export function whyForbidden(
  { member, kioskLocationId, location }: Access,
  permission: Permission,
): ProblemCode | null {
  if (location && !canReach(member, location)) return 'locationForbidden';
  if (location?.archived && permission === 'runLine') return 'locationArchived';
  if (!kioskLocationId) return can(member.role, permission) ? null : 'forbidden';
  const isElsewhere = location !== null && location.id !== kioskLocationId;
  return can('kiosk', permission) && !isElsewhere ? null : 'kioskLocked';
}

/** The one check for routes and sockets. It costs one statement. */
export async function authorize(
  { db, settings }: ServerContext,
  { token, permission, scope, id }: Claim,
): Promise<Access> {
  if (typeof token !== 'string') throw new Refusal('signedOut', 'signedOut');
  const tokenHash = keyedHash(settings, token);
  const found = await FIND_ACCESS[scope ?? 'location'](db, {
    tokenHash,
    id: scope && typeof id === 'string' && UUID.test(id) ? id : null,
  });
  if (!found) throw new Refusal('signedOut', 'signedOut');
  const { renewalDue, ...caller } = found;
  const access = { ...caller, tokenHash };

  // Another account's id gets the same answer as one that does not exist.
  if (scope && access.location?.accountId !== access.member.accountId)
    throw new Refusal('missing', scope === 'entry' ? 'entryNotFound' : 'notFound');
  const forbidden = whyForbidden(access, permission);
  if (forbidden) throw new Refusal('forbidden', forbidden);
  if (renewalDue) await renewSession(db, tokenHash);
  return access;
}

/** The callers behind those sessions that are still good, by token hash. */
export async function readSignedIn(
  db: Database,
  tokenHashes: string[],
): Promise<Map<string, Caller>> {
  const callers = await db.rows<Caller>(
    `SELECT token_hash AS "tokenHash", ${CALLER_SQL} ${SIGNED_IN_SQL} AND token_hash = ANY($1)`,
    [tokenHashes],
  );
  return new Map(callers.map((caller) => [caller.tokenHash, caller]));
}
