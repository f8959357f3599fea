import { LinearGradient } from 'expo-linear-gradient';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { describeColor } from '@/domain/color/describe-color';
import { convertHsvToHex } from '@/domain/color/hsv';
import { createAdjustableProps } from '../adjustable-props';
import { createThumbStyle } from '../create-thumb-style';
import { useMeasuredSize } from '../use-measured-size';
import type { HsvSelection } from './use-hsv-selection';

const THUMB_SIZE = 28;
const THUMB_STYLE = { ...createThumbStyle(THUMB_SIZE), top: '50%' } as const;
const ACCESSIBILITY_STEP_DEGREES = 10;

const TRACK = (
  <LinearGradient
    colors={['#FF0000', '#FFFF00', '#00FF00', '#00FFFF', '#0000FF', '#FF00FF', '#FF0000']}
    start={{ x: 0.05, y: 0 }}
    end={{ x: 0.95, y: 0 }}
    style={{ height: 24, borderRadius: 12 }}
  />
);

function convertHueToHex(hue: number): string {
  'worklet';
  return convertHsvToHex({ hue, saturation: 1, value: 1 });
}

/** Follows the finger on the UI thread, with no render. */
function HueTrack({ selection }: { selection: HsvSelection }): ReactElement {
  const { hsv, dragTo, endDrag } = selection;
  const [size, handleLayout] = useMeasuredSize();
  const travel = size ? size.width - THUMB_SIZE : 1;

  const gesture = useMemo(() => {
    const moveToTouch = ({ x }: { x: number }): void => {
      'worklet';
      dragTo({ hue: 360 * clamp((x - THUMB_SIZE / 2) / travel, 0, 1) });
    };
    return Gesture.Pan()
      .minDistance(0)
      .onBegin(moveToTouch)
      .onUpdate(moveToTouch)
      .onFinalize(endDrag);
  }, [dragTo, endDrag, travel]);

  const thumbStyle = useAnimatedStyle(() => ({
    backgroundColor: convertHueToHex(hsv.get().hue),
    transform: [{ translateX: THUMB_SIZE / 2 + (hsv.get().hue / 360) * travel }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="h-11 justify-center" onLayout={handleLayout}>
        {TRACK}
        <Animated.View style={[THUMB_STYLE, { opacity: size ? 1 : 0 }, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

interface HueSliderProps {
  selection: HsvSelection;
  hue: number;
}

export function HueSlider({ selection, hue }: HueSliderProps): ReactElement {
  return (
    <View
      {...createAdjustableProps({
        label: 'Hue',
        min: 0,
        max: 360,
        value: hue,
        valueText: `${Math.round(hue)} degrees, ${describeColor(convertHueToHex(hue))}`,
        onStep: (direction) =>
          selection.stepTo({ hue: (hue + direction * ACCESSIBILITY_STEP_DEGREES + 360) % 360 }),
      })}
    >
      <HueTrack selection={selection} />
    </View>
  );
}
