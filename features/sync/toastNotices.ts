import type { Entry } from '@turnlark/rules/types/entry';
import { showToast } from '@/components/ui/showToast';
import { i18n } from '@/i18n';
import { wordProblem } from '@/i18n/wordProblem';
import type { Notices } from './engine/types';

function nameOf({ name, ticket }: Entry): string {
  return name || (ticket === null ? i18n.t('sync:unnamed') : i18n.t('sync:ticket', { ticket }));
}

export const toastNotices: Notices = {
  editRefused: (entry, problem) =>
    showToast({
      tone: 'warning',
      message: i18n.t('sync:refused', { guest: nameOf(entry), reason: wordProblem(problem) }),
    }),
  editNotStored: () => showToast({ tone: 'danger', message: i18n.t('sync:notStored') }),
};
