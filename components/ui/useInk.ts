import type { Colors, Tone } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

export interface InkProps {
  color?: keyof Colors;
  /** Wins over `color`. */
  tone?: Tone;
}

export function useInk({ color = 'text', tone }: InkProps): string {
  const { colors, tones } = useTheme();
  return tone ? tones[tone].ink : colors[color];
}
