import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { AppText } from './AppText';
import type { Glyph } from './Icon';
import { IconTile } from './IconTile';

interface Props {
  icon: Glyph;
  message: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, tone, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={88} />
      <AppText centered color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  message: { maxWidth: 340 },
}));
