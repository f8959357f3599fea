import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import type { BackupFlow, BackupStep } from './use-backup-flow';

const PROGRESS_LABELS: Record<BackupStep, string> = {
  save: 'Saving your backup…',
  check: 'Checking the backup…',
  restore: 'Restoring…',
};

/** The running step's progress, or the last step's outcome. */
export function BackupStatus({
  activity,
  outcome,
}: Pick<BackupFlow, 'activity' | 'outcome'>): ReactElement | null {
  useEffect(() => {
    if (outcome) AccessibilityInfo.announceForAccessibility(outcome.title);
  }, [outcome]);

  if (activity && activity.progress !== null) {
    return (
      <View className="pb-2">
        <ProgressBar label={PROGRESS_LABELS[activity.step]} progress={activity.progress} />
      </View>
    );
  }
  return outcome && <Notice {...outcome} icon={outcome.isError ? undefined : CircleCheck} />;
}
