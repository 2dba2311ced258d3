import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until measured, and the `onLayout` that measures it. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A browser measures a hidden tab as 0.
    if (layout.width > 0) setWidth(layout.width);
  }
  return [width, measure];
}
