import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chat3Line from 'react-native-remix-icon/src/icons/Chat3Line';
import { deferred } from '@/features/shell/deferred';
import { useIsWide } from '@/theme/useIsWide';
import { LineTabs } from './LineTabs';
import { PageFocusContext } from './PageFocusContext';
import { SelectionContext } from './SelectionContext';

const GuestPane = deferred('GuestPane');

/** The lists and, on a wide screen, the chosen guest beside them. */
export function LinePanes(): ReactElement {
  const { t } = useTranslation('waitlist');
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
      {isWide && <GuestPane entryId={selectedId} icon={Chat3Line} prompt={t('chooseGuest')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  lists: { flex: 1 },
  listsBeside: { maxWidth: 520 },
});
