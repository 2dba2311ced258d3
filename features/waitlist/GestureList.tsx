import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { LiftedRow } from './LiftedRow';
import type { RowCommands } from './rowCommands';
import { RowList, type RowListProps } from './RowList';
import { SlidingFace } from './SlidingFace';
import { useDrag } from './useDrag';
import { useSwipe, type Swipe } from './useSwipe';

/** While a row is swiped open, a tap only shuts it. */
function mindingSwipe(commands: RowCommands, swipe: Swipe): RowCommands {
  return {
    ...commands,
    press: (entry, event) => (swipe.swiped ? swipe.close() : commands.press(entry, event)),
    longPress: (entry) => {
      if (swipe.swiped?.entry.id !== entry.id) commands.longPress(entry);
    },
    takeQuickAction: (entry, action) => {
      swipe.close();
      commands.takeQuickAction(entry, action);
    },
  };
}

/** The list, with rows that can be swiped and dragged. */
export function GestureList({ rows, viewport, ...list }: RowListProps): ReactElement {
  const { canMove, checking, commands, lineLength } = rows;
  const items = list.data;
  const drag = useDrag({
    items,
    lineLength,
    viewport,
    isEnabled: canMove,
    onDrop: commands.moveTo,
  });
  const canSwipe = !checking.isSelecting && !drag.lifted;
  const swipe = useSwipe({
    items,
    viewport,
    isEnabled: canSwipe,
    onAction: commands.takeQuickAction,
  });
  return (
    <GestureDetector
      gesture={Gesture.Race(drag.gesture, swipe.gesture)}
      touchAction="manipulation"
      userSelect="auto"
    >
      <View collapsable={false} style={styles.frame}>
        <RowList
          rows={{ ...rows, commands: mindingSwipe(commands, swipe) }}
          viewport={viewport}
          drag={drag}
          swipe={swipe}
          sliding={{ Face: SlidingFace, offset: swipe.offset }}
          {...list}
        />
        {drag.lifted && <LiftedRow lifted={drag.lifted} fingerY={drag.fingerY} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 } });
