import type { PhotoServices } from '@/services/photo-services';

export function createNativePhotoServices(): PhotoServices {
  return {};
}
