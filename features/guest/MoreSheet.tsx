import { isAwaitingTurn } from '@turnlark/rules/line/order';
import type { Entry } from '@turnlark/rules/types/entry';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CalendarLine from 'react-native-remix-icon/src/icons/CalendarLine';
import FileCopyLine from 'react-native-remix-icon/src/icons/FileCopyLine';
import PencilLine from 'react-native-remix-icon/src/icons/PencilLine';
import SkipDownLine from 'react-native-remix-icon/src/icons/SkipDownLine';
import SkipUpLine from 'react-native-remix-icon/src/icons/SkipUpLine';
import { AppText } from '@/components/ui/AppText';
import type { Glyph } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Sheet } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/showToast';
import { Touchable } from '@/components/ui/Touchable';
import { useLine } from '@/features/sync/useLine';
import { useLineActions } from '@/features/sync/useLineActions';
import { useServerNow } from '@/features/sync/useServerNow';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { FollowUpSwitch } from './FollowUpSwitch';
import { guestName } from './guestName';
import { furtherActions, HOST_ACTIONS, type HostAction } from './hostActions';

interface Props {
  entry: Entry;
  guestUrl: string | null;
  onAction: (action: HostAction) => void;
  onClose: () => void;
}

/** Everything that can be done for a guest and has no tile. */
export function MoreSheet({ entry, guestUrl, onAction, onClose }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const now = useServerNow();
  const actions = useLineActions();
  const { ranked } = useLine();
  const index = ranked.findIndex(({ id }) => id === entry.id);
  const lastId = ranked.at(-1)?.id ?? entry.id;
  const name = guestName(entry);

  const edit = (): void =>
    router.navigate({ pathname: '/guests/[id]/edit', params: { id: entry.id } });
  const moveBehind = (afterId: string | null): void => void actions.move(entry, afterId);

  async function copy(url: string): Promise<void> {
    showToast(
      (await setStringAsync(url))
        ? { tone: 'success', message: t('toast.copied', { name }) }
        : { tone: 'danger', message: t('toast.copyFailed') },
    );
  }

  function item(label: string, icon: Glyph, run: () => void, tone: Tone = 'neutral'): ReactElement {
    function choose(): void {
      onClose();
      run();
    }
    return (
      <Touchable key={label} onPress={choose} style={styles.item}>
        <IconTile icon={icon} tone={tone} />
        <AppText variant="heading" style={styles.label}>
          {label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet visible title={name} onClose={onClose}>
      <View>
        {furtherActions(entry, now).map((action) => {
          const { icon, tone } = HOST_ACTIONS[action];
          return item(t(`action.${action}`), icon, () => onAction(action), tone);
        })}
        {entry.kind === 'appointment' &&
          isAwaitingTurn(entry) &&
          item(t('action.reschedule'), CalendarLine, edit)}
        {item(t('action.edit'), PencilLine, edit)}
        {index > 0 && item(t('action.toFront'), SkipUpLine, () => moveBehind(null))}
        {index >= 0 &&
          lastId !== entry.id &&
          item(t('action.toBack'), SkipDownLine, () => moveBehind(lastId))}
        {guestUrl !== null && item(t('action.copyLink'), FileCopyLine, () => void copy(guestUrl))}
      </View>
      <FollowUpSwitch entry={entry} />
    </Sheet>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 6,
    borderRadius: radius.row,
  },
  label: { flex: 1 },
}));
