import { textsGuest } from '@turnlark/rules/line/moves';
import type { Entry } from '@turnlark/rules/types/entry';
import { impactAsync } from 'expo-haptics';
import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { nextAction, type HostAction } from '@/features/guest/hostActions';
import type { TakeAction } from '@/features/guest/useTakeAction';
import { useEngine } from '@/features/sync/EngineContext';
import { useIsOnline } from '@/features/sync/useIsOnline';
import { findGuest, guestAt } from './guestItems';
import { ignoreClick } from './ignoreClick';
import type { ListItem } from './listItems';
import { quickActions } from './quickActions';
import type { Viewport } from './viewport';

export const ACTION_WIDTH = 72;
export const STEP_DISTANCE = 96;
const START_DISTANCE = 12;
/** A flick counts as far as it would carry the row in this time. */
const FLICK_SECONDS = 0.1;
const SLIDE = { duration: 160 };

/** What a swiped row offers. It is fixed as the swipe begins, so nothing changes under a finger. */
export interface Swiped {
  entry: Entry;
  /** Uncovered by a swipe to the left. */
  actions: HostAction[];
  /** Taken by a swipe to the right. */
  step: HostAction | undefined;
}

export interface Swipe {
  gesture: PanGesture;
  offset: SharedValue<number>;
  swiped: Swiped | undefined;
  open(entry: Entry): void;
  close(): void;
}

interface Grip extends Pick<Entry, 'id' | 'status'>, Pick<Swiped, 'step'> {
  from: number;
  min: number;
  max: number;
}

interface Options {
  items: readonly ListItem[];
  viewport: Viewport;
  isEnabled: boolean;
  onAction: TakeAction;
}

/** One swipe for the whole list. It belongs to a guest, so a recycled row cannot inherit it. */
export function useSwipe({ items, viewport, isEnabled, onAction }: Options): Swipe {
  const { clock } = useEngine();
  const isOnline = useIsOnline();
  const offset = useSharedValue(0);
  const downY = useSharedValue(0);
  const grip = useSharedValue<Grip | null>(null);
  const [swiped, setSwiped] = useState<Swiped>();

  function unchanged({ id, status }: Pick<Entry, 'id' | 'status'>): Entry | undefined {
    const entry = findGuest(items, id)?.entry;
    return entry?.status === status ? entry : undefined;
  }

  if (swiped && !(isEnabled && unchanged(swiped.entry))) setSwiped(undefined);

  function uncover(entry: Entry): Grip {
    const { id, status } = entry;
    const actions = quickActions(entry, clock.now());
    const step = nextAction(entry, clock.now());
    const from = swiped?.entry.id === id ? offset.get() : 0;
    offset.set(from);
    setSwiped({ entry, actions, step });
    // Shutting an open row never runs on into its next step.
    const max = step && from >= 0 ? STEP_DISTANCE * 1.25 : 0;
    return { id, status, step, from, min: -actions.length * ACTION_WIDTH, max };
  }

  function forget(): void {
    setSwiped(undefined);
  }

  function slideShut(): void {
    offset.set(
      withTiming(0, SLIDE, (isFinished) => {
        'worklet';
        if (isFinished) scheduleOnRN(forget);
      }),
    );
  }

  function begin(y: number): void {
    const guest = guestAt(items, viewport.indexAt(y));
    grip.set(guest ? uncover(guest.entry) : null);
  }

  function release(travel: number, velocity: number, isLetGo: boolean): void {
    ignoreClick();
    const held = grip.get();
    if (!held) return;
    const reached = clamp(held.from + travel, held.min, held.max);
    const opensAt = held.from < 0 ? held.min + ACTION_WIDTH / 2 : -ACTION_WIDTH / 2;
    if (reached < 0 && reached + velocity * FLICK_SECONDS < opensAt) {
      offset.set(withTiming(held.min, SLIDE));
      return;
    }
    slideShut();
    const entry = unchanged(held);
    if (!isLetGo || reached < STEP_DISTANCE || !entry || !held.step) return;
    if (textsGuest(held.step) && !isOnline) return;
    void impactAsync();
    onAction(entry, held.step);
  }

  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-START_DISTANCE, START_DISTANCE])
    .failOffsetY([-START_DISTANCE, START_DISTANCE])
    .onBegin(({ y }) => {
      'worklet';
      downY.set(y);
      grip.set(null);
    })
    .onStart(() => {
      'worklet';
      scheduleOnRN(begin, downY.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      const held = grip.get();
      if (held) offset.set(clamp(held.from + translationX, held.min, held.max));
    })
    .onEnd(({ translationX, velocityX }, isLetGo) => {
      'worklet';
      scheduleOnRN(release, translationX, velocityX, isLetGo);
    });

  return {
    gesture,
    offset,
    swiped,
    open: (entry) => offset.set(withTiming(uncover(entry).min, SLIDE)),
    close: () => {
      if (swiped) slideShut();
    },
  };
}
