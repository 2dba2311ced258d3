import type { teamRoutes } from '@turnlark/rules/routes/team';
import { listMemberships } from '../auth/members';
import type { Handlers } from '../http/handlers';
import { acceptInvite } from './acceptInvite';
import { removeMember, updateMember } from './changeMember';
import { inviteMember, resendInvite } from './invite';
import { makeInviteLink } from './inviteLinks';
import { switchBusiness } from './memberships';
import { readInvite, readTeam, requireOpen } from './queries';

export const teamHandlers: Handlers<typeof teamRoutes> = {
  listTeam: async (context, { member }) => ({ members: await readTeam(context, member.accountId) }),
  updateMember,
  removeMember,
  inviteMember,
  resendInvite,
  createInviteLink: async (context, { member, id }) => {
    const { inviteUrl } = await makeInviteLink(context, member, id);
    return { id, inviteUrl };
  },
  previewInvite: async (context, { input }) =>
    requireOpen(await readInvite(context, input.token)).view,
  acceptInvite,
  listMemberships: async ({ db }, { member: { email } }) => {
    const user = await db.User.findOne({ where: { email } });
    return { memberships: user ? await listMemberships(db, user.id) : [] };
  },
  switchBusiness,
};
