import { format } from 'date-fns/format';
import { strToU8 } from 'fflate';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  CONTENTS_ENTRY_NAME,
  getPhotoEntryName,
  type BackupContents,
} from '@/domain/backup/backup-contents';
import { assertWithinLimit } from '@/domain/backup/backup-limits';
import {
  countRecords,
  type ProgressListener,
  type RecordCounts,
} from '@/domain/backup/backup-summary';
import type { WritableBackupFile } from '@/services/backup-files';

import type { Library } from '../library';
import { getPhotoPath } from '../photo-path';
import { updateSettings } from '../settings';
import { readSnapshot } from './read-snapshot';
import { reportProgress } from './report-progress';
import { createZipWriter } from './zip-writer';

export interface SavedBackup {
  fileName: string;
  counts: RecordCounts;
}

async function writeArchive(
  library: Library,
  file: WritableBackupFile,
  createdAt: string,
  onProgress?: ProgressListener,
): Promise<RecordCounts> {
  const snapshot = await readSnapshot(library);
  assertWithinLimit('photoCount', snapshot.photos.length);
  assertWithinLimit('recipeCount', snapshot.recipes.length);

  const zip = createZipWriter(file);
  let totalByteCount = 0;
  async function addEntry(name: string, bytes: Uint8Array): Promise<void> {
    totalByteCount += bytes.length;
    assertWithinLimit('totalByteCount', totalByteCount);
    await zip.addEntry(name, bytes);
  }

  for (const [index, photo] of snapshot.photos.entries()) {
    const bytes = await library.services.photoStore.readFile(getPhotoPath(photo.id));
    // The photo may have been deleted since the snapshot, so library.json is written last.
    photo.hasFile = bytes !== null;
    if (bytes) {
      assertWithinLimit('photoByteCount', bytes.length);
      await addEntry(getPhotoEntryName(photo.id), bytes);
    }
    await reportProgress(onProgress, (index + 1) / (snapshot.photos.length + 1));
  }

  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt } as const;
  const contents: BackupContents = { ...header, ...snapshot };
  const contentsBytes = strToU8(JSON.stringify(contents));
  assertWithinLimit('contentsByteCount', contentsBytes.length);
  await addEntry(CONTENTS_ENTRY_NAME, contentsBytes);
  await zip.finish();
  return countRecords(snapshot);
}

/** Resolves to null if the painter cancels. A failure leaves no file behind. */
export async function saveBackup(
  library: Library,
  onProgress?: ProgressListener,
): Promise<SavedBackup | null> {
  const time = library.services.getCurrentTime();
  const fileName = `watercolour-backup-${format(time, 'yyyy-MM-dd-HHmmss')}.zip`;
  const file = await library.services.backupFiles.createFile(fileName);
  if (!file) return null;

  try {
    await reportProgress(onProgress, 0);
    const counts = await writeArchive(library, file, time.toISOString(), onProgress);
    await file.close();
    await updateSettings(library, { lastBackupAt: time.toISOString() });
    return { fileName, counts };
  } catch (error) {
    // The first error is the one to report.
    await file.discard().catch(() => undefined);
    throw error;
  }
}
