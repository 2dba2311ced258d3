import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';
import { space } from '@/theme/tokens';

/** Scrolling content, centred at a readable width. Its end scrolls clear of the home bar. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(space.lg, useSafeAreaInsets().bottom + space.sm);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.column, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ size }) => ({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
  },
}));
