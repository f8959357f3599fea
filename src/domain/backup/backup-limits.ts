import { RuleError } from '../rule-error';

const MEGABYTE = 1_000_000;

/** Sizes are unpacked bytes. The total keeps an archive under the 4 GiB at which zip64 starts. */
export const BACKUP_LIMITS = {
  photoCount: { maximum: 5_000, description: '5,000 photos' },
  recipeCount: { maximum: 50_000, description: '50,000 recipes' },
  photoByteCount: { maximum: 20 * MEGABYTE, description: '20 MB for each photo' },
  contentsByteCount: { maximum: 64 * MEGABYTE, description: '64 MB of palettes and recipes' },
  totalByteCount: { maximum: 4_000 * MEGABYTE, description: '4 GB in all' },
} as const;

/** Saving and restoring both call this, so the app never saves a backup that it would refuse. */
export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  const { maximum, description } = BACKUP_LIMITS[limitName];
  if (value <= maximum) return;
  throw new RuleError(
    'limit-exceeded',
    `Backup ${limitName} is ${value}; the maximum is ${maximum}`,
    `This backup is too large. A backup holds up to ${description}.`,
  );
}
