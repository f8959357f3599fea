import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles } from '@/services/backup-files';

/** Saves a backup as a browser download, and reads one from a file input. */
export function createPreviewBackupFiles(): BackupFiles {
  return {
    async createFile(fileName) {
      const parts: Blob[] = [];
      return {
        async append(bytes) {
          parts.push(new Blob([bytes.slice()]));
        },
        async close() {
          const link = document.createElement('a');
          link.href = URL.createObjectURL(new Blob(parts, { type: 'application/zip' }));
          link.download = fileName;
          link.click();
          URL.revokeObjectURL(link.href);
        },
        discard: async () => undefined,
      };
    },

    async pickFile() {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0].file;
      if (!file) return null;
      return {
        byteCount: file.size,
        read: async (offset, length) =>
          new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
        close: async () => undefined,
      };
    },
  };
}
