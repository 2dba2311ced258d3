import type { authRoutes } from '@turnlark/rules/routes/auth';
import type { Handlers } from '../http/handlers';
import { endSignIns } from './endSignIns';
import { changePassword, resetPassword } from './newPassword';
import { findLink, findLinkByCode, redeemLink } from './redeemLink';
import { requestLink } from './requestLink';
import { signIn } from './signIn';
import { signUp } from './signUp';

export const authHandlers: Handlers<typeof authRoutes> = {
  signUp,
  signIn,
  requestSignInLink: (context, request) => requestLink(context, 'signIn', request),
  requestPasswordReset: (context, request) => requestLink(context, 'reset', request),
  checkMailedLink: async (context, { input }) => {
    const { email } = await findLink(context, input.purpose, input.token);
    return { email };
  },
  signInWithLink: async (context, { input }) =>
    redeemLink(context, await findLink(context, 'signIn', input.token)),
  signInWithCode: async (context, { input, address }) =>
    redeemLink(context, await findLinkByCode(context, input, address)),
  resetPassword,
  changePassword,
  signOutEverywhere: (context, { member: { email } }) =>
    context.db.sequelize.transaction((transaction) => endSignIns(context, { email }, transaction)),
  signOut: async ({ db, notices }, { member, tokenHash }) => {
    await db.Session.destroy({ where: { tokenHash } });
    notices.publish('accessChanged', { memberId: member.id });
  },
  getProfile: async ({ db }, { member }) => {
    const { id, name } = await db.Account.findByPk(member.accountId, { rejectOnEmpty: true });
    return { member, account: { id, name } };
  },
};
