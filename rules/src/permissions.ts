import type { Member, Role } from './types/account';

const EVERYONE = ['owner', 'manager', 'host'] as const;
const MANAGERS = ['owner', 'manager'] as const;
const OWNERS = ['owner'] as const;

/** The one table of who may do what, read by the server, its sockets and the app. */
const ROLES_BY_PERMISSION = {
  useAccount: EVERYONE,
  runLine: EVERYONE,
  editSettings: MANAGERS,
  addLocations: OWNERS,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function can(role: Role, permission: Permission): boolean {
  const roles: readonly Role[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}

export function canReach(member: Member, location: { id: string; accountId: string }): boolean {
  return (
    member.accountId === location.accountId &&
    (member.role === 'owner' || member.locationIds.includes(location.id))
  );
}
