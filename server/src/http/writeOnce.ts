import { Refusal } from '@turnlark/rules/refusal';
import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import { keyedHash } from '../hashing';

interface Attempt {
  /** The account written to. */
  scope: string;
  actor: string;
  idempotencyKey?: string;
  /** What was asked for. The same key with another request is refused. */
  request: unknown;
}

/**
 * Runs a write in a transaction, unless its idempotency key was seen: then gives the first
 * outcome. The outcome is stored, so it holds ids only. Lines have a write path of their own.
 */
export function writeOnce<Outcome extends object>(
  { db, settings }: ServerContext,
  { scope, actor, idempotencyKey, request }: Attempt,
  write: (transaction: Transaction) => Promise<Outcome>,
): Promise<{ outcome: Outcome; repeated: boolean }> {
  return db.sequelize.transaction(async (transaction) => {
    if (!idempotencyKey) return { outcome: await write(transaction), repeated: false };

    const key = keyedHash(settings, `${actor} ${idempotencyKey}`);
    const fingerprint = keyedHash(settings, JSON.stringify(request));
    await db.rows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key], transaction);
    const receipt = await db.Receipt.findOne({ where: { scope, key }, transaction });
    if (receipt) {
      if (receipt.fingerprint !== fingerprint) throw new Refusal('conflict', 'keyReused');
      return { outcome: receipt.outcome as Outcome, repeated: true };
    }
    const outcome = await write(transaction);
    await db.Receipt.create({ scope, key, fingerprint, outcome }, { transaction });
    return { outcome, repeated: false };
  });
}
