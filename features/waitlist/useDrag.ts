import type { Entry } from '@turnlark/rules/types/entry';
import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { space } from '@/theme/tokens';
import { findGuest, guestAt } from './guestItems';
import { ignoreClick } from './ignoreClick';
import type { ListItem } from './listItems';
import { useEveryFrame } from './useEveryFrame';
import type { MoveTo } from './useMoveTo';
import { HANDLE_WIDTH, useRowMetrics } from './useRowMetrics';
import type { Viewport } from './viewport';

/** Less than it takes to start a scroll, so that the drag wins. */
const START_DISTANCE = 6;
/** The list scrolls while the finger is this near its edge, and faster the further it goes. */
const EDGE = 56;
const POINTS_PER_MS = 0.9;

export interface Lifted {
  entry: Entry;
  /** Where the row would land. */
  to: number;
  /** How far below the row's top the finger holds it. */
  heldAt: number;
  lowestTop: number;
}

export interface Drag {
  gesture: PanGesture;
  fingerY: SharedValue<number>;
  lifted: Lifted | undefined;
  /** How many places the row at this position gives way by: -1, 0 or 1. */
  shiftAt(position: number | null): number;
  /** To be called whenever rows have moved on the screen. */
  measure(): void;
}

interface Options {
  items: readonly ListItem[];
  lineLength: number;
  viewport: Viewport;
  isEnabled: boolean;
  onDrop: MoveTo;
}

/** The gesture is the list's, since the row it began on is recycled once that scrolls away. */
export function useDrag({ items, lineLength, viewport, isEnabled, onDrop }: Options): Drag {
  const { height } = useRowMetrics();
  const fingerY = useSharedValue(0);
  const lineBottom = useSharedValue(0);
  const [held, setHeld] = useState<Lifted>();
  const downY = useSharedValue(0);
  const isHolding = held !== undefined;
  // Read afresh, as other devices change the line during a drag.
  const from = findGuest(items, held?.entry.id)?.position;
  const lifted = from ? held : undefined;

  function rowAt(y: number): Lifted | undefined {
    const index = viewport.indexAt(y);
    const guest = guestAt(items, index);
    if (index === undefined || !guest?.position) return undefined;
    const heldAt = y - viewport.spanOf(index).top;
    const lowestTop = viewport.height() - height;
    return { entry: guest.entry, to: guest.position, heldAt, lowestTop };
  }

  function landing({ heldAt, lowestTop, to }: Lifted, y: number): number {
    const middle = clamp(y - heldAt, 0, lowestTop) + height / 2;
    if (middle >= lineBottom.get()) return lineLength;
    return guestAt(items, viewport.indexAt(middle))?.position ?? to;
  }

  function lift(y: number): void {
    setHeld(rowAt(y));
    void impactAsync();
  }

  function drop(startY: number, y: number, isLetGo: boolean): void {
    ignoreClick();
    setHeld(undefined);
    // A flick can end before its lift has been drawn.
    const row = held ?? rowAt(startY);
    if (row && isLetGo) onDrop(row.entry, landing(row, y));
  }

  function followFinger(elapsedMs: number): void {
    if (!lifted) return;
    const y = fingerY.get();
    const to = landing(lifted, y);
    if (to !== lifted.to) setHeld((current) => current && { ...current, to });
    const hasMoreBelow = lineBottom.get() > viewport.height();
    const depth = y - clamp(y, EDGE, hasMoreBelow ? viewport.height() - EDGE : Infinity);
    if (depth !== 0) viewport.scrollBy(clamp(depth / EDGE, -2, 2) * POINTS_PER_MS * elapsedMs);
  }

  useEveryFrame(isHolding, followFinger);

  const gesture = Gesture.Pan()
    .enabled(isEnabled || isHolding)
    .maxPointers(1)
    .hitSlop({ left: -space.lg, width: HANDLE_WIDTH })
    .activeOffsetY([-START_DISTANCE, START_DISTANCE])
    .onTouchesDown(({ allTouches }, state) => {
      'worklet';
      // Rows below the line have no handle, and scroll as usual.
      if (allTouches.some(({ y }) => y >= lineBottom.get())) state.fail();
    })
    .onBegin(({ y }) => {
      'worklet';
      downY.set(y);
    })
    .onStart(({ y }) => {
      'worklet';
      fingerY.set(y);
      scheduleOnRN(lift, downY.get());
    })
    .onUpdate(({ y }) => {
      'worklet';
      fingerY.set(y);
    })
    .onEnd((_, isLetGo) => {
      'worklet';
      scheduleOnRN(drop, downY.get(), fingerY.get(), isLetGo);
    });

  return {
    gesture,
    fingerY,
    lifted,
    shiftAt: (position) => {
      if (!lifted || !from || position === null) return 0;
      if (position > from && position <= lifted.to) return -1;
      return position < from && position >= lifted.to ? 1 : 0;
    },
    measure: () => {
      const last = viewport.visibleIndices().findLast((index) => guestAt(items, index)?.position);
      if (last === undefined) lineBottom.set(0);
      else if (guestAt(items, last)?.position !== lineLength) lineBottom.set(Infinity);
      else lineBottom.set(viewport.spanOf(last).bottom);
    },
  };
}
