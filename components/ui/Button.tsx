import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useInk, type InkProps } from './useInk';

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'tinted' | 'outline' | 'plain';
  tone?: Tone;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'brand',
  icon,
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const ink: InkProps = variant === 'solid' ? { color: 'onButton' } : { tone };
  const spinnerColor = useInk(ink);
  const grounds = {
    solid: { backgroundColor: tone === 'brand' ? colors.button : tones[tone].ink },
    tinted: { backgroundColor: tones[tone].tint },
    outline: { borderWidth: 1, borderColor: tones[tone].ink },
    plain: null,
  };
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, grounds[variant], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={spinnerColor} />
      ) : (
        icon && <Icon icon={icon} {...ink} />
      )}
      <AppText variant="heading" centered style={styles.label} {...ink}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  button: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
}));
