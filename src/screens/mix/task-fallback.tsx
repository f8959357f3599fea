import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '@/components/progress-bar';
import type { TaskStatus } from '@/hooks/use-background-task';
import { RetryNotice } from '../shared/retry-notice';

/** Stands in for a background search's result: its progress, or its failure with Retry. */
export function TaskFallback({
  label,
  progress,
  error,
  retry,
}: TaskStatus & { label: string }): ReactElement {
  return error ? (
    <RetryNotice message="Couldn’t work out the mixes." onRetry={retry} />
  ) : (
    <View className="py-4">
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}
