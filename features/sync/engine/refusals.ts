import type { EntryEdit } from '@turnlark/rules/schemas/entry';
import type { Instant } from '@turnlark/rules/types/entry';
import type { PendingEdit } from '@/store/editsSlice';
import { refusalsDismissed, type RefusedEdit } from '@/store/refusedSlice';
import type { EngineParts } from './types';

/** After this long the host has moved on, and may miss a toast. */
const ATTENTION_MS = 10_000;

/** What the host typed, if the edit came from a form. */
export function typedIn({ command }: PendingEdit): EntryEdit | undefined {
  return command.type === 'add' || command.type === 'edit' ? command.input : undefined;
}

/** Whether a toast is too fleeting for this edit's refusal. */
export function needsReview(edit: PendingEdit, now: Instant): boolean {
  const { command, sendsText, madeOffline, madeAt } = edit;
  if (sendsText || (command.type === 'act' && command.input.action === 'markRead')) return false;
  const hasWaited = madeOffline || Date.parse(now) - Date.parse(madeAt) > ATTENTION_MS;
  return hasWaited || typedIn(edit) !== undefined;
}

/** What the host can do about refused edits. */
export interface Refusals {
  dismiss(edits: RefusedEdit[]): void;
  retry(edit: RefusedEdit): Promise<void>;
  start(): () => void;
}

export function createRefusals(
  { services, store }: EngineParts,
  send: (edits: PendingEdit[]) => Promise<void>,
): Refusals {
  function forget(ids: string[]): void {
    store.dispatch(refusalsDismissed(ids));
  }

  function dismiss(edits: RefusedEdit[]): void {
    const ids = edits.map(({ id }) => id);
    forget(ids);
    services.tabs.tell('refusalsDismissed', ids);
  }

  return {
    dismiss,
    retry: (refused) => {
      const { problem: _problem, ...edit } = refused;
      dismiss([refused]);
      // It keeps its time, and so a guest keeps their place.
      return send([{ ...edit, id: services.newId() }]);
    },
    start: () => services.tabs.listen('refusalsDismissed', forget),
  };
}
