import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ArrowDownLine from 'react-native-remix-icon/src/icons/ArrowDownLine';
import ArrowUpLine from 'react-native-remix-icon/src/icons/ArrowUpLine';
import SkipDownLine from 'react-native-remix-icon/src/icons/SkipDownLine';
import SkipUpLine from 'react-native-remix-icon/src/icons/SkipUpLine';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { guestName } from '@/features/guest/guestName';
import type { GuestItem } from './guestItems';
import { movesFrom } from './movesFrom';
import { useMoveTo } from './useMoveTo';

const ICONS = { front: SkipUpLine, up: ArrowUpLine, down: ArrowDownLine, back: SkipDownLine };

interface Props {
  guest: GuestItem;
  lineLength: number;
  onClose: () => void;
}

/** For a host who cannot drag, or a line too long to drag across. */
export function MoveSheet({ guest, lineLength, onClose }: Props): ReactElement | null {
  const { t } = useTranslation('waitlist');
  const moveTo = useMoveTo();
  const { entry, position } = guest;
  if (position === null) return null;
  return (
    <Sheet visible title={t('move.title', { name: guestName(entry) })} onClose={onClose}>
      {movesFrom(position, lineLength).map(({ name, to }) => (
        <Button
          key={name}
          variant="tinted"
          icon={ICONS[name]}
          label={t(`move.${name}`)}
          onPress={() => {
            onClose();
            moveTo(entry, to);
          }}
        />
      ))}
    </Sheet>
  );
}
