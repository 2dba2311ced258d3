import { textsGuest } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import CheckDoubleLine from 'react-native-remix-icon/src/icons/CheckDoubleLine';
import MoreLine from 'react-native-remix-icon/src/icons/MoreLine';
import { AppText } from '@/components/ui/AppText';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { useServerNow } from '@/features/sync/useServerNow';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useIsWide } from '@/theme/useIsWide';
import { useTheme } from '@/theme/useTheme';
import { HOST_ACTIONS, isSpent, offeredActions, type HostAction } from './hostActions';
import { MoreSheet } from './MoreSheet';
import { useSettling } from './useSettling';
import { useTakeAction } from './useTakeAction';

interface Props {
  entry: Entry;
  guestUrl: string | null;
}

export function ActionTiles({ entry, guestUrl }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const now = useServerNow();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const takeAction = useTakeAction();
  const [justTaken, settle] = useSettling<HostAction>();
  const [showsMore, setShowsMore] = useState(false);

  function take(action: HostAction): void {
    if (justTaken) return;
    settle(action);
    takeAction(entry, action);
  }

  return (
    <View style={[styles.tiles, isWide && styles.roomy, justTaken && styles.settling]}>
      {offeredActions(entry, now).map((action) => (
        <Tile
          key={action}
          icon={isSpent(entry, action, now) ? CheckDoubleLine : HOST_ACTIONS[action].icon}
          tone={HOST_ACTIONS[action].tone}
          label={t(`action.${action}`)}
          disabled={(textsGuest(action) && !isOnline) || isSpent(entry, action, now)}
          onPress={() => take(action)}
        />
      ))}
      <Tile
        icon={MoreLine}
        tone="neutral"
        label={t('action.more')}
        onPress={() => setShowsMore(true)}
      />
      {showsMore && (
        <MoreSheet
          entry={entry}
          guestUrl={guestUrl}
          onAction={(action) => takeAction(entry, action)}
          onClose={() => setShowsMore(false)}
        />
      )}
    </View>
  );
}

interface TileProps {
  icon: Glyph;
  tone: Tone;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

function Tile({ icon, tone, label, ...press }: TileProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Touchable style={[styles.tile, { backgroundColor: tones[tone].tint }]} {...press}>
      <Icon icon={icon} size={22} tone={tone} />
      <AppText variant="badge" tone={tone} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  tiles: { flexDirection: 'row', gap: space.xs },
  roomy: { gap: space.sm },
  settling: { pointerEvents: 'box-only' },
  tile: {
    flex: 1,
    minHeight: 70,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: 14,
    paddingBottom: space.sm,
    borderRadius: radius.row,
  },
}));
