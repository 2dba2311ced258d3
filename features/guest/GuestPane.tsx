import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Glyph } from '@/components/ui/Icon';
import { GuestPrivacy } from '@/features/privacy/GuestPrivacy';
import { isLoaded, useEntry, type LoadedEntry } from '@/features/sync/useEntry';
import { themedStyles } from '@/theme/themedStyles';
import { GuestCard } from './GuestCard';
import { GuestRecord } from './GuestRecord';
import { NotLoaded } from './NotLoaded';
import { useRecordTabs } from './useRecordTabs';

interface Props {
  entryId: string | undefined;
  /** Shown until a guest is chosen. */
  prompt: string;
  icon: Glyph;
}

/** The chosen guest, beside a list or calendar on a wide screen. */
export function GuestPane({ entryId, prompt, icon }: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('guest');
  const pane = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={pane}
      onLayout={() => pane.current?.measureInWindow((_x, y) => setTop(y))}
      style={styles.fill}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          role="region"
          aria-label={t('title')}
          style={styles.fill}
          contentContainerStyle={styles.cards}
        >
          {entryId ? (
            <ChosenGuest id={entryId} />
          ) : (
            <Card style={styles.fill}>
              <EmptyState icon={icon} tone="neutral" message={prompt} />
            </Card>
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

function ChosenGuest({ id }: { id: string }): ReactElement {
  const guest = useEntry(id);
  return isLoaded(guest) ? <Cards key={id} guest={guest} /> : <NotLoaded state={guest} />;
}

function Cards({ guest }: { guest: LoadedEntry }): ReactElement {
  const tabs = useRecordTabs(guest.entry);
  return (
    <>
      <GuestCard guest={guest} />
      <GuestRecord guest={guest} tabs={tabs} holdsReplyBox />
      <GuestPrivacy entry={guest.entry} />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({
  fill: { flex: 1 },
  cards: {
    flexGrow: 1,
    gap: space.md,
    paddingTop: space.md,
    paddingRight: space.lg,
    paddingBottom: space.lg,
    paddingLeft: 2,
  },
}));
