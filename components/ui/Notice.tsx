import type { ReactElement } from 'react';
import { View } from 'react-native';
import ErrorWarningLine from 'react-native-remix-icon/src/icons/ErrorWarningLine';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';

interface Props {
  message: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A tinted line that stays on the page, and is announced when it appears. */
export function Notice({ message, tone = 'danger', icon = ErrorWarningLine }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].tint }]}
    >
      <Icon icon={icon} tone={tone} />
      <AppText variant="small" tone={tone} style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space }) => ({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.control },
  message: { flex: 1 },
}));
