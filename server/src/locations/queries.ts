import { can, canReach } from '@turnlark/rules/permissions';
import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { LocationSummary, LocationView } from '@turnlark/rules/types/location';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { gatherCrowd } from '../db/gather';
import type { LocationRow } from '../db/models/locations';
import { sharedLookup } from '../db/sharedLookup';
import { guestPageUrl } from '../links';
import type { Settings } from '../settings';
import { locationColumns } from './columns';

type Lookup = (db: Database, key: { value: string }) => Promise<LocationRow | null>;

function lookupBy(column: string, type: string, gather?: () => Promise<void>): Lookup {
  return sharedLookup(
    `value ${type}`,
    (db) => `SELECT ${locationColumns(db)} FROM locations WHERE ${column} = asked.value`,
    gather,
  );
}

const LOOKUPS = {
  id: lookupBy('id', 'uuid'),
  publicSlug: lookupBy('public_slug', 'text', gatherCrowd),
  displayToken: lookupBy('display_token', 'text'),
};

/** Check the value's form first: lookups share a statement, which a malformed one would fail. */
export function findLocationBy(
  db: Database,
  key: keyof typeof LOOKUPS,
  value: string,
): Promise<LocationRow | null> {
  return LOOKUPS[key](db, { value });
}

function presentLocation(settings: Settings, row: LocationRow): LocationView {
  const {
    publicSlug,
    displayToken,
    webhookUrl: _webhookUrl,
    revision: _revision,
    tally: _tally,
    ...location
  } = row;
  return {
    ...location,
    joinUrl: guestPageUrl(settings, 'join', publicSlug),
    displayUrl: guestPageUrl(settings, 'display', displayToken),
  };
}

/** Oldest first. */
export async function listLocations(
  { db, settings }: ServerContext,
  member: Member,
): Promise<LocationView[]> {
  const rows = await db.rows<LocationRow>(
    `SELECT ${locationColumns(db)} FROM locations
     WHERE account_id = $1 AND archived_at IS NULL ORDER BY created_at, id`,
    [member.accountId],
  );
  return rows.filter((row) => canReach(member, row)).map((row) => presentLocation(settings, row));
}

/** Oldest first. The counts come from each line's tally, so no entry is read. */
export async function summarizeLocations(db: Database, member: Member): Promise<LocationSummary[]> {
  const { accountId, role } = member;
  const rows = await db.rows<LocationSummary>(
    `SELECT id, name, check_in_state AS "checkInState", retention_days AS "retentionDays",
       archived_at IS NOT NULL AS archived,
       coalesce((tally->>'ranked')::int, 0) AS waiting, coalesce((tally->>'live')::int, 0) AS live
     FROM locations WHERE account_id = $1 AND (archived_at IS NULL OR $2) ORDER BY created_at, id`,
    [accountId, can(role, 'archiveLocations')],
  );
  return rows.filter(({ id }) => canReach(member, { id, accountId }));
}

export async function readLocation(
  { db, settings }: ServerContext,
  id: string,
): Promise<LocationView> {
  const row = await findLocationBy(db, 'id', id);
  if (!row) throw new Refusal('missing', 'notFound');
  return presentLocation(settings, row);
}
