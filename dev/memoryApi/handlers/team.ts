import { compareText } from '@turnlark/rules/line/order';
import { can } from '@turnlark/rules/permissions';
import { fieldRefusal, Refusal } from '@turnlark/rules/refusal';
import type { teamRoutes } from '@turnlark/rules/routes/team';
import {
  editedAccess,
  INVITE_DAYS,
  memberOf,
  requireNotOnTeam,
  requireOtherOwner,
  storedAccess,
  whyInviteIsOver,
  type MemberAccess,
} from '@turnlark/rules/team';
import { DAY_MS, toInstant } from '@turnlark/rules/time';
import type { Member } from '@turnlark/rules/types/account';
import type { InviteLink, TeamMember } from '@turnlark/rules/types/team';
import { checkPassword, deleteMember, membershipsOf, openSession } from '../people';
import type { Store } from '../Store';
import type { Handlers } from './types';

function readTeam({ members, inviteLinks }: Store, { accountId }: Member): TeamMember[] {
  return [...members.values()]
    .filter((member) => member.accountId === accountId)
    .sort((a, b) => compareText(a.email, b.email))
    .map((member) => {
      if (member.status === 'active') return { ...member, invite: null };
      const links = [...inviteLinks.values()].filter(({ memberId }) => memberId === member.id);
      const expiry = Math.max(...links.map(({ expiresAt }) => expiresAt));
      return {
        ...member,
        invite: { expiresAt: toInstant(expiry), isExpired: expiry <= Date.now() },
      };
    });
}

function checkAccess(store: Store, { accountId }: Member, asked: MemberAccess): MemberAccess {
  const known = store
    .placesOf(accountId)
    .filter(({ location }) => asked.locationIds.includes(location.id));
  return storedAccess(asked, known.length);
}

function makeLink(store: Store, owner: Member, { id, status }: Member): InviteLink {
  if (status === 'active') throw new Refusal('conflict', 'inviteAccepted');
  const token = store.newSecret();
  const expiresAt = Date.now() + INVITE_DAYS * DAY_MS;
  store.inviteLinks.set(token, { memberId: id, madeBy: owner.id, expiresAt });
  return { id, inviteUrl: `${store.publicUrl}/invite/${token}` };
}

function createInviteLink(
  store: Store,
  { member, id }: { member: Member; id: string },
): InviteLink {
  return makeLink(store, member, memberOf(readTeam(store, member), id));
}

function expireLinksMadeBy({ inviteLinks }: Store, id: string): void {
  for (const link of inviteLinks.values()) if (link.madeBy === id) link.expiresAt = Date.now();
}

function invitedBy({ inviteLinks, members }: Store, token: string): Member {
  const link = inviteLinks.get(token);
  if (!link) throw new Refusal('missing', 'inviteUnknown');
  const invited = members.get(link.memberId);
  const whyOver = whyInviteIsOver(invited?.status ?? null, link.expiresAt, Date.now());
  if (whyOver || !invited) throw new Refusal('conflict', whyOver ?? 'inviteRevoked');
  return invited;
}

export const teamHandlers: Handlers<typeof teamRoutes> = {
  listTeam: (store, { member }) => ({ members: readTeam(store, member) }),
  updateMember: (store, { member, id, input }) => {
    const team = readTeam(store, member);
    const access = checkAccess(store, member, editedAccess(team, id, input));
    const { invite, ...edited } = { ...memberOf(team, id), ...access };
    store.members.set(id, edited);
    if (!can(access.role, 'manageTeam')) expireLinksMadeBy(store, id);
    return { ...edited, invite };
  },
  removeMember: (store, { member, id, once }) =>
    once(() => {
      const team = readTeam(store, member);
      requireOtherOwner(id, team);
      deleteMember(store, memberOf(team, id));
      expireLinksMadeBy(store, id);
    }),

  inviteMember: (store, { member, input, once }) => {
    const invited = once(() => {
      requireNotOnTeam(input.email, readTeam(store, member));
      const access = checkAccess(store, member, input);
      return store.addMember({
        ...input,
        ...access,
        accountId: member.accountId,
        status: 'invited',
      });
    });
    return { ...makeLink(store, member, invited), mail: 'notSetUp' };
  },
  resendInvite: (store, request) => ({ ...createInviteLink(store, request), mail: 'notSetUp' }),
  createInviteLink,
  previewInvite: (store, { input }) => {
    const { accountId, email, role, locationIds } = invitedBy(store, input.token);
    const locations = locationIds.map((id) => store.place(id).location);
    const locationNames = locations
      .flatMap(({ name, archivedAt }) => (archivedAt ? [] : name))
      .sort();
    return { businessName: store.account(accountId).name, email, role, locationNames };
  },
  acceptInvite: (store, { input: { token, password }, once }) =>
    once(() => {
      const invited = invitedBy(store, token);
      if (!store.passwords.has(invited.email)) store.passwords.set(invited.email, password);
      const code = 'notYourPassword';
      const wrong = new Refusal('signedOut', code, { fields: { password: { code } } });
      checkPassword(store, invited.email, password, wrong);
      return openSession(store, { ...invited, status: 'active' });
    }),

  listMemberships: (store, { member }) => ({
    memberships: membershipsOf(store, member.email).map(({ id, accountId, role }) => ({
      memberId: id,
      businessName: store.account(accountId).name,
      role,
    })),
  }),
  switchBusiness: (store, { member: { email }, input }) => {
    checkPassword(store, email, input.password, fieldRefusal('password', 'notYourPassword'));
    const chosen = membershipsOf(store, email).find(({ id }) => id === input.memberId);
    if (!chosen) throw new Refusal('missing', 'notFound');
    return openSession(store, chosen);
  },
};
