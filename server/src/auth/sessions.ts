import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { keyedHash } from '../hashing';
import { randomToken } from '../randomToken';
import { chooseMembership } from './members';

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

/** Signs in to the business that the user last joined or switched to. */
export async function openUserSession(
  context: ServerContext,
  userId: string,
  transaction: Transaction,
): Promise<string> {
  return openSession(context, await chooseMembership(context.db, userId, transaction), transaction);
}

export async function renewSession(db: Database, tokenHash: string): Promise<void> {
  await db.rows(`UPDATE sessions SET expires_at = ${NEW_EXPIRY_SQL} WHERE token_hash = $1`, [
    tokenHash,
  ]);
}
