import { useEffect, useSyncExternalStore } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { size, space } from '@/theme/tokens';

/** What a toast clears anyway: a screen's main button. */
const CLEARED = size.control + space.lg;

let lift = 0;
const listeners = new Set<() => void>();

function clear(height: number): void {
  lift = Math.max(0, height - CLEARED);
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** How far above its usual place a toast must lie. */
export function useToastLift(): number {
  return useSyncExternalStore(subscribe, () => lift);
}

/** The `onLayout` of a bar that takes the main button's place and is taller than it. */
export function useToastsAbove(): (event: LayoutChangeEvent) => void {
  useEffect(() => () => clear(0), []);
  return ({ nativeEvent }) => clear(nativeEvent.layout.height);
}
