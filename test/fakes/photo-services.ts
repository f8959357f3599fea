import type { PhotoServices } from '@/services/photo-services';
import { createFakePhotoStore, type FakePhotoStore } from './photo-store';

export interface FakePhotoServices extends PhotoServices {
  photoStore: FakePhotoStore;
}

export function createFakePhotoServices(): FakePhotoServices {
  return { photoStore: createFakePhotoStore() };
}
