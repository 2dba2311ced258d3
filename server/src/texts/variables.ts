import { STARTING_PACE } from '@turnlark/rules/line/quotes';
import { Refusal } from '@turnlark/rules/refusal';
import { placeholderValues } from '@turnlark/rules/texts/templates';
import type { ServerContext } from '../context';
import type { LocationRow } from '../db/models/locations';
import { readEntryView } from '../line/queries';
import { locationColumns } from '../locations/columns';
import type { ClaimedText } from './queue';

/** Worked out as the text leaves, so that no second copy of the guest's details is stored. */
export async function readVariables(
  context: ServerContext,
  { entryId, locationId }: ClaimedText,
): Promise<Record<string, string>> {
  const { db } = context;
  const entry = await readEntryView(context, entryId);
  const [location] = await db.rows<LocationRow>(
    `SELECT ${locationColumns(db)} FROM locations WHERE id = $1`,
    [locationId],
  );
  if (!location) throw new Refusal('missing', 'notFound');
  return placeholderValues(entry, location, location.tally?.pace ?? STARTING_PACE);
}
