import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Chat3Line from 'react-native-remix-icon/src/icons/Chat3Line';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GuestDetail } from '@/features/guest/GuestDetail';
import { useEntry } from '@/features/sync/useEntry';
import { themedStyles } from '@/theme/themedStyles';
import { useIsWide } from '@/theme/useIsWide';
import { LineTabs } from './LineTabs';
import { PageFocusContext } from './PageFocusContext';
import { SelectionContext } from './SelectionContext';

/** The lists and, on a wide screen, the chosen guest beside them. */
export function LinePanes(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['waitlist', 'guest']);
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const [selectedId, select] = useState<string>();
  return (
    <View style={styles.panes}>
      <View style={[styles.lists, isWide && styles.listsBeside]}>
        <SelectionContext value={isWide ? { selectedId, select } : null}>
          <PageFocusContext value={isFocused}>
            <LineTabs />
          </PageFocusContext>
        </SelectionContext>
      </View>
      {isWide && (
        <ScrollView
          role="region"
          aria-label={t('guest:title')}
          style={styles.guest}
          contentContainerStyle={styles.cards}
        >
          {selectedId ? (
            <SelectedGuest id={selectedId} />
          ) : (
            <Card style={styles.guest}>
              <EmptyState icon={Chat3Line} tone="neutral" message={t('chooseGuest')} />
            </Card>
          )}
        </ScrollView>
      )}
    </View>
  );
}

function SelectedGuest({ id }: { id: string }): ReactElement {
  return <GuestDetail guest={useEntry(id)} />;
}

const useStyles = themedStyles(({ space }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  lists: { flex: 1 },
  listsBeside: { maxWidth: 520 },
  guest: { flex: 1 },
  cards: {
    flexGrow: 1,
    gap: space.md,
    paddingTop: space.md,
    paddingRight: space.lg,
    paddingBottom: space.lg,
    paddingLeft: 2,
  },
}));
