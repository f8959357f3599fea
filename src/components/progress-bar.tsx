import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="gap-2"
    >
      <Text variant="note" tone="muted">
        {label}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-sunken">
        <View className="h-full rounded-full bg-ink" style={{ width: `${percentage}%` }} />
      </View>
    </View>
  );
}
