import type { Entry, EntryStatus } from '@turnlark/rules/types/entry';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { useEngine } from '@/features/sync/EngineContext';
import { useLineActions } from '@/features/sync/useLineActions';
import { askToSign } from '@/features/waiver/askToSign';
import { guestName } from './guestName';
import { waitsForWaiver, type HostAction } from './hostActions';

export type TakeAction = (entry: Entry, action: HostAction) => void;

const ENDINGS = {
  serve: 'served',
  cancel: 'cancelled',
  noShow: 'no_show',
} as const satisfies Partial<Record<HostAction, EntryStatus>>;

function endsVisit(action: HostAction): action is keyof typeof ENDINGS {
  return action in ENDINGS;
}

/** Acts on a guest. When that moves them to the other tab, a toast says so. */
export function useTakeAction(): TakeAction {
  const { t } = useTranslation('guest');
  const actions = useLineActions();
  const { clock } = useEngine();

  function announce(entry: Entry, action: HostAction): void {
    const name = guestName(entry);
    if (action === 'restore') {
      showToast({ tone: 'success', message: t('toast.restored', { name }) });
    } else if (endsVisit(action)) {
      const status = ENDINGS[action];
      const undo = (): void => void actions.undo(entry, status);
      showToast({
        tone: action === 'serve' ? 'success' : 'neutral',
        message: t(`toast.${status}`, { name }),
        action: { label: t('undo'), onPress: undo },
      });
    }
  }

  return (entry, action) => {
    if (waitsForWaiver(entry, action, clock.now())) return askToSign(entry, action);
    // First, so that a refusal's toast always replaces this one.
    announce(entry, action);
    void actions.act(entry, action);
  };
}
