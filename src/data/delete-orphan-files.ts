import type { Library } from './library';

/**
 * Deletes photo files that no row names, which an app killed between a file write and its row
 * leaves behind. It must finish before the library is handed out: the file of an import in progress
 * looks the same. A file that cannot be listed or deleted is left for the next start.
 */
export async function deleteOrphanFiles({ db, services: { photoStore } }: Library): Promise<void> {
  const [rows, paths] = await Promise.all([
    db.selectFrom('photos').select('fileUri').execute(),
    photoStore.listFiles().catch(() => []),
  ]);
  const referencedPaths = new Set(rows.map((row) => row.fileUri));
  const orphanPaths = paths.filter((path) => !referencedPaths.has(path));
  await Promise.allSettled(orphanPaths.map((path) => photoStore.deleteFile(path)));
}
