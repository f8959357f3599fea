import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { convertHsvToHex } from '@/domain/color/hsv';
import { createAdjustableProps } from '../adjustable-props';
import { createThumbStyle } from '../create-thumb-style';
import { useMeasuredSize } from '../use-measured-size';
import type { HsvSelection } from './use-hsv-selection';

const ACCESSIBILITY_STEP = 0.05;
const THUMB_STYLE = createThumbStyle(26);

const SHADING = (
  <>
    <LinearGradient
      colors={['#FFFFFFFF', '#FFFFFF00']}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
    <LinearGradient colors={['#00000000', '#000000FF']} style={StyleSheet.absoluteFill} />
  </>
);

interface AxisProps {
  label: string;
  component: 'saturation' | 'value';
  /** From 0 to 1. */
  fraction: number;
  selection: HsvSelection;
}

/** Invisible: it presents one axis of the area to a screen reader as a slider. */
function Axis({ label, component, fraction, selection }: AxisProps): ReactElement {
  return (
    <View
      className="grow"
      {...createAdjustableProps({
        label,
        min: 0,
        max: 100,
        value: fraction * 100,
        valueText: `${Math.round(fraction * 100)}%`,
        onStep: (direction) =>
          selection.stepTo({ [component]: clamp(fraction + direction * ACCESSIBILITY_STEP, 0, 1) }),
      })}
    />
  );
}

interface SaturationValueAreaProps {
  selection: HsvSelection;
  saturation: number;
  value: number;
}

export function SaturationValueArea({
  selection,
  saturation,
  value,
}: SaturationValueAreaProps): ReactElement {
  const { hsv, dragTo, endDrag } = selection;
  const [size, handleLayout] = useMeasuredSize();
  const { width, height } = size ?? { width: 1, height: 1 };

  const gesture = useMemo(() => {
    const moveToTouch = ({ x, y }: { x: number; y: number }): void => {
      'worklet';
      dragTo({ saturation: clamp(x / width, 0, 1), value: 1 - clamp(y / height, 0, 1) });
    };
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(moveToTouch)
      .onUpdate(moveToTouch)
      .onFinalize(endDrag);
  }, [dragTo, endDrag, width, height]);

  const hueStyle = useAnimatedStyle(() => ({
    backgroundColor: `hsl(${Math.round(hsv.get().hue)}, 100%, 50%)`,
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: convertHsvToHex(hsv.get()),
    transform: [
      { translateX: hsv.get().saturation * width },
      { translateY: (1 - hsv.get().value) * height },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="min-h-[120px] grow" onLayout={handleLayout}>
        <View className="absolute inset-0 overflow-hidden rounded-swatch">
          <Animated.View style={[StyleSheet.absoluteFill, hueStyle]} />
          {SHADING}
        </View>
        <Axis
          label="Saturation"
          component="saturation"
          fraction={saturation}
          selection={selection}
        />
        <Axis label="Brightness" component="value" fraction={value} selection={selection} />
        <Animated.View style={[THUMB_STYLE, { opacity: size ? 1 : 0 }, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}
