import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState } from '@/components/empty-state';
import { ProgressBar } from '@/components/progress-bar';
import type { TaskStatus } from '@/hooks/use-background-task';

interface TaskFallbackProps {
  task: TaskStatus;
  progressLabel: string;
  errorTitle: string;
}

/** Stands in for the result of a background task: its progress, or an error with Retry. */
export function TaskFallback({ task, progressLabel, errorTitle }: TaskFallbackProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      {task.error ? (
        <EmptyState
          illustration="error"
          title={errorTitle}
          message="Your paints haven’t changed."
          action={{ title: 'Retry', onPress: task.retry }}
        />
      ) : (
        <View className="w-full max-w-[340px] self-center p-5">
          <ProgressBar label={progressLabel} progress={task.progress} />
        </View>
      )}
    </ScrollView>
  );
}
