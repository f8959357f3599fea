import type { PhotoServices } from '@/services/photo-services';
import { createFakeImageCodec } from './image-codec';
import { createFakeImageCompressor, type FakeImageCompressor } from './image-compressor';
import { createFakePhotoPicker, type FakePhotoPicker } from './photo-picker';
import { createFakePhotoStore, type FakePhotoStore } from './photo-store';

export interface FakePhotoServices extends PhotoServices {
  photoPicker: FakePhotoPicker;
  imageCompressor: FakeImageCompressor;
  photoStore: FakePhotoStore;
}

export function createFakePhotoServices(): FakePhotoServices {
  const photoPicker = createFakePhotoPicker();
  return {
    photoPicker,
    imageCompressor: createFakeImageCompressor(photoPicker.cacheFiles),
    imageCodec: createFakeImageCodec(),
    photoStore: createFakePhotoStore(),
  };
}
