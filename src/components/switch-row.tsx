import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Text } from './text';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, description, value, onChange }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      label={title}
      role="switch"
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-4"
    >
      <View className="flex-1">
        <Text variant="labelStrong">{title}</Text>
        {description !== undefined && (
          <Text variant="caption" tone="muted">
            {description}
          </Text>
        )}
      </View>
      <View
        className={`w-[50px] flex-row rounded-full border p-[3px] ${value ? 'border-ink bg-ink' : 'border-muted bg-sunken'}`}
      >
        <Animated.View style={thumbStyle}>
          <View className={`h-[22px] w-[22px] rounded-full ${value ? 'bg-card' : 'bg-muted'}`} />
        </Animated.View>
      </View>
    </Touchable>
  );
}
