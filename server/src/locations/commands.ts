import { checkLocation, LOCATION_DEFAULTS } from '@turnlark/rules/locations';
import { Refusal } from '@turnlark/rules/refusal';
import type { RouteInput } from '@turnlark/rules/routes/table';
import type { LocationSettings } from '@turnlark/rules/types/location';
import type { Transaction } from 'sequelize';
import { v7 } from 'uuid';
import type { Database } from '../db/database';
import { randomToken } from '../randomToken';

const SLUG_LENGTH = 10;
const DISPLAY_TOKEN_LENGTH = 22;

export async function editLocation(
  db: Database,
  transaction: Transaction,
  id: string,
  edit: Partial<LocationSettings>,
): Promise<{ id: string }> {
  const location = await db.Location.findByPk(id, {
    transaction,
    lock: transaction.LOCK.NO_KEY_UPDATE,
    rejectOnEmpty: true,
  });
  checkLocation(location.set(edit));
  await location.save({ transaction });
  return { id };
}

/** Sending an id again makes no twin: the location takes the settings last sent. */
export async function addLocation(
  db: Database,
  transaction: Transaction,
  accountId: string,
  { id = v7(), ...chosen }: RouteInput<'createLocation'>,
): Promise<{ id: string }> {
  const links = {
    publicSlug: randomToken(SLUG_LENGTH),
    displayToken: randomToken(DISPLAY_TOKEN_LENGTH),
  };
  await db.Location.bulkCreate([{ ...LOCATION_DEFAULTS, ...chosen, ...links, id, accountId }], {
    transaction,
    ignoreDuplicates: true,
  });
  const owned = await db.Location.count({ where: { id, accountId }, transaction });
  if (!owned) throw new Refusal('conflict', 'locationIdTaken');
  return editLocation(db, transaction, id, chosen);
}
