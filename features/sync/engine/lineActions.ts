import { previewCommand } from '@turnlark/rules/line/preview';
import { Refusal } from '@turnlark/rules/refusal';
import {
  entryEditSchema,
  newEntrySchema,
  type EntryEdit,
  type NewEntry,
} from '@turnlark/rules/schemas/entry';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { toInstant } from '@turnlark/rules/time';
import type { Entry, EntryAction, EntryStatus } from '@turnlark/rules/types/entry';
import type { Location } from '@turnlark/rules/types/location';
import { toApiError } from '@/services/api/ApiError';
import { createBulkActions, type BulkActions } from './bulkActions';
import { actionOn, isText, undoStatusOf, type EditMaker, type Intent } from './editMaker';
import { createMessageActions, type MessageActions } from './messageActions';
import type { Sender } from './sender';
import type { EngineParts } from './types';

/**
 * Each shows at once and resolves without waiting for the server, whose refusal comes as a notice.
 * `add` and `edit` reject with an `ApiError` if the rules refuse the input, so that a form can keep
 * what was typed. The others resolve to false if a text cannot be sent now.
 */
interface GuestActions {
  add(input: NewEntry): Promise<Entry>;
  edit(entry: Entry, changedFields: EntryEdit): Promise<void>;
  act(entry: Entry, action: EntryAction): Promise<boolean>;
  /** Takes back a Serve, Cancel or No-show. `before` is the guest as they were until then. */
  undo(before: Entry, endedAs: EntryStatus): Promise<boolean>;
  /** Puts the guest directly behind another, or first. */
  move(entry: Entry, afterId: string | null): Promise<boolean>;
  retryMessage(entry: Entry, messageId: string): Promise<boolean>;
  retryLastMessage(entry: Entry): Promise<boolean>;
}

export type LineActions = GuestActions & BulkActions & MessageActions;

function rethrowAsApiError(error: unknown): never {
  throw error instanceof Refusal ? toApiError(error) : error;
}

export function createLineActions(
  parts: EngineParts,
  maker: EditMaker,
  sender: Sender,
  location: Location,
): LineActions {
  const { services, clock, notices } = parts;
  const { bulk, undoAll, endDay } = createBulkActions(parts, maker, sender, location);

  const formAt = location.fieldsTightenedAt ?? toInstant(0);

  async function submit(intent: Intent): Promise<boolean> {
    const problem = maker.whyNot(isText(intent.command));
    if (problem) notices.editRefused(intent.entry, problem);
    else await maker.submit([intent]);
    return !problem;
  }

  async function add(typed: NewEntry): Promise<Entry> {
    const input = parseInput(
      newEntrySchema,
      { ...typed, formAt, id: typed.id ?? services.newId() },
      location,
    );
    const command = { type: 'add', input, source: 'staff' } as const;
    const entry = previewCommand(new Map(), command, location, clock.now())[0];
    if (!entry) throw new Refusal('missing', 'entryNotFound');
    await submit({ entry, command });
    return entry;
  }

  async function edit(entry: Entry, changedFields: EntryEdit): Promise<void> {
    const input = parseInput(entryEditSchema, { ...changedFields, formAt }, location);
    const command = { type: 'edit', entryId: entry.id, input } as const;
    previewCommand(new Map([[entry.id, entry]]), command, location, clock.now());
    await submit({ entry, command });
  }

  return {
    add: (input) => add(input).catch(rethrowAsApiError),
    edit: (entry, changedFields) => edit(entry, changedFields).catch(rethrowAsApiError),
    act: (entry, action) => submit(actionOn(entry, action)),
    undo: (before, status) =>
      submit(actionOn({ ...before, status }, 'restore', undoStatusOf(before))),
    move: (entry, afterId) =>
      submit({ entry, command: { type: 'move', entryId: entry.id, input: { afterId } } }),
    retryMessage: (entry, messageId) =>
      submit({ entry, command: { type: 'retryText', messageId } }),
    retryLastMessage: (entry) =>
      submit({ entry, command: { type: 'retryLastText', entryId: entry.id } }),
    bulk: (entries, action) => bulk(entries, action).catch(rethrowAsApiError),
    undoAll: (before, endedAs) => undoAll(before, endedAs).catch(rethrowAsApiError),
    endDay,
    ...createMessageActions(parts, sender, location.id),
  };
}
