import { useEffect, useState } from 'react';

import { openBackup, type OpenBackup } from '@/data/backup/open-backup';
import { restoreBackup } from '@/data/backup/restore-backup';
import { saveBackup, type SavedBackup } from '@/data/backup/save-backup';
import type { ProgressListener, RecordCounts } from '@/domain/backup/backup-summary';

import { QUERY_KEYS } from './query-keys';
import { useLibraryMutation, type LibraryMutation } from './use-library-mutation';
import { useLibrary } from './use-services';

export function useSaveBackup(): LibraryMutation<ProgressListener, SavedBackup | null> {
  return useLibraryMutation<ProgressListener, SavedBackup | null>(saveBackup, [
    QUERY_KEYS.settings,
  ]);
}

interface PickedBackup {
  backup: OpenBackup | null;
  /** Asks for a file and validates it. `backup` stays null if the painter cancels. */
  pickBackup(onProgress: ProgressListener): Promise<void>;
  closeBackup(): void;
}

/** Holds a validated backup, and releases its file when it is closed or the screen unmounts. */
export function usePickedBackup(): PickedBackup {
  const library = useLibrary();
  const [backup, setBackup] = useState<OpenBackup | null>(null);

  useEffect(() => {
    // A temporary copy that cannot be deleted is left for the system to purge.
    return () => void backup?.close().catch(() => undefined);
  }, [backup]);

  return {
    backup,
    pickBackup: async (onProgress) => setBackup(await openBackup(library, onProgress)),
    closeBackup: () => setBackup(null),
  };
}

interface RestoreRequest {
  backup: OpenBackup;
  onProgress: ProgressListener;
}

export function useRestoreBackup(): LibraryMutation<RestoreRequest, RecordCounts> {
  return useLibraryMutation(
    (library, { backup, onProgress }) => restoreBackup(library, backup, onProgress),
    Object.values(QUERY_KEYS),
  );
}
