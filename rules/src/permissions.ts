import type { Member, Role } from './types/account';
import type { EntryAction } from './types/entry';
import type { LocationEdit } from './types/location';

/** A sign-in that is locked as a kiosk acts as `kiosk`, whatever its member's role. */
type ActingRole = Role | 'kiosk' | 'apiKey';

const EVERYONE = ['owner', 'manager', 'host'] as const;
const MANAGERS = ['owner', 'manager'] as const;
const OWNERS = ['owner'] as const;
const KIOSKS = ['kiosk'] as const;

/** The one table of who may do what, read by the server, its sockets and the app. */
const ROLES_BY_PERMISSION = {
  useAccount: EVERYONE,
  // Adding, reading and editing guests, and changing their status.
  handleGuests: [...EVERYONE, 'apiKey'],
  runLine: EVERYONE,
  editSettings: MANAGERS,
  anonymize: MANAGERS,
  useReports: MANAGERS,
  addLocations: OWNERS,
  archiveLocations: OWNERS,
  manageTeam: OWNERS,
  manageIntegrations: OWNERS,
  managePrivacy: OWNERS,
  manageAccount: OWNERS,
  runKiosk: KIOSKS,
  // Open to both sides of the switch, so that a call whose answer was lost can be repeated.
  switchKiosk: [...EVERYONE, ...KIOSKS],
  signOut: [...EVERYONE, ...KIOSKS],
} satisfies Record<string, readonly ActingRole[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export type KeyPermission = {
  [Name in Permission]: 'apiKey' extends (typeof ROLES_BY_PERMISSION)[Name][number] ? Name : never;
}[Permission];

export function can(role: ActingRole, permission: Permission): boolean {
  const roles: readonly ActingRole[] = ROLES_BY_PERMISSION[permission];
  return roles.includes(role);
}

const STATUS_ACTIONS: readonly EntryAction[] = [
  'notify',
  'notifyAgain',
  'confirm',
  'moreTime',
  'arrive',
  'start',
  'serve',
  'cancel',
  'noShow',
  'restore',
];

export function permissionToAct(action: EntryAction): Permission {
  if (action === 'anonymize') return 'anonymize';
  return STATUS_ACTIONS.includes(action) ? 'handleGuests' : 'runLine';
}

/** An archived location keeps its settings and reports, but has no line to work. */
export function needsLine(permission: Permission): boolean {
  return permission === 'handleGuests' || permission === 'runLine';
}

/** Retention erases guests' data, so it takes more than the other settings do. */
export function permissionToEdit(edit: LocationEdit): Permission {
  return edit.retentionDays === undefined ? 'editSettings' : 'managePrivacy';
}

export function canReach(member: Member, location: { id: string; accountId: string }): boolean {
  return (
    member.accountId === location.accountId &&
    (member.role === 'owner' || member.locationIds.includes(location.id))
  );
}
