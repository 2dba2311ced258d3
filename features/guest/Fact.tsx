import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { themedStyles } from '@/theme/themedStyles';

export function Fact({ icon, text }: { icon: Glyph; text: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fact}>
      <View style={styles.icon}>
        <Icon icon={icon} size={16} color="textMuted" />
      </View>
      <AppText selectable variant="small" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  fact: { maxWidth: '100%', flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  text: { flexShrink: 1, minWidth: 0 },
}));
