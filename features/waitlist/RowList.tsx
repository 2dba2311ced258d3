import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useLine } from '@/features/sync/useLine';
import { themedStyles } from '@/theme/themedStyles';
import { GuestRow, type Sliding } from './GuestRow';
import type { ListItem } from './listItems';
import type { Drag } from './useDrag';
import { useListKeys } from './useListKeys';
import type { Rows } from './useRows';
import type { Swipe } from './useSwipe';
import type { Viewport } from './viewport';

export interface ListProps extends Pick<
  FlashListProps<ListItem>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
> {
  data: readonly ListItem[];
}

export interface RowListProps extends ListProps {
  rows: Rows;
  viewport: Viewport;
}

interface Gestures {
  drag?: Drag;
  swipe?: Swipe;
  sliding?: Sliding;
}

export function RowList({
  rows,
  viewport,
  drag,
  swipe,
  sliding,
  ...list
}: RowListProps & Gestures): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('waitlist');
  const { pendingIds } = useLine();
  const { checking, commands } = rows;
  const moveTo = rows.canMove ? commands.moveTo : undefined;
  useListKeys({ items: list.data, viewport, checking, swipe, moveTo });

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
        isLifted={drag?.lifted?.entry.id === item.key}
        shift={drag?.lifted && drag.shiftAt(item.position)}
        swiped={swipe?.swiped?.entry.id === item.key ? swipe.swiped : undefined}
        sliding={sliding}
        commands={commands}
      />
    );
  }

  return (
    <FlashList
      ref={(mounted) => viewport.attach(mounted)}
      onScroll={({ nativeEvent }) => {
        viewport.scrolled(nativeEvent.contentOffset.y);
        drag?.measure();
      }}
      onCommitLayoutEffect={drag?.measure}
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
  );
}

const useStyles = themedStyles(({ space }) => ({
  content: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  heading: { paddingTop: space.md, paddingBottom: space.sm },
}));
