import { actorOf, requireMayCommand, type Writer } from '@turnlark/rules/access';
import type { Command } from '@turnlark/rules/line/commands';
import { Refusal } from '@turnlark/rules/refusal';
import type { EntryAnswer } from '@turnlark/rules/types/entry';
import type { ServerContext } from '../context';
import type { WriteResult } from './types';

type StaffRequest = Writer & { location: { id: string }; idempotencyKey?: string };

export async function writeAsStaff(
  { line }: ServerContext,
  request: StaffRequest,
  command: Command,
): Promise<WriteResult> {
  const { location, idempotencyKey } = request;
  requireMayCommand(request, command);
  return line.write({ locationId: location.id, command, actor: actorOf(request), idempotencyKey });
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
