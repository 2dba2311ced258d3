import type { Problem } from '@turnlark/rules/refusal';
import { toApiError, type ApiError } from '@/services/api/ApiError';
import type { PendingEdit } from '@/store/editsSlice';
import { fitsIn } from './cachedLine';
import type { EditQueue } from './editQueue';
import { sendEdit } from './sendEdit';
import type { EngineParts } from './types';

const FIRST_RETRY_MS = 1_000;
const LAST_RETRY_MS = 15_000;
const PASSING_REFUSALS = [401, 408, 429];

export interface Sender {
  /** Resolves when all that can go now has gone, with the edits that could not. */
  sendNow(): Promise<PendingEdit[]>;
  start(): () => void;
}

function isFinal({ status }: ApiError): boolean {
  return status >= 400 && status < 500 && !PASSING_REFUSALS.includes(status);
}

/** Sends the signed-in member's pending edits, one at a time and in order. */
export function createSender({ services, store, lineOf }: EngineParts, queue: EditQueue): Sender {
  let isStarted = false;
  let sending: Promise<PendingEdit[]> | undefined;
  let wasAskedAgain = false;
  let retryMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** Gives the error if the edit has to wait. */
  async function send(edit: PendingEdit): Promise<ApiError | undefined> {
    try {
      const answer = await sendEdit(services.api, edit);
      const cache = lineOf(answer.locationId);
      const line = edit.command.type === 'move' && cache.read();
      // A move may renumber other guests, whom its answer leaves out.
      if (line && !fitsIn(line, answer)) await cache.reach(answer.revision);
      queue.settle({ editId: edit.id, answer });
    } catch (thrown) {
      const error = toApiError(thrown);
      if (!isFinal(error)) return error;
      const problem = Object.values(error.problems ?? {})[0] ?? error.problem;
      queue.settle({ editId: edit.id, answer: error.entry, problem });
    }
  }

  function dropTexts(edits: PendingEdit[], problem: Problem): void {
    for (const edit of edits) if (edit.sendsText) queue.settle({ editId: edit.id, problem });
  }

  async function sendAll(): Promise<void> {
    // An edit that the server fails on holds up only that guest's later edits, and moves
    // that name them.
    const heldIds = new Set<string>();
    const isHeld = ({ entry }: PendingEdit): boolean => heldIds.has(entry.id);
    const hold = ({ entry }: PendingEdit): void => {
      heldIds.add(entry.id);
      dropTexts(queue.list().filter(isHeld), { code: 'unexpected' });
    };
    while (isStarted) {
      const edit = queue.list().find((pending) => !isHeld(pending));
      if (!edit || !services.tabs.takeTurn()) return;
      if (edit.command.type === 'move' && heldIds.has(edit.command.input.afterId ?? '')) {
        hold(edit);
        continue;
      }
      const error = await send(edit);
      if (error?.status === 500) hold(edit);
      else if (error) return dropTexts(queue.list(), error.problem);
    }
  }

  function sendLater(): void {
    timer ??= setTimeout(() => void sendNow(), retryMs);
  }

  function sendNow(): Promise<PendingEdit[]> {
    clearTimeout(timer);
    timer = undefined;
    wasAskedAgain = sending !== undefined;
    sending ??= sendAll()
      .then(queue.list)
      .finally(() => {
        sending = undefined;
        services.tabs.endTurn();
        const hasMore = isStarted && queue.list().length > 0;
        if (hasMore && wasAskedAgain) return void sendNow();
        if (hasMore) sendLater();
        retryMs = hasMore ? Math.min(retryMs * 2, LAST_RETRY_MS) : FIRST_RETRY_MS;
      });
    return sending;
  }

  function start(): () => void {
    isStarted = true;
    let { session } = store.getState();
    const stopWatching = store.subscribe(() => {
      if (session === store.getState().session) return;
      ({ session } = store.getState());
      retryMs = FIRST_RETRY_MS;
      if (session.isOnline) void sendNow();
    });
    // The tab that made an edit sends it. Another steps in only if it is still there later.
    const stopQueue = queue.start(sendLater);
    return () => {
      isStarted = false;
      clearTimeout(timer);
      services.tabs.endTurn();
      stopWatching();
      stopQueue();
    };
  }

  return { sendNow, start };
}
