import { showToast } from '@/components/ui/showToast';
import { guestName } from '@/features/guest/guestName';
import { i18n } from '@/i18n';
import { wordProblem } from '@/i18n/wordProblem';
import type { Notices } from './engine/types';

export const toastNotices: Notices = {
  editRefused: (entry, problem) =>
    showToast({
      tone: 'warning',
      message: i18n.t('sync:refused', { guest: guestName(entry), reason: wordProblem(problem) }),
    }),
  editNotStored: () => showToast({ tone: 'danger', message: i18n.t('sync:notStored') }),
};
