import { foldName } from '@turnlark/rules/names';
import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import type { accountRoutes } from '@turnlark/rules/routes/account';
import type { authRoutes } from '@turnlark/rules/routes/auth';
import { checkPassword, deleteMember, endSessions, signIn } from '../people';
import type { Handlers } from './types';

function noMail(): never {
  throw new Refusal('conflict', 'linkMailNotSetUp');
}

function noSuchLink(): never {
  throw new Refusal('invalid', 'mailedLinkWrong');
}

export const accountHandlers: Handlers<typeof authRoutes & typeof accountRoutes> = {
  signUp: (store, { input, once }) => {
    const { email, password, businessName: name } = input;
    once(() => {
      if (store.passwords.has(email))
        throw new Refusal('conflict', 'emailTaken', { fields: { email: { code: 'emailTaken' } } });
      const id = store.newId();
      store.accounts.set(id, { id, name });
      store.passwords.set(email, password);
      store.addMember({ accountId: id, email, role: 'owner', locationIds: [], status: 'active' });
    });
    return signIn(store, input);
  },
  signIn: (store, { input }) => signIn(store, input),

  requestSignInLink: noMail,
  requestPasswordReset: noMail,
  checkMailedLink: noSuchLink,
  signInWithLink: noSuchLink,
  resetPassword: noSuchLink,
  signInWithCode: () => {
    throw fieldRefusal('code', 'signInCodeWrong');
  },

  changePassword: (store, { member: { email }, session, input }) => {
    const wrong = fieldRefusal('currentPassword', 'currentPasswordWrong');
    checkPassword(store, email, input.currentPassword, wrong);
    store.passwords.set(email, input.password);
    endSessions(store, email, session);
  },
  signOutEverywhere: (store, { member }) => endSessions(store, member.email),
  signOut: (store, { session }) => void store.sessions.delete(session.token),
  getProfile: (store, { member }) => ({ member, account: store.account(member.accountId) }),

  updateAccount: (store, { member: { accountId: id }, input: { name } }) => {
    store.accounts.set(id, { id, name });
    return store.account(id);
  },
  deleteAccount: (store, { member: { accountId, email }, input }) => {
    if (foldName(input.confirmation) !== foldName(store.account(accountId).name))
      throw fieldRefusal('confirmation', 'notBusinessName');
    checkPassword(store, email, input.password, fieldRefusal('password', 'currentPasswordWrong'));
    for (const { location } of store.placesOf(accountId)) store.places.delete(location.id);
    for (const member of store.members.values())
      if (member.accountId === accountId) deleteMember(store, member);
    for (const [secret, key] of store.apiKeys)
      if (key.accountId === accountId) store.apiKeys.delete(secret);
    store.accounts.delete(accountId);
  },
};
