import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Entry } from '@turnlark/rules/types/entry';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeading } from '@/components/ui/SectionHeading';
import type { HostAction } from '@/features/guest/hostActions';
import { useSettling } from '@/features/guest/useSettling';
import { useTakeAction } from '@/features/guest/useTakeAction';
import { useLine } from '@/features/sync/useLine';
import { themedStyles } from '@/theme/themedStyles';
import { GuestRow } from './GuestRow';
import type { ListItem } from './listItems';
import { useHasLayout } from './useHasLayout';

type Props = Pick<
  FlashListProps<ListItem>,
  'data' | 'ListHeaderComponent' | 'ListFooterComponent' | 'onEndReached'
>;

export function GuestList(list: Props): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('waitlist');
  const { pendingIds } = useLine();
  const takeAction = useTakeAction();
  const hasLayout = useHasLayout();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const scrolledTo = useRef(0);
  const [lastTap, settle] = useSettling<{ id: string; action: HostAction }>();

  /** Notify changes only its own button. Any other action moves rows under the finger. */
  function isSettling({ id }: Entry): boolean {
    return lastTap !== undefined && (lastTap.id === id || lastTap.action !== 'notify');
  }

  function act(entry: Entry, action: HostAction): void {
    if (isSettling(entry)) return;
    settle({ id: entry.id, action });
    takeAction(entry, action);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return item.type === 'heading' ? (
      <View style={styles.heading}>
        <SectionHeading>{t(`sections.${item.key}`)}</SectionHeading>
      </View>
    ) : (
      <GuestRow
        entry={item.entry}
        position={item.position}
        isPending={pendingIds.has(item.key)}
        isSettling={isSettling(item.entry)}
        onAction={act}
      />
    );
  }

  if (!hasLayout) return null;
  return (
    <FlashList
      ref={listRef}
      onScroll={({ nativeEvent }) => {
        scrolledTo.current = nativeEvent.contentOffset.y;
      }}
      onLoad={() =>
        listRef.current?.scrollToOffset({ offset: scrolledTo.current, animated: false })
      }
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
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
