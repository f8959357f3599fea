import type { PhotoServices } from '@/services/photo-services';

export function createPreviewPhotoServices(): PhotoServices {
  return {};
}
