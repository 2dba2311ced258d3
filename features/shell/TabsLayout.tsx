import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BarChart2Line from 'react-native-remix-icon/src/icons/BarChart2Line';
import CalendarLine from 'react-native-remix-icon/src/icons/CalendarLine';
import ListOrdered from 'react-native-remix-icon/src/icons/ListOrdered';
import Settings3Line from 'react-native-remix-icon/src/icons/Settings3Line';
import { enableScreens } from 'react-native-screens';
import { useCan } from '@/features/auth/useCan';
import { rewordedLayout } from '@/features/language/rewordedLayout';
import { useIsWide } from '@/theme/useIsWide';
import { TabBar } from './TabBar';

// Off by default in browsers, where the keyboard would then wander into the hidden tabs.
enableScreens();

const TABS = [
  { name: 'index', title: 'tabs.waitlist', Glyph: ListOrdered },
  { name: 'appointments', title: 'tabs.appointments', Glyph: CalendarLine },
  { name: 'analytics', title: 'tabs.analytics', Glyph: BarChart2Line },
  { name: 'manage', title: 'tabs.manage', Glyph: Settings3Line },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation('shell');
  const isWide = useIsWide();
  const seesReports = useCan('useReports');
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={rewordedLayout}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name, title, Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: t(title),
            // The route stays, so that its address tells a host why it is closed.
            tabBarItemStyle: name === 'analytics' && !seesReports && { display: 'none' },
            tabBarIcon: ({ color, size }) => <Glyph width={size} height={size} fill={color} />,
          }}
        />
      ))}
    </Tabs>
  );
}
