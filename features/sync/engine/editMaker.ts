import { textsGuest } from '@turnlark/rules/line/moves';
import type { Problem } from '@turnlark/rules/refusal';
import type { ActionRequest } from '@turnlark/rules/schemas/entry';
import { toInstant } from '@turnlark/rules/time';
import {
  LIVE_STATUSES,
  type Entry,
  type EntryAction,
  type LiveStatus,
} from '@turnlark/rules/types/entry';
import type { EditCommand, PendingEdit } from '@/store/editsSlice';
import { selectIsOnline, selectMemberId } from '@/store/selectors';
import type { EditQueue } from './editQueue';
import type { Sender } from './sender';
import type { EngineParts } from './types';

export type Intent = Pick<PendingEdit, 'entry' | 'command'>;

/** Turns what the host did into pending edits. */
export interface EditMaker {
  /** Why this device cannot take an edit now, or null if it can. */
  whyNot(sendsText: boolean): Problem | null;
  /** Resolves once the edits would survive a restart. */
  submit(intents: Intent[]): Promise<void>;
  /** The same, for edits that are already made. */
  send(edits: PendingEdit[]): Promise<void>;
}

export function isText(command: EditCommand): boolean {
  return command.type === 'act'
    ? textsGuest(command.input.action)
    : command.type === 'retryText' || command.type === 'retryLastText';
}

function actionRequest(entry: Entry, action: EntryAction): ActionRequest {
  // Serving stays right if the guest was notified, or confirmed, in the meantime.
  if (action === 'serve' || action === 'markRead') return { action };
  const expectedNotifiedAt = (action === 'notifyAgain' && entry.notifiedAt) || undefined;
  return { action, expectedStatus: entry.status, expectedNotifiedAt };
}

export function actionOn(entry: Entry, action: EntryAction, restoreTo?: LiveStatus): Intent {
  const input = { ...actionRequest(entry, action), restoreTo };
  return { entry, command: { type: 'act', entryId: entry.id, input } };
}

/** Where Undo takes a guest, given as they were before their visit was ended. */
export function undoStatusOf(before: Entry): LiveStatus {
  return LIVE_STATUSES.find((status) => status === before.status) ?? 'waiting';
}

export function createEditMaker(
  { services, store, clock }: EngineParts,
  queue: EditQueue,
  sender: Sender,
): EditMaker {
  function send(edits: PendingEdit[]): Promise<void> {
    const stored = queue.add(edits);
    void sender.sendNow();
    return stored;
  }

  return {
    send,
    whyNot: (sendsText) => {
      if (!selectMemberId(store.getState())) return { code: 'signedOut' };
      return sendsText && !selectIsOnline(store.getState()) ? { code: 'unreachable' } : null;
    },
    submit: async (intents) => {
      const memberId = selectMemberId(store.getState());
      if (!memberId || intents.length === 0) return;
      // Later than every queued edit, even if the clock was just set back.
      const last = queue.list().at(-1)?.madeAt;
      const firstMs = Math.max(Date.parse(clock.now()), last ? Date.parse(last) + 1 : 0);
      await send(
        intents.map((intent, index) => ({
          ...intent,
          id: services.newId(),
          memberId,
          madeAt: toInstant(firstMs + index),
          madeOffline: !selectIsOnline(store.getState()),
          sendsText: isText(intent.command),
        })),
      );
    },
  };
}
