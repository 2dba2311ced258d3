import type { Permission } from '@turnlark/rules/permissions';
import type { RouteDefinition } from '@turnlark/rules/routes/define';
import { UUID } from '@turnlark/rules/schemas/parts';
import type { Location } from '@turnlark/rules/types/location';
import type { Database } from '../db/database';
import { sharedLookup } from '../db/sharedLookup';

type Scope = NonNullable<RouteDefinition['scope']>;

export type ScopedLocation = Pick<Location, 'id' | 'accountId' | 'tz' | 'country'> & {
  archived: boolean;
};

/** What someone asks to do. The token and id are as they were sent. */
export interface Claim {
  token: unknown;
  permission: Permission;
  scope?: Scope;
  id?: unknown;
}

type Asked = { tokenHash: string; id: string | null };

/**
 * Finds a token's holder and the location that a claim is about, in one statement. `select` is
 * given the column `location`, and sees the token as `asked."tokenHash"`.
 */
export function holderLookup<Row>(
  select: (locationColumn: string) => string,
): (db: Database, tokenHash: string, claim: Claim) => Promise<Row | null> {
  const lookupBy = (locationId: string): ReturnType<typeof sharedLookup<Asked, Row>> =>
    sharedLookup(
      '"tokenHash" text, id uuid',
      select(`(SELECT json_build_object('id', id, 'accountId', account_id, 'tz', tz,
          'country', country, 'archived', archived_at IS NOT NULL)
        FROM locations WHERE id = ${locationId}) AS location`),
    );
  const lookups = {
    location: lookupBy('asked.id'),
    entry: lookupBy('(SELECT location_id FROM entries WHERE id = asked.id)'),
    message: lookupBy('(SELECT location_id FROM messages WHERE id = asked.id)'),
  };
  return (db, tokenHash, { scope, id }) =>
    lookups[scope ?? 'location'](db, {
      tokenHash,
      id: scope && typeof id === 'string' && UUID.test(id) ? id : null,
    });
}
