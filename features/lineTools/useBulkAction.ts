import { useMutation } from '@tanstack/react-query';
import { isUpcoming } from '@turnlark/rules/line/order';
import type { Problem } from '@turnlark/rules/refusal';
import type { Entry, EntryStatus } from '@turnlark/rules/types/entry';
import type { Skip } from '@turnlark/rules/types/line';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { announceFailure } from '@/features/sync/announceFailure';
import type { LineActions } from '@/features/sync/engine/lineActions';
import { useLineActions } from '@/features/sync/useLineActions';
import type { MessageDraft } from '@/store/draftsSlice';

export const BULK_ACTIONS = ['notify', 'cancel', 'serve', 'restore'] as const;

export type BulkAction = (typeof BULK_ACTIONS)[number] | 'anonymize';

const ENDS_AS: Partial<Record<BulkAction, EntryStatus>> = { serve: 'served', cancel: 'cancelled' };

const NOT_DUE: Problem = { code: 'notInLineYet' };

export interface BulkReport {
  summary: string;
  skips: { entry: Entry; reason: Problem }[];
  undo: (() => void) | undefined;
}

interface Job {
  /** An Undo can outlive a change of location, and must still go to the first one. */
  actions: LineActions;
  entries: Entry[];
  action: BulkAction;
}

export interface BulkRunner {
  run(entries: Entry[], action: BulkAction, onDone?: () => void): void;
  /** Rejects if nothing was sent, so that the caller can keep the words. */
  message(entries: Entry[], draft: MessageDraft): Promise<void>;
  running: BulkAction | undefined;
  /** For `SkippedSheet`. When nobody is skipped, a toast says it all. */
  report: BulkReport | undefined;
  closeReport(): void;
}

function withGuests(skips: Skip[], entries: Entry[]): BulkReport['skips'] {
  const reasons = new Map(skips.map((skip) => [skip.entryId, skip]));
  return entries.flatMap((entry) => {
    const reason = reasons.get(entry.id);
    return reason ? { entry, reason } : [];
  });
}

export function useBulkAction(): BulkRunner {
  const { t } = useTranslation(['lineTools', 'guest']);
  const lineActions = useLineActions();
  const [report, setReport] = useState<BulkReport>();

  async function perform({ actions, entries, action }: Job): Promise<void> {
    // As on their own row: nobody is told that it is their turn days before their booking.
    const isEarly = (entry: Entry): boolean => action === 'notify' && isUpcoming(entry);
    const answer = await actions.bulk(
      entries.filter((entry) => !isEarly(entry)),
      action,
    );
    const early = entries.filter(isEarly).map(({ id }) => ({ entryId: id, ...NOT_DUE }));
    const skips = withGuests([...answer.skips, ...early], entries);
    const skipped = new Set(skips.map(({ entry }) => entry));
    const status = ENDS_AS[action];
    const ended = entries.filter((entry) => !skipped.has(entry));
    const undo =
      status && ((): void => void takeBack(actions, ended, status).catch(announceFailure));
    announce({
      summary: t('bulk.summary', { done: answer.done, skipped: skips.length }),
      skips,
      undo: ended.length > 0 ? undo : undefined,
    });
  }

  async function takeBack(
    actions: LineActions,
    entries: Entry[],
    endedAs: EntryStatus,
  ): Promise<void> {
    const { done, skipped, skips } = await actions.undoAll(entries, endedAs);
    announce({
      summary:
        skipped === 0 ? t('bulk.undone', { count: done }) : t('bulk.summary', { done, skipped }),
      skips: withGuests(skips, entries),
      undo: undefined,
    });
  }

  function announce(outcome: BulkReport): void {
    const { summary, skips, undo } = outcome;
    if (skips.length > 0) {
      void notificationAsync(NotificationFeedbackType.Warning);
      setReport(outcome);
    } else {
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({
        tone: 'success',
        message: summary,
        action: undo && { label: t('guest:undo'), onPress: undo },
      });
    }
  }

  // A job is dropped once it ends, since it holds its guests' details.
  const job = useMutation({ mutationFn: perform, onError: announceFailure, gcTime: 0 });
  return {
    run: (entries, action, onDone) =>
      job.mutate(
        { actions: lineActions, entries, action },
        { onSuccess: onDone, onSettled: () => job.reset() },
      ),
    message: async (entries, draft) => {
      const { done, skipped, skips } = await lineActions.messageAll(entries, draft);
      const summary = t('bulk.summary', { done, skipped });
      announce({ summary, skips: withGuests(skips, entries), undo: undefined });
    },
    running: job.isPending ? job.variables.action : undefined,
    report,
    closeReport: () => setReport(undefined),
  };
}
