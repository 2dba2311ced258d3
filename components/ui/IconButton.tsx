import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  icon: Glyph;
  /** Spoken in place of the icon. */
  label: string;
  onPress: () => void;
  /** `surface` is the one for the brand band. */
  variant?: 'surface' | 'tinted' | 'plain';
  tone?: Tone;
  busy?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone = 'brand',
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const grounds = { surface: colors.surface, tinted: tones[tone].tint, plain: undefined };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, { backgroundColor: grounds[variant] }, style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[tone].ink} />
      ) : (
        <Icon icon={icon} size={22} tone={tone} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ radius, size }) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
