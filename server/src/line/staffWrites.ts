import type { Command } from '@turnlark/rules/line/commands';
import { permissionFor } from '@turnlark/rules/line/moves';
import { can } from '@turnlark/rules/permissions';
import { Refusal } from '@turnlark/rules/refusal';
import type { Member } from '@turnlark/rules/types/account';
import type { EntryAnswer } from '@turnlark/rules/types/entry';
import type { ServerContext } from '../context';
import type { WriteResult } from './types';

interface StaffRequest {
  member: Pick<Member, 'email' | 'role'>;
  location: { id: string };
  idempotencyKey?: string;
}

export async function writeAsStaff(
  { line }: ServerContext,
  { member, location, idempotencyKey }: StaffRequest,
  command: Command,
): Promise<WriteResult> {
  // One route serves every action, and some need more than the route's own permission.
  const isAction = command.type === 'act' || command.type === 'bulk';
  if (isAction && !can(member.role, permissionFor(command.input.action)))
    throw new Refusal('forbidden', 'forbidden');
  return line.write({ locationId: location.id, command, actor: member.email, idempotencyKey });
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
  return { ...entry, revision };
}
