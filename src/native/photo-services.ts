import type { PhotoServices } from '@/services/photo-services';
import { createNativePhotoStore } from './photo-store';

export function createNativePhotoServices(): PhotoServices {
  return { photoStore: createNativePhotoStore() };
}
