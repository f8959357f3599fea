import { startTransition, useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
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

/** Moves a slider's thumb on the UI thread, and calls `onChange` only when the step changes. */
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

  const reportValue = useCallback(
    (nextValue: number) => {
      playHapticTick();
      onChange(nextValue);
    },
    [onChange],
  );

  const gesture = useMemo(() => {
    // A transition yields to input, and skips the steps that it has no time to render.
    const reportDraggedValue = (nextValue: number): void =>
      startTransition(() => {
        setIsValueFromDrag(true);
        reportValue(nextValue);
      });
    const reportDragEnd = (): void => startTransition(() => setIsValueFromDrag(false));
    const moveToTouch = ({ x }: { x: number }): void => {
      'worklet';
      const touchValue = range.min + (x - THUMB_SIZE / 2) / pointsPerUnit;
      const previousStep = snapToStep(thumbValue.get(), range);
      const nextStep = snapToStep(touchValue, range);
      thumbValue.set(isDragging.get() ? clamp(touchValue, range.min, range.max) : nextStep);
      if (nextStep === previousStep) return;
      scheduleOnRN(isDragging.get() ? reportDraggedValue : reportValue, nextStep);
    };
    const pan = Gesture.Pan()
      .activeOffsetX([-ACTIVATION_OFFSET_X, ACTIVATION_OFFSET_X])
      .failOffsetY([-FAILURE_OFFSET_Y, FAILURE_OFFSET_Y])
      .onStart(() => isDragging.set(true))
      .onUpdate(moveToTouch)
      .onEnd(() => {
        isDragging.set(false);
        thumbValue.set(snapToStep(thumbValue.get(), range));
        scheduleOnRN(reportDragEnd);
      });
    const tap = Gesture.Tap()
      .maxDistance(FAILURE_OFFSET_Y)
      .onEnd((event, isSuccess) => {
        if (isSuccess) moveToTouch(event);
      });
    return Gesture.Race(pan, tap);
  }, [isDragging, pointsPerUnit, range, reportValue, thumbValue]);

  const moveBySteps = useCallback(
    (stepCount: number) => {
      const nextValue = snapToStep(valueRef.current + stepCount * range.step, range);
      if (nextValue !== valueRef.current) reportValue(nextValue);
    },
    [range, reportValue],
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
