import type { PhotoPicker, PickedPhoto } from '@/services/photo-picker';
import { unwrapHeic } from '../fixtures/image-files';
import { loadCanvasKit } from './load-canvas-kit';

export interface FakePhotoPicker extends PhotoPicker {
  hasPermission: boolean;
  settingsOpenCount: number;
  /** The temporary copies, by URI, that have not been discarded. */
  cacheFiles: Map<string, Uint8Array>;
  /** Makes the next `pickPhoto` return `file`. With nothing queued, the pick is cancelled. */
  queuePhoto(file: Uint8Array, overrides?: Partial<PickedPhoto>): void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  const queue: { file: Uint8Array; overrides?: Partial<PickedPhoto> }[] = [];
  let pickCount = 0;

  const picker: FakePhotoPicker = {
    hasPermission: true,
    settingsOpenCount: 0,
    cacheFiles: new Map(),
    queuePhoto(file, overrides) {
      queue.push({ file, overrides });
    },

    getPermission: async () => picker.hasPermission,
    requestPermission: async () => picker.hasPermission,
    async openSettings() {
      picker.settingsOpenCount++;
    },

    async pickPhoto() {
      const queued = queue.shift();
      if (!queued) return null;
      // The extension is ".jpg" for every format, as when the real picker mislabels HEIC.
      const uri = `file:///cache/picked-${++pickCount}.jpg`;
      picker.cacheFiles.set(uri, queued.file);
      const image = (await loadCanvasKit()).MakeImageFromEncoded(unwrapHeic(queued.file));
      const size = { width: image?.width() ?? 0, height: image?.height() ?? 0 };
      image?.delete();
      return { uri, byteCount: queued.file.length, ...size, ...queued.overrides };
    },

    async discardPhoto(uri) {
      picker.cacheFiles.delete(uri);
    },
  };
  return picker;
}
