import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { Band, type BandProps } from './Band';
import { BannerContext } from './BannerContext';

export interface PageProps extends BandProps {
  /** For a page with inputs: it ends where the keyboard begins. */
  avoidsKeyboard?: boolean;
  children: ReactNode;
}

/** The shell of every signed-in screen. Its content fills the rest and scrolls by itself. */
export function Page({ avoidsKeyboard = false, children, ...band }: PageProps): ReactElement {
  const styles = useStyles();
  const { dark } = useTheme();
  const banner = use(BannerContext);
  const isFocused = useIsFocused();
  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      enabled={avoidsKeyboard}
      style={styles.page}
    >
      {/* The band is dark in the light scheme and bright in the dark one. */}
      {isFocused && <StatusBar style={dark ? 'dark' : 'light'} />}
      <Band {...band} />
      <SafeAreaView edges={['left', 'right']} style={styles.content}>
        {isFocused && banner}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flex: 1 },
}));
