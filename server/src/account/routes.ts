import type { accountRoutes } from '@turnlark/rules/routes/account';
import type { Handlers } from '../http/handlers';
import { deleteAccount } from './deleteAccount';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  updateAccount: async ({ db, notices }, { member: { accountId }, input: { name } }) => {
    await db.Account.update({ name }, { where: { id: accountId } });
    notices.publish('accountChanged', { accountId });
    return { id: accountId, name };
  },
  deleteAccount,
};
