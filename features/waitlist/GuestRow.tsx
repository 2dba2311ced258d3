import type { Entry } from '@turnlark/rules/types/entry';
import { use, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { guestName } from '@/features/guest/guestName';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';
import { partId } from './listKeys';
import type { Move } from './movesFrom';
import { NextActionButton } from './NextActionButton';
import { RowCheckbox } from './RowCheckbox';
import type { RowCommands } from './rowCommands';
import { RowDetails } from './RowDetails';
import { RowRank } from './RowRank';
import { SelectionContext } from './SelectionContext';
import type { FaceProps } from './SlidingFace';
import { HANDLE_WIDTH, useRowMetrics } from './useRowMetrics';
import { useSpokenActions } from './useSpokenActions';
import type { Swiped } from './useSwipe';

const GAP = space.sm;

/** Handed in by the list with gestures, so that a row can be drawn without their libraries. */
export interface Sliding {
  Face: ComponentType<FaceProps>;
  offset: SharedValue<number>;
}

interface Props {
  entry: Entry;
  position: number | null;
  moves: Move[];
  isPending: boolean;
  /** Its button has only just come under the finger, and takes no tap yet. */
  isSettling: boolean;
  /** Undefined unless guests are being selected. */
  isChecked: boolean | undefined;
  isLifted: boolean;
  /** How many places it gives way to a drag. Undefined unless there is one. */
  shift: number | undefined;
  swiped: Swiped | undefined;
  sliding: Sliding | undefined;
  commands: RowCommands;
}

export function GuestRow({
  entry,
  position,
  moves,
  isPending,
  isSettling,
  isChecked,
  isLifted,
  shift,
  swiped,
  sliding,
  commands,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('waitlist');
  const { height } = useRowMetrics();
  const selection = use(SelectionContext);
  const spokenActions = useSpokenActions(entry, moves, commands);
  const [hasFocus, setHasFocus] = useState(false);
  const { id } = entry;
  const name = guestName(entry);
  const isSelecting = isChecked !== undefined;
  const isSwiped = swiped !== undefined;
  const canMove = moves.length > 0;
  const places = shift ?? 0;
  // A browser tabs in the order of its elements, which recycling shuffles. Arrows change rows.
  const tabIndex = hasFocus || Platform.OS !== 'web' ? 0 : -1;
  const selectLabel = isChecked ? 'row.deselect' : 'row.select';
  const press = (event: GestureResponderEvent): void => commands.press(entry, event);

  const content = (
    <>
      {/* Behind the content rather than around it, since a button cannot hold other buttons. */}
      <Pressable
        id={partId('card', id)}
        role="button"
        aria-label={t(isSelecting ? selectLabel : 'row.open', { name })}
        tabIndex={tabIndex}
        onPress={press}
        onLongPress={() => commands.longPress(entry)}
        style={({ pressed }) => [
          styles.card,
          pressed && styles.pressed,
          (isChecked ?? selection?.selectedId === id) && styles.chosen,
        ]}
        {...spokenActions}
      />
      {canMove && (
        <Pressable
          id={partId('handle', id)}
          role="button"
          aria-label={t('move.title', { name })}
          tabIndex={tabIndex}
          onPress={() => commands.chooseMove(entry)}
          style={({ pressed }) => [styles.handle, pressed && styles.pressed]}
        />
      )}
      {isSelecting ? (
        <RowCheckbox
          id={partId('checkbox', id)}
          aria-label={t('row.select', { name })}
          isChecked={isChecked}
          onPress={press}
        />
      ) : (
        <RowRank entry={entry} position={position && position + places} hasGrip={canMove} />
      )}
      <RowDetails entry={entry} isPending={isPending} tabIndex={tabIndex} />
      {!isSelecting && (
        <View style={[isSettling && styles.settling, isSwiped && styles.inert]}>
          <NextActionButton entry={entry} tabIndex={tabIndex} onAction={commands.takeNextAction} />
        </View>
      )}
    </>
  );

  return (
    <View
      id={partId('row', id)}
      role="group"
      aria-label={name}
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={[styles.row, { height }, isLifted && styles.lifted]}
    >
      {sliding ? (
        <sliding.Face
          swiped={swiped}
          offset={sliding.offset}
          top={shift && shift * (height + GAP)}
          onAction={(action) => commands.takeQuickAction(entry, action)}
          style={styles.face}
        >
          {content}
        </sliding.Face>
      ) : (
        <View style={styles.face}>{content}</View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow }) => ({
  row: { marginBottom: GAP, touchAction: 'pan-y pinch-zoom', userSelect: 'none' },
  lifted: { opacity: 0 },
  face: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingRight: space.sm, zIndex: 1 },
  card: {
    ...StyleSheet.absoluteFillObject,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  pressed: { backgroundColor: colors.subtle },
  chosen: { borderWidth: 2, borderColor: colors.brand },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: HANDLE_WIDTH,
    borderRadius: radius.row,
    touchAction: 'none',
  },
  settling: { pointerEvents: 'box-only' },
  inert: { pointerEvents: 'none' },
}));
