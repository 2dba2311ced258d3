import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLine } from '@/features/sync/useLine';
import { themedStyles } from '@/theme/themedStyles';
import { GuestRow } from './GuestRow';
import { LiftedRow } from './LiftedRow';
import type { ListItem } from './listItems';
import { MoveSheet } from './MoveSheet';
import { useHasLayout } from './useHasLayout';
import { useRows } from './useRows';
import { createViewport, type Viewport } from './viewport';

interface Props extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  data: readonly ListItem[];
}

export function GuestList(list: Props): ReactElement | null {
  const [viewport] = useState(createViewport);
  return useHasLayout() ? <ShownList viewport={viewport} {...list} /> : null;
}

function ShownList({ viewport, ...list }: Props & { viewport: Viewport }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('waitlist');
  const { ranked, pendingIds } = useLine();
  const rows = useRows(list.data, ranked.length, viewport);
  const { checking, swipe, drag, guestToMove } = rows;

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item.type === 'heading' ? (
      <View style={styles.heading}>
        <SectionHeading>{t(`sections.${item.key}`)}</SectionHeading>
      </View>
    ) : (
      <GuestRow
        entry={item.entry}
        position={item.position}
        moves={rows.movesAt(item.position)}
        isPending={pendingIds.has(item.key)}
        isSettling={rows.isSettling(item.entry)}
        isChecked={checking.isSelecting ? checking.checkedIds.has(item.key) : undefined}
        isLifted={drag.lifted?.entry.id === item.key}
        shift={drag.lifted && drag.shiftAt(item.position)}
        swiped={swipe.swiped?.entry.id === item.key ? swipe.swiped : undefined}
        swipeOffset={swipe.offset}
        commands={rows.commands}
      />
    );
  }

  return (
    <>
      <GestureDetector
        gesture={Gesture.Race(drag.gesture, swipe.gesture)}
        touchAction="manipulation"
        userSelect="auto"
      >
        <View collapsable={false} style={styles.frame}>
          <FlashList
            ref={(mounted) => viewport.attach(mounted)}
            onScroll={({ nativeEvent }) => {
              viewport.scrolled(nativeEvent.contentOffset.y);
              drag.measure();
            }}
            onCommitLayoutEffect={drag.measure}
            onLoad={viewport.resume}
            renderItem={renderItem}
            keyExtractor={(item) => item.key}
            getItemType={(item) => item.type}
            keyboardShouldPersistTaps="handled"
            // Otherwise a guest who enters at the top is put out of sight above the first row.
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
            {...list}
          />
          {drag.lifted && <LiftedRow lifted={drag.lifted} fingerY={drag.fingerY} />}
        </View>
      </GestureDetector>
      {guestToMove && (
        <MoveSheet guest={guestToMove} lineLength={ranked.length} onClose={rows.closeMoves} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  frame: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
}));
