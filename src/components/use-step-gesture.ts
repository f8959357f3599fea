import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { StepRange } from '@/domain/mixing/mix-settings';
import { playHapticTick } from './haptics';
import { useCoalescedTransition } from './use-coalesced-transition';

export const THUMB_SIZE = 34;
/** A drag must start sideways, so that scrolling past a slider leaves its value alone. */
const ACTIVATION_OFFSET_X = 4;
const FAILURE_OFFSET_Y = 12;

interface StepGestureOptions {
  range: StepRange;
  value: number;
  trackWidth: number;
  onChange: (value: number) => void;
}

interface StepGesture {
  gesture: ComposedGesture;
  thumbStyle: AnimatedStyle<ViewStyle>;
  decrement: () => void;
  increment: () => void;
}

function snapToStep(value: number, { min, max, step }: StepRange): number {
  'worklet';
  return clamp(min + Math.round((value - min) / step) * step, min, max);
}

/** Moves a slider's thumb on the UI thread, and reports steps to `onChange` as they render. */
export function useStepGesture({
  range,
  value,
  trackWidth,
  onChange,
}: StepGestureOptions): StepGesture {
  /** Follows the finger between steps during a drag. */
  const thumbValue = useSharedValue(value);
  const isDragging = useSharedValue(false);
  /** Unlike `isDragging`, it stays true until the drag's last value has rendered. */
  const [isValueFromDrag, setIsValueFromDrag] = useState(false);
  const valueRef = useRef(value);
  const pointsPerUnit = Math.max(1, trackWidth - THUMB_SIZE) / (range.max - range.min);

  useLayoutEffect(() => {
    valueRef.current = value;
    if (!isValueFromDrag && !isDragging.get()) thumbValue.set(value);
  }, [isDragging, isValueFromDrag, thumbValue, value]);

  const reportDrag = useCoalescedTransition((drag: { value: number; isActive: boolean }) => {
    setIsValueFromDrag(drag.isActive);
    onChange(drag.value);
  });

  const gesture = useMemo(() => {
    const moveToTouch = ({ x }: { x: number }): void => {
      'worklet';
      const touchValue = range.min + (x - THUMB_SIZE / 2) / pointsPerUnit;
      const previousStep = snapToStep(thumbValue.get(), range);
      const nextStep = snapToStep(touchValue, range);
      thumbValue.set(isDragging.get() ? clamp(touchValue, range.min, range.max) : nextStep);
      if (nextStep === previousStep) return;
      scheduleOnRN(playHapticTick);
      scheduleOnRN(reportDrag, { value: nextStep, isActive: isDragging.get() });
    };
    const pan = Gesture.Pan()
      .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
      .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
      .onStart(() => isDragging.set(true))
      .onUpdate(moveToTouch)
      .onEnd(() => {
        isDragging.set(false);
        thumbValue.set(snapToStep(thumbValue.get(), range));
        scheduleOnRN(reportDrag, { value: thumbValue.get(), isActive: false });
      });
    const tap = Gesture.Tap()
      .maxDistance(FAILURE_OFFSET_Y)
      .onEnd((event, isSuccess) => {
        if (isSuccess) moveToTouch(event);
      });
    return Gesture.Race(pan, tap);
  }, [isDragging, pointsPerUnit, range, reportDrag, thumbValue]);

  const moveBySteps = useCallback(
    (stepCount: number) => {
      const nextValue = snapToStep(valueRef.current + stepCount * range.step, range);
      if (nextValue === valueRef.current) return;
      playHapticTick();
      onChange(nextValue);
    },
    [onChange, range],
  );

  return {
    gesture,
    thumbStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: THUMB_SIZE / 2 + (thumbValue.get() - range.min) * pointsPerUnit }],
    })),
    decrement: useCallback(() => moveBySteps(-1), [moveBySteps]),
    increment: useCallback(() => moveBySteps(1), [moveBySteps]),
  };
}
