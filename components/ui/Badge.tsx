import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon icon={icon} size={13} tone={tone} />}
      <AppText variant="badge" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
}));
