import { Refusal } from '@turnlark/rules/refusal';
import type { Database } from '../../src/db/database';
import type { LocationRow } from '../../src/db/models/locations';
import { findLocationBy } from '../../src/locations/queries';
import { isLinkToken } from '../linkToken';

/** The location behind a check-in link. */
export async function findLocation(db: Database, slug: unknown): Promise<LocationRow> {
  const location = isLinkToken(slug) && (await findLocationBy(db, 'publicSlug', slug));
  if (!location) throw new Refusal('missing', 'notFound');
  return location;
}
