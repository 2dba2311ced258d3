import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '@/theme/themedStyles';
import { useIsShort } from '@/theme/useIsShort';
import { Page, type PageProps } from './Page';
import { ScrollColumn } from './ScrollColumn';

interface Props extends PageProps {
  /** Stays in view, above the keyboard, unless that would leave no room for the fields. */
  footer: ReactNode;
}

export function FormPage({ footer, children, ...page }: Props): ReactElement {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <Page avoidsKeyboard {...page}>
      <ScrollColumn>
        {children}
        {isShort && <View style={styles.inline}>{footer}</View>}
      </ScrollColumn>
      {!isShort && (
        <SafeAreaView edges={['bottom']} style={styles.bar}>
          <View style={styles.footer}>{footer}</View>
        </SafeAreaView>
      )}
    </Page>
  );
}

const useStyles = themedStyles(({ colors, size, space }) => ({
  inline: { gap: space.sm },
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
