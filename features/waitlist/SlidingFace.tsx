import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { HostAction } from '@/features/guest/hostActions';
import { SwipeActions } from './SwipeActions';
import { SwipedName } from './SwipedName';
import type { Swiped } from './useSwipe';

const MAKE_ROOM = { transitionProperty: 'top', transitionDuration: '150ms' } as const;

export interface FaceProps {
  swiped: Swiped | undefined;
  offset: SharedValue<number>;
  /** How far it gives way to a drag. Undefined unless there is one. */
  top: number | undefined;
  onAction: (action: HostAction) => void;
  style: ViewStyle;
  children: ReactNode;
}

/** The part of a row that moves, and what it uncovers. */
export function SlidingFace({
  swiped,
  offset,
  top,
  onAction,
  style,
  children,
}: FaceProps): ReactElement {
  const isSwiped = swiped !== undefined;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: isSwiped ? offset.get() : 0 }],
  }));
  return (
    <>
      <Animated.View style={[style, { top: top ?? 0 }, top !== undefined && MAKE_ROOM, slide]}>
        {children}
        {swiped && <SwipedName swiped={swiped} offset={offset} />}
      </Animated.View>
      {swiped && <SwipeActions swiped={swiped} offset={offset} onAction={onAction} />}
    </>
  );
}
