import { SIGNATURE_BOX, strokePath, type Stroke } from '@turnlark/rules/signatureShape';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

interface Props {
  strokes: Stroke[];
  /** `meet` shows the whole box; `slice` fills the parent with its middle. */
  fit: 'meet' | 'slice';
}

export function Ink({ strokes, fit }: Props): ReactElement {
  const { colors } = useTheme();
  const { width, height } = SIGNATURE_BOX;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio={`xMidYMid ${fit}`}
    >
      <Path
        d={strokePath(strokes)}
        fill="none"
        stroke={colors.text}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
