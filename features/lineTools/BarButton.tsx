import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';

interface Props {
  icon: Glyph;
  label: string;
  /** With a tone it is a tile. Without, it is a quiet button for the row below the tiles. */
  tone?: Tone;
  disabled: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function BarButton({ icon, label, tone, disabled, busy, onPress }: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const ink = tone ?? 'neutral';
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        tone ? [styles.tile, { backgroundColor: tones[tone].tint }] : styles.quiet,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[ink].ink} />
      ) : (
        <Icon icon={icon} size={tone ? 20 : 16} tone={ink} />
      )}
      <AppText variant="badge" tone={ink} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ radius, size, space }) => ({
  button: {
    flexGrow: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.row,
  },
  tile: { minWidth: '22%', gap: 2, paddingVertical: space.sm },
  quiet: { flexDirection: 'row', gap: space.xs },
}));
