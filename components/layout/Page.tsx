import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { Band, type BandProps } from './Band';
import { BannerContext } from './BannerContext';

export interface PageProps extends BandProps {
  children: ReactNode;
}

/** The shell of every signed-in screen. Its content fills the rest and scrolls by itself. */
export function Page({ children, ...band }: PageProps): ReactElement {
  const styles = useStyles();
  const { dark } = useTheme();
  const banner = use(BannerContext);
  const isFocused = useIsFocused();
  return (
    <View role="main" style={styles.page}>
      {/* The band is dark in the light scheme and bright in the dark one. */}
      {isFocused && <StatusBar style={dark ? 'dark' : 'light'} />}
      <Band {...band} />
      <SafeAreaView edges={['left', 'right']} style={styles.content}>
        {isFocused && banner}
        {children}
      </SafeAreaView>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));
