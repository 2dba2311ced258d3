import { Refusal } from '@turnlark/rules/refusal';
import type { Routes } from '@turnlark/rules/routes/table';
import type { ServerContext } from '../context';
import type { HandlerRequest } from '../http/handlers';
import { checkPassword } from './checkPassword';
import { openUserSession } from './sessions';

export async function signIn(
  context: ServerContext,
  { input: { email, password }, address }: HandlerRequest<Routes['signIn']>,
): Promise<{ token: string }> {
  const { db } = context;
  const { id, passwordHash } = await checkPassword(context, { email, password, address });
  return db.sequelize.transaction(async (transaction) => {
    // A password that was replaced while it was being checked opens nothing.
    const unchanged = await db.User.findOne({
      where: { id, passwordHash },
      lock: true,
      transaction,
    });
    const token = unchanged && (await openUserSession(context, id, transaction));
    if (!token) throw new Refusal('signedOut', 'wrongCredentials');
    return { token };
  });
}
