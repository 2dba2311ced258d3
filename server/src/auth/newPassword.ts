import { fieldRefusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import type { ServerContext } from '../context';
import type { HandlerRequest } from '../http/handlers';
import { checkPassword } from './checkPassword';
import { endSignIns } from './endSignIns';
import { hashPassword } from './passwords';
import { findLink, redeemLink } from './redeemLink';

export async function resetPassword(
  context: ServerContext,
  { input }: HandlerRequest<Routes['resetPassword']>,
): Promise<{ token: string }> {
  const link = await findLink(context, 'reset', input.token);
  const passwordHash = await hashPassword(input.password);
  return redeemLink(context, link, async (transaction) => {
    await context.db.User.update({ passwordHash }, { where: { id: link.userId }, transaction });
    await endSignIns(context, { email: link.email }, transaction);
  });
}

export async function changePassword(
  context: ServerContext,
  { input, member: { email }, tokenHash }: HandlerRequest<Routes['changePassword']>,
): Promise<void> {
  const { db } = context;
  const wrong = fieldRefusal('currentPassword', 'currentPasswordWrong');
  const attempt = { email, password: input.currentPassword, address: tokenHash };
  const user = await checkPassword(context, attempt, wrong);
  const passwordHash = await hashPassword(input.password);
  await db.sequelize.transaction(async (transaction) => {
    const where = { id: user.id, passwordHash: user.passwordHash };
    const [changed] = await db.User.update({ passwordHash }, { where, transaction });
    if (!changed) throw wrong;
    await endSignIns(context, { email, keptTokenHash: tokenHash }, transaction);
  });
}
