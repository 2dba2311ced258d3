import { previewCommand } from '@turnlark/rules/line/preview';
import { Refusal } from '@turnlark/rules/refusal';
import {
  entryEditSchema,
  newEntrySchema,
  type ActionRequest,
  type EntryEdit,
  type NewEntry,
} from '@turnlark/rules/schemas/entry';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { toInstant } from '@turnlark/rules/time';
import type { Entry, EntryAction, Instant } from '@turnlark/rules/types/entry';
import type { Location } from '@turnlark/rules/types/location';
import { toApiError } from '@/services/api/ApiError';
import type { EditCommand } from '@/store/editsSlice';
import type { EditQueue } from './editQueue';
import type { Sender } from './sender';
import type { EngineParts } from './types';

/**
 * Each shows at once and resolves without waiting for the server, whose refusal comes as a notice.
 * `add` and `edit` reject with an `ApiError` if the rules refuse the input, so that a form can keep
 * what was typed. The others resolve to false if a text cannot be sent now.
 */
export interface LineActions {
  add(input: NewEntry): Promise<Entry>;
  edit(entry: Entry, changedFields: EntryEdit): Promise<void>;
  act(entry: Entry, action: EntryAction): Promise<boolean>;
  retryMessage(entry: Entry, messageId: string): Promise<boolean>;
  retryLastMessage(entry: Entry): Promise<boolean>;
}

function actionRequest(entry: Entry, action: EntryAction): ActionRequest {
  // Serving stays right if the guest was notified, or confirmed, in the meantime.
  if (action === 'serve' || action === 'markRead') return { action };
  const expectedNotifiedAt = (action === 'notifyAgain' && entry.notifiedAt) || undefined;
  return { action, expectedStatus: entry.status, expectedNotifiedAt };
}

function isText(command: EditCommand): boolean {
  return command.type === 'act'
    ? command.input.action === 'notify' || command.input.action === 'notifyAgain'
    : command.type === 'retryText' || command.type === 'retryLastText';
}

function rethrowForForm(error: unknown): never {
  throw error instanceof Refusal ? toApiError(error) : error;
}

export function createLineActions(
  { services, store, clock, notices }: EngineParts,
  queue: EditQueue,
  sender: Sender,
  location: Location,
): LineActions {
  /** Later than every queued edit, even if the clock was just set back. */
  function nextMadeAt(): Instant {
    const now = clock.now();
    const last = queue.list().at(-1)?.madeAt;
    return last && last >= now ? toInstant(Date.parse(last) + 1) : now;
  }

  async function submit(entry: Entry, command: EditCommand): Promise<boolean> {
    const { memberId, isOnline } = store.getState().session;
    const sendsText = isText(command);
    if (!memberId || (sendsText && !isOnline)) {
      notices.editRefused(entry, { code: memberId ? 'unreachable' : 'signedOut' });
      return false;
    }
    const id = services.newId();
    const stored = queue.add({ id, memberId, madeAt: nextMadeAt(), command, entry, sendsText });
    sender.sendNow();
    await stored;
    return true;
  }

  async function add(typed: NewEntry): Promise<Entry> {
    const input = parseInput(
      newEntrySchema,
      { ...typed, id: typed.id ?? services.newId() },
      location,
    );
    const command = { type: 'add', input, source: 'staff' } as const;
    const entry = previewCommand(new Map(), command, location, clock.now())[0];
    if (!entry) throw new Refusal('missing', 'entryNotFound');
    await submit(entry, command);
    return entry;
  }

  async function edit(entry: Entry, changedFields: EntryEdit): Promise<void> {
    const input = parseInput(entryEditSchema, changedFields, location);
    const command = { type: 'edit', entryId: entry.id, input } as const;
    previewCommand(new Map([[entry.id, entry]]), command, location, clock.now());
    await submit(entry, command);
  }

  return {
    add: (input) => add(input).catch(rethrowForForm),
    edit: (entry, changedFields) => edit(entry, changedFields).catch(rethrowForForm),
    act: (entry, action) =>
      submit(entry, { type: 'act', entryId: entry.id, input: actionRequest(entry, action) }),
    retryMessage: (entry, messageId) => submit(entry, { type: 'retryText', messageId }),
    retryLastMessage: (entry) => submit(entry, { type: 'retryLastText', entryId: entry.id }),
  };
}
