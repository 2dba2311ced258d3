import type { Transaction } from 'sequelize';
import type { ServerContext } from '../context';

/** Ends a person's sign-ins, and the mailed links that could start new ones. */
export async function endSignIns(
  { db, notices }: ServerContext,
  { email, keptTokenHash = '' }: { email: string; keptTokenHash?: string },
  transaction: Transaction,
): Promise<void> {
  // Signing in takes the same lock, so none slips through meanwhile.
  const user = await db.User.findOne({ where: { email }, lock: true, transaction });
  if (!user) return;
  await db.rows(
    'UPDATE mailed_links SET expires_at = now() WHERE user_id = $1 AND expires_at > now()',
    [user.id],
    transaction,
  );
  const ended = await db.rows<{ memberId: string }>(
    `DELETE FROM sessions USING members
     WHERE members.id = member_id AND user_id = $1 AND sessions.token_hash <> $2
     RETURNING member_id AS "memberId"`,
    [user.id, keptTokenHash],
    transaction,
  );
  transaction.afterCommit(() => {
    for (const memberId of new Set(ended.map((session) => session.memberId)))
      notices.publish('accessChanged', { memberId });
  });
}
