import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import {
  NavigationContainer,
  NavigationIndependentTree,
  useNavigationContainerRef,
  useTheme as useNavigationTheme,
} from '@react-navigation/native';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import UserAddLine from 'react-native-remix-icon/src/icons/UserAddLine';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { useLine } from '@/features/sync/useLine';
import { themedStyles } from '@/theme/themedStyles';
import { DoneTab } from './DoneTab';
import { WaitingTab } from './WaitingTab';

type TabParams = Record<'waiting' | 'done', undefined>;

const Tabs = createBottomTabNavigator<TabParams>();

/** The two lists. They are views of one page, so they stay out of the router and its history. */
export function LineTabs(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('waitlist');
  const theme = useNavigationTheme();
  const tabs = useNavigationContainerRef<TabParams>();

  function addGuest(): void {
    // Saving comes back to the list that the new guest is in.
    tabs.navigate('waiting');
    router.navigate('/guests/new');
  }

  return (
    <NavigationIndependentTree>
      <NavigationContainer ref={tabs} theme={theme} documentTitle={{ enabled: false }}>
        <Tabs.Navigator
          backBehavior="none"
          tabBar={(props) => <TabChips {...props} />}
          screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        >
          <Tabs.Screen name="waiting" component={WaitingTab} />
          <Tabs.Screen name="done" component={DoneTab} />
        </Tabs.Navigator>
      </NavigationContainer>
      {/* Below the list rather than floating, where it would cover a row or the QR code. */}
      <Button label={t('add')} icon={UserAddLine} onPress={addGuest} style={styles.add} />
    </NavigationIndependentTree>
  );
}

function TabChips({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('waitlist', { keyPrefix: 'tabs' });
  const count = useLine().ranked.length;
  return (
    <View style={styles.chips}>
      <ChipRow
        label={t('label')}
        options={[
          { value: 'waiting', label: count > 0 ? t('waitingCount', { count }) : t('waiting') },
          { value: 'done', label: t('done') },
        ]}
        value={state.index === 0 ? 'waiting' : 'done'}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  add: { marginHorizontal: space.lg, marginVertical: space.sm, borderRadius: radius.pill },
  chips: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
}));
