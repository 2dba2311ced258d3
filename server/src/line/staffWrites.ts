import type { Command } from '@turnlark/rules/line/commands';
import { Refusal } from '@turnlark/rules/refusal';
import type { EntryAnswer } from '@turnlark/rules/types/entry';
import type { ServerContext } from '../context';
import type { WriteResult } from './types';

interface StaffRequest {
  member: { email: string };
  location: { id: string };
  idempotencyKey?: string;
}

export function writeAsStaff(
  { line }: ServerContext,
  { member, location, idempotencyKey }: StaffRequest,
  command: Command,
): Promise<WriteResult> {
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
