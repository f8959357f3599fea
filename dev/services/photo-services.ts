import { AlphaType, ClipOp, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { createSkiaImageCodec } from '@/services/image-codec';
import type { PhotoServices } from '@/services/photo-services';
import { createPreviewImageCompressor } from './image-compressor';
import { createPreviewPhotoPicker } from './photo-picker';
import { createPreviewPhotoStore } from './photo-store';

/** Skia's exports are bound on import, so load this module only after `LoadSkiaWeb` resolves. */
export function createPreviewPhotoServices(): PhotoServices {
  return {
    photoPicker: createPreviewPhotoPicker(),
    imageCompressor: createPreviewImageCompressor(),
    imageCodec: createSkiaImageCodec({ Skia, AlphaType, ClipOp, ColorType, ImageFormat }),
    photoStore: createPreviewPhotoStore(),
  };
}
