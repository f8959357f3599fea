import type { PhotoStore } from '@/services/photo-store';

export interface FakePhotoStore extends PhotoStore {
  /** The stored bytes by path. Tests edit it to remove or corrupt a file. */
  files: Map<string, Uint8Array>;
  /** While true, `writeFile` leaves a truncated file and rejects, as on a full disk. */
  isDiskFull: boolean;
  /** Tests change it to imitate an app update that moves the iOS container. */
  documentDirectoryUri: string;
}

export function createFakePhotoStore(): FakePhotoStore {
  const store: FakePhotoStore = {
    files: new Map(),
    isDiskFull: false,
    documentDirectoryUri: 'file:///container-1/Documents/',

    async writeFile(path, bytes) {
      store.files.set(path, store.isDiskFull ? bytes.slice(0, 1) : bytes);
      if (store.isDiskFull) throw new Error(`No space left on device for path "${path}".`);
    },
    readFile: async (path) => store.files.get(path) ?? null,
    async deleteFile(path) {
      store.files.delete(path);
    },
    listFiles: async () => [...store.files.keys()],
    getDisplayUri: async (path) =>
      store.files.has(path) ? store.documentDirectoryUri + path : null,
  };
  return store;
}
