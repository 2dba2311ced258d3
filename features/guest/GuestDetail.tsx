import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GuestPrivacy } from '@/features/privacy/GuestPrivacy';
import type { LoadedEntry } from '@/features/sync/useEntry';
import { themedStyles } from '@/theme/themedStyles';
import { GuestCard } from './GuestCard';
import { GuestRecord } from './GuestRecord';
import { ReplyBox } from './ReplyBox';
import { useRecordTabs } from './useRecordTabs';
import { useThreadScroll } from './useThreadScroll';

/** Everything about one guest on a page of its own, with the reply box pinned below. */
export function GuestDetail({ guest }: { guest: LoadedEntry }): ReactElement {
  const styles = useStyles();
  const { entry } = guest;
  const tabs = useRecordTabs(entry);
  const { scroller, onFootLayout, follow } = useThreadScroll(entry.unreadReplies > 0);
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.cards]}
        {...scroller}
      >
        <GuestCard guest={guest} />
        <GuestRecord guest={guest} tabs={tabs} />
        <View onLayout={onFootLayout} style={styles.foot}>
          <GuestPrivacy entry={entry} />
        </View>
      </ScrollView>
      <SafeAreaView edges={['bottom']} style={tabs.hasReplyBox && styles.bar}>
        {tabs.hasReplyBox && (
          <View style={[styles.column, styles.reply]}>
            <ReplyBox entry={entry} onUse={follow} />
          </View>
        )}
      </SafeAreaView>
    </>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  column: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  cards: { flexGrow: 1, gap: space.md, paddingTop: space.lg },
  foot: { paddingBottom: space.md },
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  reply: { paddingVertical: space.sm },
}));
