import type { Entry } from '@turnlark/rules/types/entry';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/showToast';
import { guestName } from '@/features/guest/guestName';
import { useLine } from '@/features/sync/useLine';
import { useLineActions } from '@/features/sync/useLineActions';

export type MoveTo = (entry: Entry, position: number) => void;

/** Gives a guest another position in the line as it stands now, and offers to undo that. */
export function useMoveTo(): MoveTo {
  const { t } = useTranslation(['waitlist', 'guest']);
  const { ranked } = useLine();
  const actions = useLineActions();

  return (entry, position) => {
    const name = guestName(entry);
    const from = ranked.findIndex(({ id }) => id === entry.id) + 1;
    if (from === 0) {
      showToast({ tone: 'warning', message: t('move.gone', { name }) });
      return;
    }
    if (position === from || position < 1 || position > ranked.length) return;

    const others = ranked.filter(({ id }) => id !== entry.id);
    const placeAt = (place: number): void =>
      void actions.move(entry, others[place - 2]?.id ?? null);
    // First, so that a refusal's toast always replaces this one.
    showToast({
      tone: 'success',
      message: t('move.done', { name, position }),
      action: { label: t('guest:undo'), onPress: () => placeAt(from) },
    });
    placeAt(position);
  };
}
