import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';
import { Page, type PageProps } from './Page';
import { ScrollColumn } from './ScrollColumn';

interface Props extends PageProps {
  /** Stays in view, above the keyboard. */
  footer: ReactNode;
}

export function FormPage({ footer, children, ...page }: Props): ReactElement {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <Page {...page}>
        <ScrollColumn>{children}</ScrollColumn>
        <SafeAreaView edges={['bottom']} style={styles.bar}>
          <View style={styles.footer}>{footer}</View>
        </SafeAreaView>
      </Page>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  fill: { flex: 1 },
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footer: {
    width: '100%',
    maxWidth: size.readable,
    alignSelf: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
