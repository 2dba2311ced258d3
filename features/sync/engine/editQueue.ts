import type { Problem } from '@turnlark/rules/refusal';
import type { EntryAnswer } from '@turnlark/rules/types/entry';
import { editsMade, editSettled, type PendingEdit } from '@/store/editsSlice';
import { refusalKept } from '@/store/refusedSlice';
import { selectOwnEdits } from '@/store/selectors';
import { forgetErased } from './erasures';
import { refreshDetails } from './queries';
import { needsReview } from './refusals';
import type { EngineParts } from './types';

export interface Settlement {
  editId: string;
  answer?: EntryAnswer;
  /** Why the edit was dropped. */
  problem?: Problem;
}

/** The pending edits, kept the same in every tab. */
export interface EditQueue {
  list(): PendingEdit[];
  /** Resolves once the edits would survive a restart. */
  add(edits: PendingEdit[]): Promise<void>;
  settle(settlement: Settlement): void;
  start(onEditFromOtherTab: () => void): () => void;
}

export function createEditQueue(parts: EngineParts): EditQueue {
  const { services, store, flush, queryClient, clock, notices, lineOf } = parts;
  const list = (): PendingEdit[] => selectOwnEdits(store.getState());

  function takeAnswer({ revision, ...entry }: EntryAnswer): void {
    lineOf(entry.locationId).takeAnswer(entry, revision);
    void refreshDetails(queryClient, [entry.id]);
  }

  function applySettlement({ editId, answer, problem }: Settlement): void {
    const edit = list().find(({ id }) => id === editId);
    // The answer goes in first, so that the list never falls back to how it was before the edit.
    if (edit && answer) takeAnswer(answer);
    if (edit && problem && needsReview(edit, clock.now()))
      store.dispatch(refusalKept({ ...edit, problem }));
    store.dispatch(editSettled(editId));
    if (edit && problem) notices.editRefused(answer ?? edit.entry, problem);
    if (answer) forgetErased(parts, [answer]);
  }

  return {
    list,
    add: (edits) => {
      store.dispatch(editsMade(edits));
      const lasting = edits.filter((edit) => !edit.sendsText);
      if (lasting.length > 0) services.tabs.tell('editsMade', lasting);
      return flush();
    },
    settle: (settlement) => {
      applySettlement(settlement);
      services.tabs.tell('editSettled', settlement);
      void flush();
    },
    start: (onEditFromOtherTab) => {
      const stops = [
        services.tabs.listen('editSettled', applySettlement),
        services.tabs.listen<PendingEdit[]>('editsMade', (edits) => {
          store.dispatch(editsMade(edits));
          onEditFromOtherTab();
        }),
      ];
      return () => stops.forEach((stop) => stop());
    },
  };
}
