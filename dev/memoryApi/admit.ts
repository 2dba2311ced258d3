import { requireInAccount, whyForbidden, whyKeyForbidden } from '@turnlark/rules/access';
import type { Permission } from '@turnlark/rules/permissions';
import { Refusal } from '@turnlark/rules/refusal';
import type { RouteDefinition } from '@turnlark/rules/routes/define';
import type { Member } from '@turnlark/rules/types/account';
import type { Place, Session, Store, StoredKey } from './Store';

export const KEY_PREFIX = 'tlk_';

export type SignedIn = { member: Member; session: Session };
export type Caller = SignedIn | { apiKey: StoredKey };

interface Claim extends Pick<RouteDefinition, 'scope'> {
  token: string;
  permission: Permission;
  id: string;
}

function findCaller(store: Store, token: string): Caller {
  const apiKey = store.apiKeys.get(token);
  if (apiKey) {
    apiKey.lastUsedAt = store.now();
    return { apiKey };
  }
  const session = store.sessions.get(token);
  const member = session && store.members.get(session.memberId);
  if (session && member) return { session, member };
  throw new Refusal('signedOut', token.startsWith(KEY_PREFIX) ? 'apiKeyWrong' : 'signedOut');
}

function findPlace({ places }: Store, { scope, id }: Claim): Place | undefined {
  if (scope === 'location') return places.get(id);
  return (
    scope &&
    [...places.values()].find((place) =>
      (scope === 'entry' ? place.entries : place.messages).has(id),
    )
  );
}

/** The one check of a token, for routes and rooms. */
export function admit(store: Store, claim: Claim): Caller & { place?: Place } {
  const caller = findCaller(store, claim.token);
  const place = findPlace(store, claim);
  const location = place
    ? { ...place.location, archived: place.location.archivedAt !== null }
    : null;
  requireInAccount(claim, location, ('apiKey' in caller ? caller.apiKey : caller.member).accountId);
  const forbidden =
    'apiKey' in caller
      ? whyKeyForbidden({ ...caller, location }, claim.permission)
      : whyForbidden({ ...caller, ...caller.session, location }, claim.permission);
  if (forbidden) throw new Refusal('forbidden', forbidden);
  return { ...caller, place };
}
