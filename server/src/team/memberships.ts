import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import type { Transaction } from 'sequelize';
import { checkPassword } from '../auth/checkPassword';
import { openSession } from '../auth/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { HandlerRequest } from '../http/handlers';

export type ProvenUser = Awaited<ReturnType<typeof checkPassword>>;

/** False if the password was replaced after it was checked. Otherwise a reset now has to wait. */
export async function lockUnchanged(
  db: Database,
  { id, passwordHash }: ProvenUser,
  transaction: Transaction,
): Promise<boolean> {
  return (await db.User.findOne({ where: { id, passwordHash }, lock: true, transaction })) !== null;
}

/** Signs in to one of the user's businesses, which their later sign-ins then open too. */
export function enterMembership(
  context: ServerContext,
  user: ProvenUser,
  memberId: string,
): Promise<{ token: string }> {
  const { db } = context;
  return db.sequelize.transaction(async (transaction) => {
    if (!(await lockUnchanged(db, user, transaction))) throw new Refusal('signedOut', 'signedOut');
    const [chosen] = await db.rows(
      `UPDATE members SET chosen_at = now()
       WHERE id = $1 AND user_id = $2 AND status = 'active' RETURNING id`,
      [memberId, user.id],
      transaction,
    );
    if (!chosen) throw new Refusal('missing', 'notFound');
    return { token: await openSession(context, memberId, transaction) };
  });
}

/** Takes the password, because a whole shift may use the device that one person signed in on. */
export async function switchBusiness(
  context: ServerContext,
  { input: { memberId, password }, member, tokenHash }: HandlerRequest<Routes['switchBusiness']>,
): Promise<{ token: string }> {
  const attempt = { email: member.email, password, address: tokenHash };
  const user = await checkPassword(context, attempt, fieldRefusal('password', 'notYourPassword'));
  return enterMembership(context, user, memberId);
}
