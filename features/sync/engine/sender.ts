import { toApiError, type ApiError } from '@/services/api/ApiError';
import type { PendingEdit } from '@/store/editsSlice';
import type { EditQueue } from './editQueue';
import { sendEdit } from './sendEdit';
import type { EngineParts } from './types';

const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 15_000;
const PASSING_REFUSALS = [401, 408, 429];

export interface Sender {
  sendNow(): void;
  start(): () => void;
}

function isFinal({ status }: ApiError): boolean {
  return status >= 400 && status < 500 && !PASSING_REFUSALS.includes(status);
}

/** Sends the signed-in member's pending edits, one at a time and in order. */
export function createSender({ services, store }: EngineParts, queue: EditQueue): Sender {
  let isStarted = false;
  let isSending = false;
  let wasAskedAgain = false;
  let retryMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Gives the error if the edit has to wait. */
  async function send(edit: PendingEdit): Promise<ApiError | undefined> {
    try {
      queue.settle({ editId: edit.id, answer: await sendEdit(services.api, edit) });
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!isFinal(error)) return error;
      const problem = Object.values(error.problems ?? {})[0] ?? error.problem;
      queue.settle({ editId: edit.id, answer: error.entry, problem });
    }
  }

  function dropTexts(edits: PendingEdit[], { problem }: ApiError): void {
    for (const edit of edits) if (edit.sendsText) queue.settle({ editId: edit.id, problem });
  }

  async function sendAll(): Promise<void> {
    // An edit that the server fails on holds up only that guest's later edits.
    const heldIds = new Set<string>();
    const isHeld = ({ entry }: PendingEdit): boolean => heldIds.has(entry.id);
    while (isStarted) {
      const edit = queue.list().find((pending) => !isHeld(pending));
      if (!edit || !services.tabs.takeTurn()) return;
      const error = await send(edit);
      if (!error) continue;
      if (error.status !== 500) return dropTexts(queue.list(), error);
      heldIds.add(edit.entry.id);
      dropTexts(queue.list().filter(isHeld), error);
    }
  }

  function sendLater(): void {
    timer ??= setTimeout(sendNow, retryMs);
  }

  function sendNow(): void {
    clearTimeout(timer);
    timer = undefined;
    wasAskedAgain = isSending;
    if (isSending) return;
    isSending = true;
    void sendAll().finally(() => {
      isSending = false;
      services.tabs.endTurn();
      const hasMore = isStarted && queue.list().length > 0;
      if (hasMore && wasAskedAgain) return sendNow();
      if (hasMore) sendLater();
      retryMs = hasMore ? Math.min(retryMs * 2, LAST_RETRY_MS) : FIRST_RETRY_MS;
    });
  }

  function start(): () => void {
    isStarted = true;
    let { session } = store.getState();
    const stopWatching = store.subscribe(() => {
      if (session === store.getState().session) return;
      ({ session } = store.getState());
      retryMs = FIRST_RETRY_MS;
      if (session.isOnline) sendNow();
    });
    // The tab that made an edit sends it. Another steps in only if it is still there later.
    const stopQueue = queue.start(sendLater);
    return () => {
      isStarted = false;
      clearTimeout(timer);
      stopWatching();
      stopQueue();
    };
  }

  return { sendNow, start };
}
