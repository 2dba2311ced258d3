import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { Rect } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';
import { highest, type Plot } from './points';
import { wordNumber } from './wordFigures';

/** An axis that reaches at least this far has no fractions of a guest on it. */
const LEAST_TOP = 4;

export interface BarsProps extends Plot {
  width: number;
  height: number;
}

/** Import this only through `LazyBars`. */
export function Bars({ points, chosen, onChoose, width, height }: BarsProps): ReactElement {
  const { colors, typography } = useTheme();
  const centres = useRef<number[]>([]);

  function renderBar({ bar, radius }: BarChartRenderBarProps): ReactElement {
    centres.current[bar.dataIndex] = bar.x + bar.width / 2;
    const isChosen = bar.dataIndex === chosen;
    const column = { x: bar.x, width: bar.width, fill: isChosen ? colors.brand : colors.chartBar };
    return (
      <>
        <Rect {...column} y={bar.y} height={bar.height} rx={radius} />
        {isChosen && <Rect {...column} y={bar.baselineY + 3} height={3} rx={1.5} />}
      </>
    );
  }

  /** The library's own taps must land on a bar, and a short or thin one is too small to hit. */
  function chooseNearest({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const distances = centres.current.slice(0, points.length).map((x) => Math.abs(x - locationX));
    onChoose(distances.indexOf(Math.min(...distances)));
  }

  return (
    <View>
      <BarChart
        // A null would get no bar, and so no centre to tap.
        data={points.map(({ name, value }) => ({ name, value: value ?? 0 }))}
        xKey="name"
        yKey="value"
        width={width}
        height={height}
        yDomain={{ min: 0, max: Math.max(LEAST_TOP, highest(points)), nice: true }}
        barRadius={4}
        barWidthRatio={Math.min(0.85, points.length / 7)}
        tooltip={false}
        formatXLabel={(_name, index) => points[index]?.tick ?? ''}
        formatYLabel={wordNumber}
        renderBar={renderBar}
        theme={{
          background: 'transparent',
          plotBackground: 'transparent',
          grid: colors.divider,
          mutedText: colors.textMuted,
          typography: {
            fontFamily: typography.meta.fontFamily,
            axisLabelSize: typography.meta.fontSize,
          },
        }}
      />
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={chooseNearest}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
