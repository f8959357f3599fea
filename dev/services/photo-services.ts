import {
  AlphaType,
  ClipOp,
  ColorType,
  ImageFormat,
  Skia,
  type SkData,
} from '@shopify/react-native-skia';
import { strToU8 } from 'fflate';
import { createSkiaImageCodec } from '@/services/image-codec';
import type { PhotoServices } from '@/services/photo-services';
import { createPreviewImageCompressor } from './image-compressor';
import { createPreviewPhotoPicker } from './photo-picker';
import { createPreviewPhotoStore } from './photo-store';

/** Stands in for the phone's native decoder. Skia's web build makes a call for each byte. */
function decodeBase64(base64: string): SkData {
  return Skia.Data.fromBytes(strToU8(atob(base64), true));
}

/** Skia's exports are bound on import, so load this module only after `LoadSkiaWeb` resolves. */
export function createPreviewPhotoServices(): PhotoServices {
  const Data: typeof Skia.Data = {
    fromURI: (uri) => Skia.Data.fromURI(uri),
    fromBytes: (bytes) => Skia.Data.fromBytes(bytes),
    fromBase64: decodeBase64,
  };
  return {
    photoPicker: createPreviewPhotoPicker(),
    imageCompressor: createPreviewImageCompressor(),
    imageCodec: createSkiaImageCodec({
      Skia: { ...Skia, Data },
      AlphaType,
      ClipOp,
      ColorType,
      ImageFormat,
    }),
    photoStore: createPreviewPhotoStore(),
  };
}
