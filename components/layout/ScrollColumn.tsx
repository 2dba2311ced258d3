import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '@/theme/themedStyles';

/** Scrolling content, centred at a readable width. */
export function ScrollColumn({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.lg,
  },
}));
