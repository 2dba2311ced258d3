import { canReach } from '@turnlark/rules/permissions';
import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { LocationView } from '@turnlark/rules/types/location';
import type { ServerContext } from '../context';
import { guestPageUrl } from '../links';

async function readViews(
  { db, settings }: ServerContext,
  where: { id: string } | { accountId: string },
): Promise<LocationView[]> {
  const rows = await db.Location.findAll({
    where,
    attributes: { exclude: ['revision', 'tally'] },
    order: ['created_at', 'id'],
  });
  return rows.map((row) => {
    const { publicSlug, displayToken, ...location } = row.get();
    return {
      ...location,
      joinUrl: guestPageUrl(settings, 'join', publicSlug),
      displayUrl: guestPageUrl(settings, 'display', displayToken),
    };
  });
}

/** Oldest first. */
export async function listLocations(
  context: ServerContext,
  member: Member,
): Promise<LocationView[]> {
  const locations = await readViews(context, { accountId: member.accountId });
  return locations.filter((location) => canReach(member, location));
}

export async function readLocation(context: ServerContext, id: string): Promise<LocationView> {
  const [location] = await readViews(context, { id });
  if (!location) throw new Refusal('missing', 'notFound');
  return location;
}
