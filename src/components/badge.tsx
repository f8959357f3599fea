import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface BadgeProps {
  text: string;
  tone?: 'ink' | 'danger';
}

export function Badge({ text, tone = 'ink' }: BadgeProps): ReactElement {
  return (
    <View className="min-w-5 shrink items-center rounded-[10px] bg-sunken px-1.5 py-[3px]">
      <Text variant="micro" tone={tone}>
        {text}
      </Text>
    </View>
  );
}
