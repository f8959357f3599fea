import type { PhotoStore } from './photo-store';

export interface PhotoServices {
  photoStore: PhotoStore;
}
