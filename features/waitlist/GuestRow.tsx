import type { Entry } from '@turnlark/rules/types/entry';
import { router } from 'expo-router';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import GroupLine from 'react-native-remix-icon/src/icons/GroupLine';
import StickyNoteLine from 'react-native-remix-icon/src/icons/StickyNoteLine';
import TimeLine from 'react-native-remix-icon/src/icons/TimeLine';
import { AppText } from '@/components/ui/AppText';
import { EntryBadges } from '@/features/guest/EntryBadges';
import { guestName } from '@/features/guest/guestName';
import { PendingMark } from '@/features/guest/PendingMark';
import { RankCircle } from '@/features/guest/RankCircle';
import type { TakeAction } from '@/features/guest/useTakeAction';
import { useTimeWaited } from '@/features/guest/useTimeWaited';
import { themedStyles } from '@/theme/themedStyles';
import { LastMessage } from './LastMessage';
import { NextActionButton } from './NextActionButton';
import { RowFigure } from './RowFigure';
import { SelectionContext } from './SelectionContext';
import { useRowMetrics } from './useRowMetrics';

interface Props {
  entry: Entry;
  position: number | null;
  isPending: boolean;
  /** Its button has only just come under the finger, and takes no tap yet. */
  isSettling: boolean;
  onAction: TakeAction;
}

export function GuestRow({
  entry,
  position,
  isPending,
  isSettling,
  onAction,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['waitlist', 'guest']);
  const { height, badgeHeight } = useRowMetrics();
  const selection = use(SelectionContext);
  const waited = useTimeWaited(entry);
  const { id, partySize } = entry;
  const name = guestName(entry);

  function open(): void {
    if (selection) selection.select(id);
    else router.navigate({ pathname: '/guests/[id]', params: { id } });
  }

  return (
    <View role="group" aria-label={name} style={[styles.row, { height }]}>
      {/* Behind the content rather than around it, since a button cannot hold other buttons. */}
      <Pressable
        role="button"
        aria-label={t('row.open', { name })}
        onPress={open}
        style={({ pressed }) => [
          styles.card,
          pressed && styles.pressed,
          selection?.selectedId === id && styles.selected,
        ]}
      />
      <RankCircle entry={entry} position={position} size={34} />
      <View style={styles.details}>
        <View style={styles.title}>
          <AppText variant="heading" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {entry.notes !== '' && <RowFigure icon={StickyNoteLine} label={t('row.hasNotes')} />}
          {isPending && <PendingMark />}
        </View>
        <View style={[styles.figures, { height: badgeHeight }]}>
          <RowFigure
            icon={GroupLine}
            label={t('guest:party', { size: partySize })}
            text={String(partySize)}
          />
          {waited !== null && (
            <RowFigure icon={TimeLine} label={t('guest:waited', { time: waited })} text={waited} />
          )}
          <LastMessage entry={entry} />
        </View>
        <View style={[styles.badges, { height: badgeHeight }]}>
          <EntryBadges entry={entry} />
        </View>
      </View>
      <View style={isSettling && styles.settling}>
        <NextActionButton entry={entry} onAction={onAction} />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, fonts, radius, shadow, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    marginBottom: space.sm,
  },
  card: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  pressed: { backgroundColor: colors.subtle },
  selected: { borderWidth: 2, borderColor: colors.brand },
  details: { flex: 1, gap: 2, marginLeft: 10, pointerEvents: 'box-none' },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: space.xs,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1, fontFamily: fonts.bold },
  figures: { flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'box-none' },
  // A badge that does not fit wraps out of sight whole, and the guest's page shows it.
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    marginTop: 2,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  settling: { pointerEvents: 'box-only' },
}));
