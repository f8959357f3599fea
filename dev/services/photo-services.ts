import type { PhotoServices } from '@/services/photo-services';
import { createPreviewPhotoStore } from './photo-store';

export function createPreviewPhotoServices(): PhotoServices {
  return { photoStore: createPreviewPhotoStore() };
}
