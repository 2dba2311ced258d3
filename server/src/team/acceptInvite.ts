import { Refusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import type { Transaction } from 'sequelize';
import { checkPassword } from '../auth/checkPassword';
import { lockEmail } from '../auth/members';
import { hashPassword } from '../auth/passwords';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import type { HandlerRequest } from '../http/handlers';
import { writeOnce } from '../http/writeOnce';
import { enterMembership, lockUnchanged, type ProvenUser } from './memberships';
import { readInvite, requireOpen } from './queries';
import { lockTeam } from './writeTeam';

function wrongPassword(): Refusal {
  const code = 'notYourPassword';
  return new Refusal('signedOut', code, { fields: { password: { code } } });
}

async function createUser(
  db: Database,
  { email, password }: { email: string; password: string },
  transaction: Transaction,
): Promise<ProvenUser> {
  // The address may have signed up since the invite was read.
  if (await db.User.findOne({ where: { email }, transaction })) throw wrongPassword();
  const passwordHash = await hashPassword(password);
  return db.User.create({ email, passwordHash }, { transaction });
}

/**
 * Holding a link does not prove owning its address, since the inviter can copy it. So a further
 * team takes both its link and the current password, and a sign-in never stands in for either.
 * Someone whose address was used before them must reset the password, which shuts the other out.
 */
export async function acceptInvite(
  context: ServerContext,
  { input: { token, password }, address, idempotencyKey }: HandlerRequest<Routes['acceptInvite']>,
): Promise<{ token: string }> {
  const { db } = context;
  const prove = (email: string): Promise<ProvenUser> =>
    checkPassword(context, { email, password, address }, wrongPassword());
  const invite = await readInvite(context, token);
  const known = invite.whyOver
    ? null
    : await db.User.findOne({ where: { email: invite.view.email } });
  let user = known && (await prove(known.email));

  const attempt = { scope: invite.accountId, actor: token, idempotencyKey, request: 'accept' };
  const { outcome } = await writeOnce(context, attempt, async (transaction) => {
    await lockTeam(db, invite.accountId, transaction);
    const { memberId, view } = requireOpen(await readInvite(context, token, transaction));
    await lockEmail(db, view.email, transaction);
    if (user && !(await lockUnchanged(db, user, transaction))) throw wrongPassword();
    user ??= await createUser(db, { email: view.email, password }, transaction);
    await db.Member.update(
      { userId: user.id, status: 'active' },
      { where: { id: memberId }, transaction },
    );
    return { memberId };
  });

  if (user) return enterMembership(context, user, outcome.memberId);
  // A repeat is a sign-in, so that the link and the key alone open nothing.
  const member = await db.Member.findByPk(outcome.memberId);
  if (!member) throw new Refusal('conflict', 'inviteRevoked');
  return enterMembership(context, await prove(member.email), member.id);
}
