import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { themedStyles } from '@/theme/themedStyles';

/** Always whole: nobody should sign beneath words that were hidden. */
export function WaiverText({ text }: { text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <AppText variant="small" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space }) => ({
  paper: { padding: space.md, borderRadius: radius.control, backgroundColor: colors.subtle },
}));
