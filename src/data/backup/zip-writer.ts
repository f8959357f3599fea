import { Zip, ZipPassThrough } from 'fflate';

import type { WritableBackupFile } from '@/services/backup-files';

interface ZipWriter {
  /** Resolves once the entry is in the file. The writer keeps no reference to `bytes`. */
  addEntry(name: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

/** Entries are stored uncompressed: nearly all of the bytes are JPEG, which does not deflate. */
export function createZipWriter(file: WritableBackupFile): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  // With ZipPassThrough entries added one at a time, Zip calls this synchronously.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await file.append(chunk);
  }

  return {
    addEntry(name, bytes) {
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      return flushChunks();
    },
    finish() {
      zip.end();
      return flushChunks();
    },
  };
}
