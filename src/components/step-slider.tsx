import { LinearGradient } from 'expo-linear-gradient';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { StepRange } from '@/domain/mixing/mix-settings';
import { createAdjustableProps } from './adjustable-props';
import { createThumbStyle } from './create-thumb-style';
import { IconButton } from './icon-button';
import { Text } from './text';
import { useMeasuredSize } from './use-measured-size';
import { THUMB_SIZE, useStepGesture } from './use-step-gesture';

const TRACK_START = { x: 0.06, y: 0 };
const TRACK_END = { x: 0.94, y: 0 };
const TRACK_STYLE = { height: 32, borderRadius: 16 };
const THUMB_STYLE = { ...createThumbStyle(THUMB_SIZE), top: '50%' } as const;

function EndCaptions(props: { min: string; max: string }): ReactElement {
  return (
    <View aria-hidden className="flex-row justify-between gap-4">
      <Text variant="caption" tone="muted" className="shrink">
        {props.min}
      </Text>
      <Text variant="caption" tone="muted" className="shrink text-right">
        {props.max}
      </Text>
    </View>
  );
}

interface StepSliderProps {
  label: string;
  range: StepRange;
  value: number;
  /** Shown beside the label. */
  valueText: string;
  /** The value as a screen reader speaks it. Defaults to `valueText`. */
  spokenValueText?: string;
  /** The color that each step leads to, lowest first. At least two. */
  trackHexes: readonly string[];
  thumbHex: string;
  /** Name the two ends of the track, and the step buttons. */
  decrementLabel: string;
  incrementLabel: string;
  onChange: (value: number) => void;
}

export function StepSlider({
  label,
  range,
  value,
  valueText,
  spokenValueText = valueText,
  trackHexes: [firstHex, secondHex, ...otherHexes],
  thumbHex,
  decrementLabel,
  incrementLabel,
  onChange,
}: StepSliderProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const { gesture, thumbStyle, decrement, increment } = useStepGesture({
    range,
    value,
    trackWidth: size?.width ?? 0,
    onChange,
  });

  return (
    <View>
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="labelStrong">{label}</Text>
        <Text variant="note" tabular className="shrink text-right">
          {valueText}
        </Text>
      </View>
      <View className="-mx-3 flex-row items-center">
        <IconButton
          icon={Minus}
          label={decrementLabel}
          disabled={value <= range.min}
          onPress={decrement}
        />
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            className="h-11 flex-1 justify-center"
            onLayout={handleLayout}
            {...createAdjustableProps({
              label,
              min: range.min,
              max: range.max,
              value,
              valueText: spokenValueText,
              onStep: (direction) => (direction === 1 ? increment() : decrement()),
            })}
          >
            <LinearGradient
              colors={[firstHex, secondHex, ...otherHexes]}
              start={TRACK_START}
              end={TRACK_END}
              style={TRACK_STYLE}
            />
            <Animated.View
              style={[
                THUMB_STYLE,
                { backgroundColor: thumbHex, opacity: size ? 1 : 0 },
                thumbStyle,
              ]}
            />
          </View>
        </GestureDetector>
        <IconButton
          icon={Plus}
          label={incrementLabel}
          disabled={value >= range.max}
          onPress={increment}
        />
      </View>
      <EndCaptions min={decrementLabel} max={incrementLabel} />
    </View>
  );
}
