import type { Command } from '@turnlark/rules/line/commands';
import { can, permissionToAct, type ActingRole } from '@turnlark/rules/permissions';
import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { EntryAnswer } from '@turnlark/rules/types/entry';
import type { KeyCaller } from '../apiKeys/access';
import type { ServerContext } from '../context';
import type { WriteResult } from './types';

type Writer = { member: Pick<Member, 'email' | 'role'> } | KeyCaller;
type StaffRequest = Writer & { location: { id: string }; idempotencyKey?: string };

/** The suffix keeps a key's name from passing for a member, "guest" or "system" in a history. */
function identify(writer: Writer): { role: ActingRole; actor: string } {
  return 'apiKey' in writer
    ? { role: 'apiKey', actor: `${writer.apiKey.name} (API)` }
    : { role: writer.member.role, actor: writer.member.email };
}

export async function writeAsStaff(
  { line }: ServerContext,
  request: StaffRequest,
  command: Command,
): Promise<WriteResult> {
  const { location, idempotencyKey } = request;
  const { role, actor } = identify(request);
  // One route serves every action, and some need more than the route's own permission.
  const isAction = command.type === 'act' || command.type === 'bulk';
  if (isAction && !can(role, permissionToAct(command.input.action)))
    throw new Refusal('forbidden', role === 'apiKey' ? 'apiKeyForbidden' : 'forbidden');
  return line.write({ locationId: location.id, command, actor, idempotencyKey });
}

/** For a command about one entry. */
export async function writeEntry(
  context: ServerContext,
  request: StaffRequest,
  command: Command,
): Promise<EntryAnswer> {
  const {
    entries: [entry],
    revision,
  } = await writeAsStaff(context, request, command);
  if (!entry) throw new Refusal('missing', 'entryNotFound');
  return { revision, ...entry };
}
