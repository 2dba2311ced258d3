import type { authRoutes } from '@turnlark/rules/routes/auth';
import type { Handlers } from '../http/handlers';
import { signIn } from './signIn';
import { signUp } from './signUp';

export const authHandlers: Handlers<typeof authRoutes> = {
  signUp,
  signIn,
  signOut: async ({ db, notices }, { member, tokenHash }) => {
    await db.Session.destroy({ where: { tokenHash } });
    notices.publish('accessChanged', { memberId: member.id });
  },
  getProfile: async ({ db }, { member }) => {
    const { id, name } = await db.Account.findByPk(member.accountId, { rejectOnEmpty: true });
    return { member, account: { id, name } };
  },
};
