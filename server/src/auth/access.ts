import { requireInAccount, whyForbidden } from '@turnlark/rules/access';
import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { keyedHash } from '../hashing';
import { holderLookup, type Claim, type ScopedLocation } from './scope';
import { RENEWAL_DUE_SQL, renewSession } from './sessions';

export type { ScopedLocation };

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

const CALLER_SQL = `json_build_object('id', members.id, 'accountId', account_id, 'email', email,
  'role', role, 'locationIds', location_ids, 'status', status) AS member,
  kiosk_location_id AS "kioskLocationId"`;

const SIGNED_IN_SQL = `FROM sessions JOIN members ON members.id = member_id
  WHERE expires_at > now() AND status = 'active'`;

const findAccess = holderLookup<Omit<Access, 'tokenHash'> & { renewalDue: boolean }>(
  (location) => `SELECT ${CALLER_SQL}, ${RENEWAL_DUE_SQL} AS "renewalDue", ${location}
    ${SIGNED_IN_SQL} AND token_hash = asked."tokenHash"`,
);

/** The one check of a sign-in, for routes and sockets. It costs one statement. */
export async function authorize({ db, settings }: ServerContext, claim: Claim): Promise<Access> {
  const { token, permission } = claim;
  if (typeof token !== 'string') throw new Refusal('signedOut', 'signedOut');
  const tokenHash = keyedHash(settings, token);
  const found = await findAccess(db, tokenHash, claim);
  if (!found) throw new Refusal('signedOut', 'signedOut');
  const { renewalDue, ...caller } = found;
  const access = { tokenHash, ...caller };

  requireInAccount(claim, access.location, access.member.accountId);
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
