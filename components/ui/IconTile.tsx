import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import { Icon, type Glyph } from './Icon';

interface Props {
  icon: Glyph;
  tone?: Tone;
  size?: number;
}

/** An outline icon in a tinted square. */
export function IconTile({ icon, tone = 'brand', size = 40 }: Props): ReactElement {
  const { tones } = useTheme();
  const square = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View style={[styles.tile, square, { backgroundColor: tones[tone].tint }]}>
      <Icon icon={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
