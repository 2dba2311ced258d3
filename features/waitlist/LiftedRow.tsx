import type { ReactElement } from 'react';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { themedStyles } from '@/theme/themedStyles';
import { RowDetails } from './RowDetails';
import { RowRank } from './RowRank';
import type { Lifted } from './useDrag';
import { useRowMetrics } from './useRowMetrics';

interface Props {
  lifted: Lifted;
  fingerY: SharedValue<number>;
}

/** The copy of a row that follows a drag, numbered with the position it would take. */
export function LiftedRow({ lifted, fingerY }: Props): ReactElement {
  const styles = useStyles();
  const { height } = useRowMetrics();
  const { entry, to, heldAt, lowestTop } = lifted;
  const follow = useAnimatedStyle(() => ({
    transform: [{ translateY: clamp(fingerY.get() - heldAt, 0, lowestTop) }, { scale: 1.02 }],
  }));
  return (
    <Animated.View aria-hidden style={[styles.row, { height }, follow]}>
      <RowRank entry={entry} position={to} hasGrip />
      <RowDetails entry={entry} isPending={false} tabIndex={-1} />
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, radius, shadow, space }) => ({
  row: {
    position: 'absolute',
    top: 0,
    left: space.lg,
    right: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.brand,
    borderRadius: radius.row,
    backgroundColor: colors.surface,
    boxShadow: shadow.floating,
    pointerEvents: 'none',
  },
}));
