import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/themedStyles';

/** Text that is there to be copied. */
export function Snippet({ children }: { children: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText selectable variant="caption" color="textSecondary">
        {children}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  box: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.subtle },
}));
