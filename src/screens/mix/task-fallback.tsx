import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import type { TaskStatus } from '@/hooks/use-background-task';

/** Stands in for a background search's result: its progress, or its failure with Retry. */
export function TaskFallback({
  label,
  progress,
  error,
  retry,
}: TaskStatus & { label: string }): ReactElement {
  return error ? (
    <Notice isError message="Couldn’t work out the mixes.">
      <Button size="small" variant="secondary" title="Retry" onPress={retry} />
    </Notice>
  ) : (
    <View className="py-4">
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}
