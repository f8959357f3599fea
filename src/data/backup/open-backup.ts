import { strFromU8 } from 'fflate';

import {
  CONTENTS_ENTRY_NAME,
  getPhotoEntryName,
  parseBackupContents,
  type BackupContents,
} from '@/domain/backup/backup-contents';
import { createBackupError } from '@/domain/backup/backup-errors';
import { assertWithinLimit } from '@/domain/backup/backup-limits';
import {
  summarizeBackup,
  type BackupSummary,
  type ProgressListener,
} from '@/domain/backup/backup-summary';
import { planRestore } from '@/domain/backup/plan-restore';
import type { ReadableBackupFile } from '@/services/backup-files';

import type { Library } from '../library';
import { readSnapshot } from './read-snapshot';
import { reportProgress } from './report-progress';
import { listZipEntries, readZipEntry, type ZipEntry } from './zip-reader';

/** Matches an absolute path, a drive letter, or a ".." segment with either separator. */
const ESCAPING_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

/** A backup that passed every check. Its file stays open until `close` is called. */
export interface OpenBackup {
  readonly contents: BackupContents;
  readonly summary: BackupSummary;
  readPhoto(photoId: string): Promise<Uint8Array>;
  close(): Promise<void>;
}

async function listCheckedEntries(file: ReadableBackupFile): Promise<ZipEntry[]> {
  const entries = await listZipEntries(file);
  const escapingEntry = entries.find((entry) => ESCAPING_PATH.test(entry.name));
  if (escapingEntry) {
    throw createBackupError('unsafe', `Entry path "${escapingEntry.name}" leaves the archive`);
  }
  assertWithinLimit(
    'totalByteCount',
    entries.reduce((sum, entry) => sum + entry.byteCount, 0),
  );
  return entries;
}

async function validateBackup(
  library: Library,
  file: ReadableBackupFile,
  onProgress?: ProgressListener,
): Promise<OpenBackup> {
  const entries = await listCheckedEntries(file);
  // A backup that was unzipped and zipped again on a computer has gained a top-level directory.
  const contentsEntry = entries.find(({ name }) => name.split('/').pop() === CONTENTS_ENTRY_NAME);
  if (!contentsEntry) throw createBackupError('foreign', `No entry is ${CONTENTS_ENTRY_NAME}`);
  const rootPath = contentsEntry.name.slice(0, -CONTENTS_ENTRY_NAME.length);

  assertWithinLimit('contentsByteCount', contentsEntry.byteCount);
  const contents = parseBackupContents(strFromU8(await readZipEntry(file, contentsEntry)));

  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  function getPhotoEntry(photoId: string): ZipEntry {
    const entry = entriesByName.get(rootPath + getPhotoEntryName(photoId));
    if (!entry) throw createBackupError('damaged', `Photo "${photoId}" has no entry`);
    assertWithinLimit('photoByteCount', entry.byteCount);
    return entry;
  }

  const photoEntries = contents.photos
    .filter((photo) => photo.hasFile)
    .map((photo) => getPhotoEntry(photo.id));
  for (const [index, entry] of photoEntries.entries()) {
    await readZipEntry(file, entry);
    await reportProgress(onProgress, (index + 1) / photoEntries.length);
  }

  const plan = planRestore(await readSnapshot(library), contents, library.services.createId);
  return {
    contents,
    summary: summarizeBackup(contents, plan),
    readPhoto: (photoId) => readZipEntry(file, getPhotoEntry(photoId)),
    close: () => file.close(),
  };
}

/**
 * Asks for a backup file and checks all of it, changing nothing. Resolves to null if the painter
 * cancels, and throws a RuleError for a file that cannot be restored.
 */
export async function openBackup(
  library: Library,
  onProgress?: ProgressListener,
): Promise<OpenBackup | null> {
  const file = await library.services.backupFiles.pickFile();
  if (!file) return null;
  try {
    await reportProgress(onProgress, 0);
    return await validateBackup(library, file, onProgress);
  } catch (error) {
    await file.close();
    throw error;
  }
}
