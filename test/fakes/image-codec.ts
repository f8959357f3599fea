import {
  AlphaType,
  ClipOp,
  ColorType,
  ImageFormat,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import { createSkiaImageCodec, type ImageCodec, type SkiaExports } from '@/services/image-codec';
import { loadCanvasKit } from './load-canvas-kit';

async function loadCodec(): Promise<ImageCodec> {
  const Skia = JsiSkApi(await loadCanvasKit());
  // The CommonJS build declares its own copy of each type, which tsc treats as unrelated.
  const skiaExports = { Skia, AlphaType, ClipOp, ColorType, ImageFormat } as unknown as SkiaExports;
  return createSkiaImageCodec(skiaExports);
}

/** Hides a JPEG's color profile from the decoder, because native Skia never applies one. */
function disableColorProfile(bytes: Uint8Array): Uint8Array {
  const copy = Buffer.from(bytes);
  const index = copy.indexOf('ICC_PROFILE');
  if (index >= 0) copy.write('XXX', index);
  return Uint8Array.from(copy);
}

/** The app's own Skia codec on CanvasKit, made to ignore color profiles as it does on a phone. */
export function createFakeImageCodec(): ImageCodec {
  return {
    decodeImage: async (bytes) => (await loadCodec()).decodeImage(disableColorProfile(bytes)),
    flattenImage: async (...parameters) => (await loadCodec()).flattenImage(...parameters),
    encodeJpeg: async (raster) => (await loadCodec()).encodeJpeg(raster),
  };
}
