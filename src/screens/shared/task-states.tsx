import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ProgressBar } from '@/components/progress-bar';

/** Fills its parent while a background task runs. */
export function TaskProgress({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  return (
    <View className="w-full max-w-[340px] grow justify-center self-center p-5">
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}

/** Fills its parent after a background task fails. */
export function TaskError({
  title,
  onRetry,
}: {
  title: string;
  onRetry: () => void;
}): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        illustration="error"
        title={title}
        message="Your paints haven’t changed."
        action={{ title: 'Retry', onPress: onRetry }}
      />
    </ScrollView>
  );
}
