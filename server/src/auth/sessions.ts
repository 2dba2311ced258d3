import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { keyedHash } from '../hashing';
import { randomToken } from '../randomToken';

const TOKEN_LENGTH = 43;
const IDLE_DAYS = 30;
const NEW_EXPIRY_SQL = `now() + interval '${IDLE_DAYS} days'`;

/** True once a day, so that a session in use costs hardly any writes. */
export const RENEWAL_DUE_SQL = `sessions.expires_at < ${NEW_EXPIRY_SQL} - interval '1 day'`;

/** Gives the token. Only its hash is stored. */
export async function openSession(
  { db, settings }: Pick<ServerContext, 'db' | 'settings'>,
  memberId: string,
  transaction?: Transaction,
): Promise<string> {
  const token = randomToken(TOKEN_LENGTH);
  await db.rows(
    `INSERT INTO sessions (token_hash, member_id, expires_at) VALUES ($1, $2, ${NEW_EXPIRY_SQL})`,
    [keyedHash(settings, token), memberId],
    transaction,
  );
  return token;
}

/** Signs in to the business that the user joined last. Null if they belong to none. */
export async function openUserSession(
  context: ServerContext,
  userId: string,
  transaction: Transaction,
): Promise<string | null> {
  const [member] = await context.db.rows<{ id: string }>(
    `SELECT id FROM members WHERE user_id = $1 AND status = 'active'
     ORDER BY created_at DESC LIMIT 1`,
    [userId],
    transaction,
  );
  return member ? openSession(context, member.id, transaction) : null;
}

export async function renewSession(db: Database, tokenHash: string): Promise<void> {
  await db.rows(`UPDATE sessions SET expires_at = ${NEW_EXPIRY_SQL} WHERE token_hash = $1`, [
    tokenHash,
  ]);
}
