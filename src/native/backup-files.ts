import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupFiles } from '@/services/backup-files';

/** expo-file-system rejects a cancelled pick: with the first code on iOS, the second on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}

export function createNativeBackupFiles(): BackupFiles {
  return {
    // Not the share sheet: it needs a temporary copy, and does not tell a save from a cancel.
    async createFile(fileName) {
      const directory = await pickDirectory();
      if (!directory) return null;
      const file = directory.createFile(fileName, 'application/zip');
      return {
        // Not a FileHandle: on Android it does not retain the descriptor of a content URI.
        append: async (bytes) => file.write(bytes, { append: true }),
        close: async () => undefined,
        discard: async () => file.delete(),
      };
    },

    async pickFile() {
      // The iOS picker always returns a copy. Android must make one, since a content URI may not
      // be seekable. Either way `file` is the app's own copy. No type filter is passed, because
      // providers disagree on the MIME type of a zip.
      const { assets } = await getDocumentAsync({
        copyToCacheDirectory: Platform.OS === 'android',
      });
      if (!assets) return null;
      const file = new File(assets[0].uri);
      const handle = file.open(FileMode.ReadOnly);
      return {
        byteCount: file.size,
        async read(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        async close() {
          handle.close();
          file.delete();
        },
      };
    },
  };
}
