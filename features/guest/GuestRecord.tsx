import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipRow } from '@/components/ui/ChipRow';
import type { LoadedEntry } from '@/features/sync/useEntry';
import { WaiverRecord } from '@/features/waiver/WaiverRecord';
import { themedStyles } from '@/theme/themedStyles';
import { NotLoaded } from './NotLoaded';
import { ReplyBox } from './ReplyBox';
import { Thread } from './Thread';
import { Timeline } from './Timeline';
import type { RecordTabs } from './useRecordTabs';

interface Props {
  guest: LoadedEntry;
  tabs: RecordTabs;
  /** The thread scrolls inside the card, above its reply box. */
  holdsReplyBox?: boolean;
}

export function GuestRecord({ guest, tabs, holdsReplyBox }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest', { keyPrefix: 'record' });
  const scroller = useRef<ScrollView>(null);
  const options = tabs.offered.map((value) => ({ value, label: t(value) }));
  const content = <TabContent guest={guest} tabs={tabs} />;
  return (
    <Card style={styles.grow}>
      <ChipRow label={t('label')} options={options} value={tabs.shown} onChange={tabs.show} />
      {holdsReplyBox && tabs.hasReplyBox ? (
        <>
          <ScrollView
            ref={scroller}
            tabIndex={0}
            nestedScrollEnabled
            keyboardShouldPersistTaps="handled"
            onLayout={() => scroller.current?.scrollToEnd({ animated: false })}
            onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
            style={styles.scroller}
            contentContainerStyle={styles.grow}
          >
            {content}
          </ScrollView>
          <ReplyBox entry={guest.entry} />
        </>
      ) : (
        content
      )}
    </Card>
  );
}

function TabContent({ guest, tabs }: Props): ReactElement {
  const { entry, isPending, messages, history, consentAt } = guest;
  if (tabs.shown === 'waiver') return <WaiverRecord entry={entry} isPending={isPending} />;
  if (!messages || !history) return <NotLoaded state={guest} />;
  if (tabs.shown === 'history') return <Timeline history={history} />;
  return <Thread entry={entry} messages={messages} consentAt={consentAt} />;
}

const useStyles = themedStyles(() => ({
  grow: { flexGrow: 1 },
  // The least it gets. It takes all the room that the pane has left.
  scroller: { height: 120 },
}));
