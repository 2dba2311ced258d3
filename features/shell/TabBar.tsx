import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/theme/themedStyles';
import { useIsShort } from '@/theme/useIsShort';
import { useIsWide } from '@/theme/useIsWide';
import { useTheme } from '@/theme/useTheme';

/** A bottom bar on phones, a side rail on wide screens. */
export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation('shell');
  const isWide = useIsWide();
  const isShort = useIsShort();
  return (
    <SafeAreaView
      role="navigation"
      edges={['bottom', 'left', isWide ? 'top' : 'right']}
      style={isWide ? styles.rail : styles.bar}
    >
      {isWide && !isShort && (
        <View style={styles.logo}>
          <Logo size={48} />
        </View>
      )}
      <View
        role="tablist"
        aria-label={t('tabs.label')}
        style={isWide ? styles.railTabs : styles.barTabs}
      >
        {state.routes.map((route, index) => {
          const options = descriptors[route.key]?.options;
          const focused = index === state.index;
          const color = focused ? 'brand' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={focused}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={[
                styles.tab,
                isWide ? styles.railTab : styles.barTab,
                isWide && focused && styles.active,
                options?.tabBarItemStyle,
              ]}
            >
              <View aria-hidden>
                {options?.tabBarIcon?.({ focused, color: colors[color], size: 28 })}
              </View>
              <AppText
                variant={focused ? 'badge' : 'meta'}
                color={color}
                centered
                maxFontSizeMultiplier={1.4}
              >
                {options?.title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(({ colors, radius, size, space, tones }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { borderRightWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  railTabs: { width: size.rail, gap: space.sm, padding: space.sm },
  railTab: { paddingVertical: space.md, borderRadius: radius.row },
  logo: { alignItems: 'center', paddingVertical: space.lg },
  tab: { minHeight: size.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  active: { backgroundColor: tones.brand.tint },
}));
