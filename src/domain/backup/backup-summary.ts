import type { BackupContents } from './backup-contents';
import type { RestorePlan } from './plan-restore';

export interface RecordCounts {
  palettes: number;
  customPaints: number;
  recipes: number;
  photos: number;
}

export interface BackupSummary {
  createdAt: string;
  /** What the backup holds. */
  found: RecordCounts;
  /** What a restore adds to this phone. */
  added: RecordCounts;
}

/** Receives the completed fraction (0–1) of a backup operation. */
export type ProgressListener = (fraction: number) => void;

export function countRecords(
  records: Record<keyof RecordCounts, readonly unknown[]>,
): RecordCounts {
  return {
    palettes: records.palettes.length,
    customPaints: records.customPaints.length,
    recipes: records.recipes.length,
    photos: records.photos.length,
  };
}

/** A stored photo whose missing file comes back counts as an added photo. */
export function countAdditions(plan: RestorePlan): RecordCounts {
  const photoIds = new Set([...plan.photos, ...plan.photoFiles].map((photo) => photo.id));
  return { ...countRecords(plan), photos: photoIds.size };
}

export function summarizeBackup(contents: BackupContents, plan: RestorePlan): BackupSummary {
  return {
    createdAt: contents.createdAt,
    found: countRecords(contents),
    added: countAdditions(plan),
  };
}
