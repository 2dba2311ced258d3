import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

const BODY =
  'M11 33 40 40C45 41 48 38 49 33 49.6 30 50.5 28 52 26L43 16C51 15 58 16.3 64 18.6 70 21 74 24 76 29L86 33 76.5 37C78 54 67 67 51 67 36 67 26 56 11 33Z';
const WING =
  'M29 44C38 47 46 46 53 44 58 42.6 62 45 62 49.5 62 55 57 58.5 51 58.5 42 58.5 35 52 29 44Z';
const EYE = 'M64.5 30a2.6 2.6 0 1 0 5.2 0 2.6 2.6 0 1 0-5.2 0Z';
const LINE =
  'M32 77a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0ZM43 77a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0ZM56 77a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0Z';

/** Turnlark's mark: a crested lark over a line of three, the nearest the largest. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.brand} />
        <Path
          d={BODY + WING + EYE + LINE}
          fill={colors.onBrand}
          fillRule="evenodd"
          transform="translate(7.2 7.2) scale(0.85)"
        />
      </Svg>
    </View>
  );
}
