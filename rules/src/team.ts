import type { ProblemCode } from './refusal';
import type { Member } from './types/account';

export const INVITE_DAYS = 7;
export const INVITE_MAILS_PER_DAY = 200;

export type MemberAccess = Pick<Member, 'role' | 'locationIds'>;

/** An owner who is only invited does not count: they may never come. */
export function isLastOwner(memberId: string, team: Member[]): boolean {
  const owners = team.filter(({ role, status }) => role === 'owner' && status === 'active');
  return owners.length === 1 && owners[0]?.id === memberId;
}

/** Why an invite's link no longer works, or null. A revoked invite has no member. */
export function whyInviteIsOver(
  status: Member['status'] | null,
  expiresAt: number,
  now: number,
): ProblemCode | null {
  if (status === null) return 'inviteRevoked';
  if (status === 'active') return 'inviteUsed';
  return expiresAt <= now ? 'inviteExpired' : null;
}
