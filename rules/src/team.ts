import { fieldRefusal, Refusal, type ProblemCode } from './refusal';
import { parseInput } from './schemas/parse';
import { accessSchema } from './schemas/team';
import type { Member } from './types/account';
import type { TeamMember } from './types/team';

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

/** Another account's member gets the same answer as one who does not exist. */
export function memberOf(team: TeamMember[], id: string): TeamMember {
  const member = team.find((candidate) => candidate.id === id);
  if (!member) throw new Refusal('missing', 'memberNotFound');
  return member;
}

export function requireOtherOwner(memberId: string, team: Member[]): void {
  if (isLastOwner(memberId, team)) throw new Refusal('conflict', 'lastOwner');
}

export function requireNotOnTeam(email: string, team: TeamMember[]): void {
  const known = team.find((member) => member.email === email);
  if (!known) return;
  const code = known.invite ? 'alreadyInvited' : 'alreadyMember';
  throw new Refusal('conflict', code, { fields: { email: { code } } });
}

export function editedAccess(
  team: TeamMember[],
  id: string,
  edit: Partial<MemberAccess>,
): MemberAccess {
  const before = memberOf(team, id);
  const { role = before.role, locationIds = before.locationIds } = edit;
  if (role !== 'owner') requireOtherOwner(id, team);
  return parseInput(accessSchema, { role, locationIds });
}

/** Gives the access as it is stored. `known` counts those of its locations that are the account's. */
export function storedAccess(
  { role, locationIds: asked }: MemberAccess,
  known: number,
): MemberAccess {
  const locationIds = [...new Set(asked)];
  if (known < locationIds.length) throw fieldRefusal('locationIds', 'locationUnknown');
  return { role, locationIds: role === 'owner' ? [] : locationIds };
}
