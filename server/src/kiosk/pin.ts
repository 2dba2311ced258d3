import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import type { Transaction } from 'sequelize';
import { passwordMatches } from '../auth/passwords';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { countGuess } from '../limits/guesses';

// The hash is read and written only here, so that no view of a location can carry it.

export async function storePinHash(
  db: Database,
  transaction: Transaction,
  id: string,
  hash: string,
): Promise<{ id: string }> {
  await db.rows('UPDATE locations SET kiosk_pin = $2 WHERE id = $1', [id, hash], transaction);
  return { id };
}

/** Refuses if the location has no PIN, or if one is given and is not it. */
export async function checkPin(
  context: ServerContext,
  { id, tokenHash, input }: { id: string; tokenHash: string; input: { pin?: string } },
): Promise<void> {
  const [stored] = await context.db.rows<{ hash: string | null }>(
    'SELECT kiosk_pin AS hash FROM locations WHERE id = $1',
    [id],
  );
  if (!stored?.hash) throw new Refusal('conflict', 'pinNotSet');
  if (input.pin === undefined) return;
  // Counted per device, so that a prankster at one kiosk cannot jam the others.
  const forgive = await countGuess(context, 'pin', tokenHash);
  if (!(await passwordMatches(stored.hash, input.pin))) throw fieldRefusal('pin', 'pinWrong');
  await forgive();
}
