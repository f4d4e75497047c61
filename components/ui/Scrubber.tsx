import type { ReactNode } from 'react';
import { View, type NativeSyntheticEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clamp } from '@/utils/numbers';

type Action = 'increment' | 'decrement' | 'activate';

const KEY_ACTIONS: Partial<Record<string, Action>> = {
  ArrowRight: 'increment',
  ArrowLeft: 'decrement',
  Enter: 'activate',
};

/** Fingers that spread or close by this factor make one step of a zoom. */
const PINCH_STEP = 1.4;
const pinchSteps = (scale: number) => Math.trunc(Math.log(scale) / Math.log(PINCH_STEP));

/** Positions run from 0 at the left to 1 at the right. */
interface ScrubberProps {
  width: number;
  label: string;
  position: number;
  /** What a screen reader says at this position. */
  spoken: string;
  onTap(position: number): void;
  /** A finger has come down, before it is known whether it will tap, drag or scroll. */
  onTouch?(position: number): void;
  onDrag(position: number): void;
  onDragEnd?(): void;
  /** A step of a pinch: 1 as the fingers spread. */
  onPinch?(direction: 1 | -1, position: number): void;
  /** A screen reader's swipe, or an arrow key. */
  onStep(direction: 1 | -1): void;
  onActivate?(): void;
  children: ReactNode;
}

/** Lets a chart be read by touch. It takes only sideways drags, so the page still scrolls. */
export function Scrubber({ width, label, position, spoken, children, ...on }: ScrubberProps) {
  const positionOf = ({ x }: { x: number }) => clamp(x / width, 0, 1);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-10, 10])
    .maxPointers(1)
    .onBegin((event) => on.onTouch?.(positionOf(event)))
    .onUpdate((event) => on.onDrag(positionOf(event)))
    .onEnd(() => on.onDragEnd?.());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onEnd((event, success) => success && on.onTap(positionOf(event)));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(Boolean(on.onPinch))
    .onChange(({ scale, scaleChange, focalX }) => {
      const steps = pinchSteps(scale) - pinchSteps(scale / scaleChange);
      if (steps) on.onPinch?.(steps > 0 ? 1 : -1, positionOf({ x: focalX }));
    });

  function act(action: string | undefined): void {
    if (action === 'increment') on.onStep(1);
    if (action === 'decrement') on.onStep(-1);
    if (action === 'activate') on.onActivate?.();
  }
  // React Native's types do not list this prop yet.
  const keyboard = {
    onKeyDown: (event: NativeSyntheticEvent<{ key: string }>) =>
      act(KEY_ACTIONS[event.nativeEvent.key]),
  };

  return (
    <GestureDetector gesture={Gesture.Race(pinch, drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        tabIndex={0}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(position * 100)}
        aria-valuetext={spoken}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }]}
        onAccessibilityAction={(event) => act(event.nativeEvent.actionName)}
        {...keyboard}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
