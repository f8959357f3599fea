import type { BackupFiles } from '@/services/backup-files';

interface FakeBackupFiles extends BackupFiles {
  /** The files at the picked location by name, incomplete ones included. */
  savedFiles: Map<string, Uint8Array>;
  /** What `pickFile` returns. Null imitates a cancelled pick. */
  pickedBytes: Uint8Array | null;
  isSaveCancelled: boolean;
  /** The number of picked files that have not been closed. */
  openFileCount: number;
}

export function createFakeBackupFiles(recordWrite: () => void): FakeBackupFiles {
  const fake: FakeBackupFiles = {
    savedFiles: new Map(),
    pickedBytes: null,
    isSaveCancelled: false,
    openFileCount: 0,

    async createFile(fileName) {
      if (fake.isSaveCancelled) return null;
      recordWrite();
      const chunks: Uint8Array[] = [];
      fake.savedFiles.set(fileName, new Uint8Array());
      return {
        async append(bytes) {
          recordWrite();
          chunks.push(bytes);
        },
        async close() {
          recordWrite();
          fake.savedFiles.set(fileName, new Uint8Array(Buffer.concat(chunks)));
        },
        async discard() {
          fake.savedFiles.delete(fileName);
        },
      };
    },

    async pickFile() {
      const bytes = fake.pickedBytes;
      if (!bytes) return null;
      fake.openFileCount += 1;
      return {
        byteCount: bytes.length,
        read: async (offset, length) => bytes.slice(offset, offset + length),
        async close() {
          fake.openFileCount -= 1;
        },
      };
    },
  };
  return fake;
}
