import { archiving, unarchiving } from '@turnlark/rules/locations';
import type { Instant } from '@turnlark/rules/types/entry';
import type { Transaction } from 'sequelize';
import type { Database } from '../db/database';
import { lockLocation } from './commands';

export async function archiveLocation(
  db: Database,
  transaction: Transaction,
  id: string,
  now: Instant,
): Promise<{ id: string }> {
  const location = await lockLocation(db, transaction, id);
  if (!location.archivedAt)
    await location.update(archiving(location.tally?.live ?? 0, now), { transaction });
  return { id };
}

export async function unarchiveLocation(
  db: Database,
  transaction: Transaction,
  id: string,
): Promise<{ id: string }> {
  const location = await lockLocation(db, transaction, id);
  if (location.archivedAt) await location.update(unarchiving(), { transaction });
  return { id };
}
