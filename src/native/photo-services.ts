import { AlphaType, ClipOp, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { createSkiaImageCodec } from '@/services/image-codec';
import type { PhotoServices } from '@/services/photo-services';
import { createNativeImageCompressor } from './image-compressor';
import { createNativePhotoPicker } from './photo-picker';
import { createNativePhotoStore } from './photo-store';

export function createNativePhotoServices(): PhotoServices {
  return {
    photoPicker: createNativePhotoPicker(),
    imageCompressor: createNativeImageCompressor(),
    imageCodec: createSkiaImageCodec({ Skia, AlphaType, ClipOp, ColorType, ImageFormat }),
    photoStore: createNativePhotoStore(),
  };
}
