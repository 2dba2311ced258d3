import { requireInAccount, whyKeyForbidden } from '@turnlark/rules/access';
import { Refusal } from '@turnlark/rules/refusal';
import { holderLookup, type Claim, type ScopedLocation } from '../auth/scope';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';

export interface KeyCaller {
  apiKey: { id: string; name: string; accountId: string; locationId: string };
}

export interface KeyAccess extends KeyCaller {
  location: ScopedLocation | null;
}

/** True once a minute, so that a busy key costs hardly any writes. */
const STAMP_DUE_SQL = `(last_used_at IS NULL OR last_used_at < now() - interval '1 minute')`;

const findKey = holderLookup<KeyAccess & { stampDue: boolean }>(
  (location) => `SELECT ${location}, ${STAMP_DUE_SQL} AS "stampDue",
      json_build_object('id', api_keys.id, 'name', api_keys.name, 'accountId', home.account_id,
        'locationId', home.id) AS "apiKey"
    FROM api_keys JOIN locations home ON home.id = api_keys.location_id
    WHERE token_hash = asked."tokenHash"`,
);

/** Reads the key on every call, so that revoking it holds at once on every server. */
export async function authorizeKey(
  { db, settings }: ServerContext,
  claim: Claim & { token: string },
): Promise<KeyAccess> {
  const found = await findKey(db, keyedHash(settings, claim.token), claim);
  if (!found) throw new Refusal('signedOut', 'apiKeyWrong');
  const { stampDue, ...access } = found;
  if (stampDue)
    await db.rows(`UPDATE api_keys SET last_used_at = now() WHERE id = $1 AND ${STAMP_DUE_SQL}`, [
      access.apiKey.id,
    ]);

  requireInAccount(claim, access.location, access.apiKey.accountId);
  const forbidden = whyKeyForbidden(access, claim.permission);
  if (forbidden) throw new Refusal('forbidden', forbidden);
  return access;
}
