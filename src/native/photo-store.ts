import { Directory, File, Paths } from 'expo-file-system';
import { PHOTO_DIRECTORY, type PhotoStore } from '@/services/photo-store';

export function createNativePhotoStore(): PhotoStore {
  return {
    async writeFile(path, bytes) {
      const file = new File(Paths.document, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },

    async readFile(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.bytes() : null;
    },

    async deleteFile(path) {
      const file = new File(Paths.document, path);
      if (file.exists) file.delete();
    },

    async listFiles() {
      const directory = new Directory(Paths.document, PHOTO_DIRECTORY);
      if (!directory.exists) return [];
      return directory.list().map((entry) => `${PHOTO_DIRECTORY}/${entry.name}`);
    },

    async getDisplayUri(path) {
      const file = new File(Paths.document, path);
      return file.exists ? file.uri : null;
    },
  };
}
