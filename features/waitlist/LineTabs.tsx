import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  NavigationIndependentTree,
  useNavigationContainerRef,
  useTheme as useNavigationTheme,
} from '@react-navigation/native';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import UserAddLine from 'react-native-remix-icon/src/icons/UserAddLine';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { SelectionBar } from '@/features/lineTools/SelectionBar';
import { SkippedSheet } from '@/features/lineTools/SkippedSheet';
import { ToolRow } from '@/features/lineTools/ToolRow';
import { useBulkAction } from '@/features/lineTools/useBulkAction';
import type { ListName } from '@/features/lineTools/useFilteredLists';
import { useLineFilter } from '@/features/lineTools/useLineFilter';
import { useMultiSelect } from '@/features/lineTools/useMultiSelect';
import { useLine } from '@/features/sync/useLine';
import { themedStyles } from '@/theme/themedStyles';
import { useIsShort } from '@/theme/useIsShort';
import { DoneTab } from './DoneTab';
import { WaitingTab } from './WaitingTab';

type TabParams = Record<ListName, undefined>;

const Tabs = createBottomTabNavigator<TabParams>();

/** The two lists. They are views of one page, so they stay out of the router and its history. */
export function LineTabs(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('waitlist');
  const theme = useNavigationTheme();
  const tabs = useNavigationContainerRef<TabParams>();
  const { isSelecting } = useMultiSelect();
  const filter = useLineFilter();
  const bulk = useBulkAction();
  const isShort = useIsShort();
  const [list, setList] = useState<ListName>('waiting');

  function addGuest(): void {
    // Saving comes back to the list that the new guest is in.
    tabs.navigate('waiting');
    filter.close();
    router.navigate('/guests/new');
  }

  const addButton = !isSelecting && (
    <Button
      label={t('add')}
      icon={UserAddLine}
      onPress={addGuest}
      style={isShort ? styles.addBeside : styles.add}
    />
  );
  return (
    <NavigationIndependentTree>
      <NavigationContainer ref={tabs} theme={theme} documentTitle={{ enabled: false }}>
        <Tabs.Navigator
          backBehavior="none"
          tabBar={(props) => <TabChips {...props} action={isShort && addButton} />}
          screenListeners={({ route }) => ({ focus: () => setList(route.name) })}
          screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        >
          <Tabs.Screen name="waiting" component={WaitingTab} />
          <Tabs.Screen name="done" component={DoneTab} />
        </Tabs.Navigator>
      </NavigationContainer>
      {/* Below the list rather than floating, where it would cover a row or the QR code. */}
      {!isShort && addButton}
      {isSelecting && <SelectionBar list={list} bulk={bulk} />}
      <SkippedSheet bulk={bulk} />
    </NavigationIndependentTree>
  );
}

function TabChips({
  state,
  navigation,
  action,
}: BottomTabBarProps & { action: ReactNode }): ReactElement {
  const { t } = useTranslation('waitlist', { keyPrefix: 'tabs' });
  const count = useLine().ranked.length;
  const list = state.index === 0 ? 'waiting' : 'done';
  return (
    <ToolRow list={list} action={action}>
      <ChipRow
        label={t('label')}
        options={[
          { value: 'waiting', label: count > 0 ? t('waitingCount', { count }) : t('waiting') },
          { value: 'done', label: t('done') },
        ]}
        value={list}
        onChange={(name) => navigation.navigate(name)}
      />
    </ToolRow>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  addBeside: { minHeight: size.target, marginHorizontal: space.sm, borderRadius: radius.pill },
  add: { marginHorizontal: space.lg, marginVertical: space.sm, borderRadius: radius.pill },
}));
