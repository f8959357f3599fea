import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { convertHsvToHex, type Hsv } from '@/domain/color/hsv';
import { createAdjustableProps } from '../adjustable-props';
import { SliderThumb } from '../slider-thumb';
import { useMeasuredSize } from '../use-measured-size';
import type { HsvSelection } from './use-hsv-selection';

const ACCESSIBILITY_STEP = 0.05;
const AXES = [
  { component: 'saturation', label: 'Saturation' },
  { component: 'value', label: 'Brightness' },
] as const;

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

interface SaturationValueAreaProps {
  selection: HsvSelection;
  position: Hsv;
}

export function SaturationValueArea({
  selection,
  position,
}: SaturationValueAreaProps): ReactElement {
  const { hsv, dragTo, endDrag, stepTo } = selection;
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
        {AXES.map(({ component, label }) => (
          <View
            key={component}
            className="grow"
            {...createAdjustableProps({
              label,
              min: 0,
              max: 100,
              value: position[component] * 100,
              valueText: `${Math.round(position[component] * 100)}%`,
              onStep: (direction) =>
                stepTo({
                  [component]: clamp(position[component] + direction * ACCESSIBILITY_STEP, 0, 1),
                }),
            })}
          />
        ))}
        <Animated.View style={[{ position: 'absolute', pointerEvents: 'none' }, thumbStyle]}>
          {size && <SliderThumb hex={convertHsvToHex(position)} size={26} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
