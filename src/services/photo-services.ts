import type { ImageCodec } from './image-codec';
import type { ImageCompressor } from './image-compressor';
import type { PhotoPicker } from './photo-picker';
import type { PhotoStore } from './photo-store';

export interface PhotoServices {
  photoPicker: PhotoPicker;
  imageCompressor: ImageCompressor;
  imageCodec: ImageCodec;
  photoStore: PhotoStore;
}
