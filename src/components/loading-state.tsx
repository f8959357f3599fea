import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from './text';
import { useThemeColors } from './theme/theme-provider';

export function LoadingState({ label }: { label: string }): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 p-10">
      <ActivityIndicator aria-label={label} color={useThemeColors().muted} />
      <Text aria-hidden variant="note" tone="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
