import type { Problem } from '@turnlark/rules/refusal';
import type { Entry } from '@turnlark/rules/types/entry';
import { showToast } from '@/components/ui/showToast';
import { i18n } from '@/i18n';
import { wordProblem } from '@/i18n/wordProblem';
import type { Notices } from './engine/types';
import { listGuests } from './listGuests';
import { wordReason } from './wordReason';

/** A toast replaces the one before, so refusals this close together share one. */
const TOGETHER_MS = 4_000;

export function createToastNotices(): Notices {
  const guestsByReason = new Map<string, { problem: Problem; entries: Entry[] }>();
  let lastRefusedAt = 0;

  return {
    editRefused: (entry, problem) => {
      if (Date.now() - lastRefusedAt > TOGETHER_MS) guestsByReason.clear();
      lastRefusedAt = Date.now();
      const worded = wordProblem(problem);
      const entries = [...(guestsByReason.get(worded)?.entries ?? []), entry];
      guestsByReason.set(worded, { problem, entries });
      const lines = [...guestsByReason.values()].map((group) =>
        i18n.t('sync:refused', {
          guest: listGuests(group.entries),
          reason: wordReason(group.problem, group.entries),
        }),
      );
      showToast({ tone: 'warning', message: lines.join('\n') });
    },
    editNotStored: () => showToast({ tone: 'danger', message: i18n.t('sync:notStored') }),
  };
}

export function offerNewBuild(restart: () => void): void {
  const action = { label: i18n.t('sync:reload'), onPress: restart };
  showToast({ tone: 'info', message: i18n.t('sync:newBuild'), action });
}
