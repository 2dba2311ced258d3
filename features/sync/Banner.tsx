import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type Glyph } from '@/components/ui/Icon';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';

interface Props {
  tone: Tone;
  icon: Glyph;
  title: string;
  caption: string;
  action?: ReactNode;
}

export function Banner({ tone, icon, title, caption, action }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Icon icon={icon} tone={tone} />
      <View style={styles.words}>
        <AppText variant="label" tone={tone}>
          {title}
        </AppText>
        <AppText variant="caption" tone={tone} numberOfLines={2}>
          {caption}
        </AppText>
      </View>
      {action}
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: space.lg,
    marginTop: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: space.sm },
}));
