import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { Tone } from '@/theme/colors';
import { themedStyles } from '@/theme/themedStyles';
import { useTheme } from '@/theme/useTheme';

interface Props {
  label: string;
  figure: string;
  /** The count behind a percentage. */
  detail?: string;
  /** How much of the bar is filled, from 0 to 1. */
  share: number;
  tone?: Tone;
}

/** A horizontal bar whose value is written beside it. */
export function Meter({ label, figure, detail, share, tone = 'brand' }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].ink;
  return (
    <View accessible style={styles.meter}>
      <View style={styles.words}>
        <AppText variant="small" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="meta" color="textMuted">
          {detail}
        </AppText>
        <AppText variant="label" style={styles.figure}>
          {figure}
        </AppText>
      </View>
      <View style={styles.track}>
        {share > 0 && <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor }]} />}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ radius, space, tones }) => ({
  meter: { gap: space.xs },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
  figure: { minWidth: 38, textAlign: 'right' },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.tint,
  },
  fill: { flex: 1, minWidth: 4, borderRadius: radius.pill },
}));
