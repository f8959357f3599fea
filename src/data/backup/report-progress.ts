import type { ProgressListener } from '@/domain/backup/backup-summary';

/** Yields to the event loop after reporting, since the phone's file calls are synchronous. */
export async function reportProgress(
  onProgress: ProgressListener | undefined,
  fraction: number,
): Promise<void> {
  if (!onProgress) return;
  onProgress(fraction);
  await new Promise((resolve) => setTimeout(resolve, 0));
}
