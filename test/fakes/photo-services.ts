import type { PhotoServices } from '@/services/photo-services';

export function createFakePhotoServices(): PhotoServices {
  return {};
}
