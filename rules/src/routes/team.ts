import {
  acceptInviteSchema,
  accessEditSchema,
  inviteSchema,
  inviteTokenSchema,
  switchBusinessSchema,
} from '../schemas/team';
import type { InviteLink, InviteView, Membership, SentInvite, TeamMember } from '../types/team';
import { answers, type RouteGroup } from './define';

export const teamRoutes = {
  listTeam: {
    method: 'GET',
    path: '/api/team/members',
    summary: 'The team, with those who are invited',
    access: 'manageTeam',
    answer: answers<{ members: TeamMember[] }>(),
  },
  updateMember: {
    method: 'PATCH',
    path: '/api/team/members/:id',
    summary: "Change a member's role or locations",
    access: 'manageTeam',
    input: accessEditSchema,
    answer: answers<TeamMember>(),
  },
  removeMember: {
    method: 'DELETE',
    path: '/api/team/members/:id',
    summary: 'Remove a member, or revoke an invite',
    access: 'manageTeam',
    answer: answers<void>(204),
  },
  inviteMember: {
    method: 'POST',
    path: '/api/team/invites',
    summary: 'Invite someone by email',
    access: 'manageTeam',
    input: inviteSchema,
    answer: answers<SentInvite>(201),
  },
  resendInvite: {
    method: 'POST',
    path: '/api/team/invites/:id/resend',
    summary: 'Email a new link to an invite',
    access: 'manageTeam',
    answer: answers<SentInvite>(),
  },
  createInviteLink: {
    method: 'POST',
    path: '/api/team/invites/:id/links',
    summary: 'Make a new link to an invite, without emailing it',
    access: 'manageTeam',
    answer: answers<InviteLink>(201),
  },
  // A POST keeps the token out of proxies' logs. It changes nothing.
  previewInvite: {
    method: 'POST',
    path: '/api/auth/preview-invite',
    summary: 'What an invite is for',
    access: 'public',
    input: inviteTokenSchema,
    answer: answers<InviteView>(),
  },
  acceptInvite: {
    method: 'POST',
    path: '/api/auth/accept-invite',
    summary: 'Join a team, with a new password or the one you have',
    access: 'public',
    input: acceptInviteSchema,
    answer: answers<{ token: string }>(),
  },
  listMemberships: {
    method: 'GET',
    path: '/api/me/memberships',
    summary: 'The businesses that you belong to',
    access: 'useAccount',
    answer: answers<{ memberships: Membership[] }>(),
  },
  switchBusiness: {
    method: 'POST',
    path: '/api/auth/switch-business',
    summary: 'Sign in to another of your businesses',
    access: 'useAccount',
    input: switchBusinessSchema,
    answer: answers<{ token: string }>(),
  },
} as const satisfies RouteGroup;
