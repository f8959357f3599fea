import { useRef, useState } from 'react';
import { getReadErrorMessage } from '@/domain/backup/backup-errors';
import type { BackupSummary, ProgressListener } from '@/domain/backup/backup-summary';
import { getSaveErrorMessage } from '@/domain/rule-error';
import { usePickedBackup, useRestoreBackup, useSaveBackup } from '@/hooks/use-backup';
import { describeRecordCounts } from './record-labels';

export type BackupStep = 'save' | 'check' | 'restore';

export interface BackupOutcome {
  title: string;
  message: string;
  isError?: boolean;
}

export interface BackupFlow {
  /** The step that is running. Its `progress` is null while the system's picker is open. */
  activity: { step: BackupStep; progress: number | null } | null;
  /** How the last step ended. Null after a cancellation. */
  outcome: BackupOutcome | null;
  /** The picked backup that awaits the painter's decision. */
  summary: BackupSummary | null;
  saveBackup(): void;
  pickBackup(): void;
  restoreBackup(): void;
  closeBackup(): void;
}

const ERROR_TITLES: Record<BackupStep, string> = {
  save: 'No backup was saved',
  check: 'Nothing was restored',
  restore: 'Nothing was restored',
};

/** Runs one backup step at a time. */
export function useBackupFlow(): BackupFlow {
  const save = useSaveBackup();
  const restore = useRestoreBackup();
  const { backup, pickBackup, closeBackup } = usePickedBackup();
  const [activity, setActivity] = useState<BackupFlow['activity']>(null);
  const [outcome, setOutcome] = useState<BackupOutcome | null>(null);
  // A second tap can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  async function runStep(
    step: BackupStep,
    operation: (onProgress: ProgressListener) => Promise<void>,
  ): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setOutcome(null);
    setActivity({ step, progress: null });
    try {
      await operation((progress) => setActivity({ step, progress }));
    } catch (error) {
      const message = step === 'check' ? getReadErrorMessage(error) : getSaveErrorMessage(error);
      setOutcome({ title: ERROR_TITLES[step], message, isError: true });
    }
    isRunningRef.current = false;
    setActivity(null);
  }

  return {
    activity,
    outcome,
    summary: backup?.summary ?? null,
    saveBackup: () =>
      void runStep('save', async (onProgress) => {
        const saved = await save.mutateAsync(onProgress);
        if (saved) setOutcome({ title: 'Backup saved', message: saved.fileName });
      }),
    pickBackup: () => void runStep('check', pickBackup),
    restoreBackup: () =>
      void runStep('restore', async (onProgress) => {
        if (!backup) return;
        const added = await restore.mutateAsync({ backup, onProgress });
        closeBackup();
        setOutcome({ title: 'Backup restored', message: `Added ${describeRecordCounts(added)}.` });
      }),
    closeBackup() {
      closeBackup();
      setOutcome(null);
    },
  };
}
