import { createStore, del, get, keys, set } from 'idb-keyval';
import type { PhotoStore } from '@/services/photo-store';

/** Keeps photo files in IndexedDB, keyed by path. */
export function createPreviewPhotoStore(): PhotoStore {
  const store = createStore('photo-files', 'files');
  const objectUrlsByPath = new Map<string, string>();

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrlsByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByPath.delete(path);
  }

  async function readFile(path: string): Promise<Uint8Array<ArrayBuffer> | null> {
    return (await get<Uint8Array<ArrayBuffer>>(path, store)) ?? null;
  }

  return {
    readFile,

    async writeFile(path, bytes) {
      await set(path, bytes, store);
      revokeObjectUrl(path);
    },

    async deleteFile(path) {
      await del(path, store);
      revokeObjectUrl(path);
    },

    listFiles: () => keys<string>(store),

    async getDisplayUri(path) {
      const bytes = await readFile(path);
      if (!bytes) return null;
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
  };
}
