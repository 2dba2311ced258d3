import { textsGuest, whyNot } from '@turnlark/rules/line/moves';
import type { Problem } from '@turnlark/rules/refusal';
import { parseInput } from '@turnlark/rules/schemas/parse';
import { bulkSchema, type BulkRequest } from '@turnlark/rules/schemas/shift';
import {
  LIVE_STATUSES,
  type Entry,
  type EntryAction,
  type EntryStatus,
} from '@turnlark/rules/types/entry';
import type { Skip } from '@turnlark/rules/types/line';
import type { Location } from '@turnlark/rules/types/location';
import type { BulkAnswer } from '@turnlark/rules/types/shift';
import { ApiError, isUnreachable, NO_ANSWER, toApiError } from '@/services/api/ApiError';
import { selectIsOnline } from '@/store/selectors';
import { actionOn, undoStatusOf, type EditMaker } from './editMaker';
import type { Sender } from './sender';
import type { EngineParts } from './types';

export type BulkResult = Omit<BulkAnswer, 'revision'>;

type Step = Omit<BulkRequest, 'entryIds'>;

/** Each rejects with an `ApiError` if it fails as a whole. */
export interface BulkActions {
  /** Offline, each guest's edit is queued, texts are skipped, and Anonymize fails. */
  bulk(entries: Entry[], action: EntryAction): Promise<BulkResult>;
  /** Takes back a bulk Serve or Cancel. `before` are the guests as they were until then. */
  undoAll(before: Entry[], endedAs: EntryStatus): Promise<BulkResult>;
  /** Needs the server, which alone knows who is in line by now. */
  endDay(): Promise<BulkResult>;
}

function resultOf(entries: Entry[], skips: Skip[]): BulkResult {
  return { done: entries.length - skips.length, skipped: skips.length, skips };
}

export function createBulkActions(
  { services: { api }, store, clock, lineOf }: EngineParts,
  maker: EditMaker,
  sender: Sender,
  location: Location,
): BulkActions {
  const { id } = location;
  const isOnline = (): boolean => selectIsOnline(store.getState());

  async function queueEach(entries: Entry[], { action, restoreTo }: Step): Promise<Skip[]> {
    const now = clock.now();
    const problemWith = (entry: Entry): Problem | null =>
      maker.whyNot(textsGuest(action)) ?? whyNot(entry, action, now);
    const skips = entries.flatMap((entry) => {
      const problem = problemWith(entry);
      return problem ? { entryId: entry.id, ...problem } : [];
    });
    const allowed = entries.filter((entry) => !problemWith(entry));
    await maker.submit(allowed.map((entry) => actionOn(entry, action, restoreTo)));
    return skips;
  }

  async function sendTogether(entries: Entry[], step: Step): Promise<Skip[]> {
    if (entries.length === 0) return [];
    try {
      const input = { ...step, entryIds: entries.map((entry) => entry.id) };
      const { revision, skips } = await api.call('actInBulk', { id, input });
      await lineOf(id).reach(revision);
      return skips;
    } catch (error) {
      const { action } = step;
      // The call may have arrived, so only what can wait, and cannot happen twice, is queued.
      const isSafeToRepeat = !textsGuest(action) && action !== 'moreTime' && action !== 'anonymize';
      if (!isSafeToRepeat || !isUnreachable(toApiError(error).status)) throw error;
      return queueEach(entries, step);
    }
  }

  async function send(entries: Entry[], step: Step): Promise<Skip[]> {
    const unsent = await sender.sendNow();
    if (!isOnline()) return queueEach(entries, step);
    // A guest's edits keep their order, even when an earlier one is stuck.
    const unsentIds = new Set(unsent.map(({ entry }) => entry.id));
    const clear = entries.filter((entry) => !unsentIds.has(entry.id));
    const behind = entries.filter((entry) => unsentIds.has(entry.id));
    return [...(await sendTogether(clear, step)), ...(await queueEach(behind, step))];
  }

  function perform(entries: Entry[], step: Step): Promise<Skip[]> {
    return isOnline() ? send(entries, step) : queueEach(entries, step);
  }

  async function sendPendingFirst(): Promise<void> {
    if (isOnline()) await sender.sendNow();
    if (!isOnline()) throw new ApiError(NO_ANSWER, { code: 'unreachable' });
  }

  /** A guest is told that their details are gone only once the server has said so. */
  async function anonymize(entries: Entry[]): Promise<Skip[]> {
    await sendPendingFirst();
    return sendTogether(entries, { action: 'anonymize' });
  }

  return {
    bulk: async (entries, action) => {
      parseInput(bulkSchema, { action, entryIds: entries.map((entry) => entry.id) }, location);
      const skips = await (action === 'anonymize'
        ? anonymize(entries)
        : perform(entries, { action }));
      return resultOf(entries, skips);
    },
    undoAll: async (before, status) => {
      const skips: Skip[] = [];
      // The waiting come last, so that none is told they are getting close to a front that refills.
      for (const restoreTo of [...LIVE_STATUSES].reverse()) {
        const ended = before
          .filter((entry) => undoStatusOf(entry) === restoreTo)
          .map((entry) => ({ ...entry, status }));
        if (ended.length > 0)
          skips.push(...(await perform(ended, { action: 'restore', restoreTo })));
      }
      return resultOf(before, skips);
    },
    endDay: async () => {
      await sendPendingFirst();
      const { revision, ...result } = await api.call('endDay', { id });
      await lineOf(id).reach(revision);
      return result;
    },
  };
}
