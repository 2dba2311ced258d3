import type { Command } from './line/commands';
import {
  can,
  canReach,
  needsLine,
  permissionToAct,
  permissionToEdit,
  type Permission,
} from './permissions';
import { Refusal, type ProblemCode } from './refusal';
import type { RouteDefinition } from './routes/define';
import type { Member, Role } from './types/account';
import type { LocationEdit } from './types/location';
import type { WebhookEdit } from './types/webhooks';

/** The location that a call is about, or null if it has no scope. */
type Target = { id: string; accountId: string; archived: boolean } | null;

interface SignInAt {
  member: Member;
  kioskLocationId: string | null;
  location: Target;
}

export type Writer = { member: Pick<Member, 'email' | 'role'> } | { apiKey: { name: string } };

/** Another account's id gets the same answer as one that does not exist. */
export function requireInAccount(
  { scope }: Pick<RouteDefinition, 'scope'>,
  location: Target,
  accountId: string,
): void {
  if (scope && location?.accountId !== accountId)
    throw new Refusal('missing', scope === 'entry' ? 'entryNotFound' : 'notFound');
}

/** Why a caller may not do something in their own account, or null if they may. */
export function whyForbidden(
  { member, kioskLocationId, location }: SignInAt,
  permission: Permission,
): ProblemCode | null {
  if (location && !canReach(member, location)) return 'locationForbidden';
  if (location?.archived && needsLine(permission)) return 'locationArchived';
  if (!kioskLocationId) return can(member.role, permission) ? null : 'forbidden';
  const isElsewhere = location !== null && location.id !== kioskLocationId;
  return can('kiosk', permission) && !isElsewhere ? null : 'kioskLocked';
}

/** The same for an API key. */
export function whyKeyForbidden(
  { apiKey, location }: { apiKey: { locationId: string }; location: Target },
  permission: Permission,
): ProblemCode | null {
  if (!can('apiKey', permission)) return 'apiKeyForbidden';
  if (location?.id !== apiKey.locationId) return 'apiKeyElsewhere';
  return location.archived ? 'locationArchived' : null;
}

/** One route serves every action, and some need more than the route's own permission. */
export function requireMayCommand(writer: Writer, command: Command): void {
  const role = 'apiKey' in writer ? 'apiKey' : writer.member.role;
  const isAction = command.type === 'act' || command.type === 'bulk';
  if (isAction && !can(role, permissionToAct(command.input.action)))
    throw new Refusal('forbidden', role === 'apiKey' ? 'apiKeyForbidden' : 'forbidden');
}

export function requireMayEdit(role: Role, edit: LocationEdit & WebhookEdit): void {
  const editsWebhook = edit.webhookUrl !== undefined || edit.webhookSecret !== undefined;
  if (!can(role, permissionToEdit(edit)) || (editsWebhook && !can(role, 'manageIntegrations')))
    throw new Refusal('forbidden', 'forbidden');
}

/** For a location that is named in a call's body. */
export function requireReachable<Found extends { id: string; accountId: string }>(
  member: Member,
  location: Found | null | undefined,
): Found {
  if (location?.accountId !== member.accountId) throw new Refusal('missing', 'notFound');
  if (!canReach(member, location)) throw new Refusal('forbidden', 'locationForbidden');
  return location;
}

/** The suffix keeps a key's name from passing for a member, "guest" or "system" in a history. */
export function actorOf(writer: Writer): string {
  return 'apiKey' in writer ? `${writer.apiKey.name} (API)` : writer.member.email;
}
