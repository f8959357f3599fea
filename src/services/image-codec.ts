import type * as SkiaModule from '@shopify/react-native-skia';
import type { Raster, Size } from '@/domain/photo/raster';

const JPEG_QUALITY = 95;

/** On a phone, neither method applies a color profile: `bytes` must already be sRGB. */
export interface ImageCodec {
  /** Rejects if `bytes` is not an image. */
  decodeImage(bytes: Uint8Array): Promise<Raster>;
  /** Draws the image over `backgroundHex` and encodes a new JPEG, which has no metadata. */
  flattenToJpeg(
    bytes: Uint8Array,
    backgroundHex: string,
    getCropSize: (decodedSize: Size) => Size,
  ): Promise<Uint8Array>;
}

export type SkiaExports = Pick<
  typeof SkiaModule,
  'Skia' | 'AlphaType' | 'ColorType' | 'ImageFormat'
>;

/** Takes Skia as a parameter because the phone, the browser and Node each load it their own way. */
export function createSkiaImageCodec(skiaExports: SkiaExports): ImageCodec {
  const { Skia, AlphaType, ColorType, ImageFormat } = skiaExports;

  function withImage<Result>(
    bytes: Uint8Array,
    readImage: (image: SkiaModule.SkImage, size: Size) => Result,
  ): Result {
    const data = Skia.Data.fromBytes(bytes);
    const image = Skia.Image.MakeImageFromEncoded(data);
    try {
      if (!image) throw new Error(`Skia cannot decode bytes of length ${bytes.length}.`);
      return readImage(image, { width: image.width(), height: image.height() });
    } finally {
      image?.dispose();
      data.dispose();
    }
  }

  return {
    decodeImage: async (bytes) =>
      withImage(bytes, (image, size) => {
        const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
        const rgba = image.readPixels(0, 0, { ...size, ...format });
        if (!rgba) throw new Error(`Skia cannot read ${size.width}×${size.height} pixels.`);
        return { ...size, rgba: new Uint8Array(rgba.buffer) };
      }),

    flattenToJpeg: async (bytes, backgroundHex, getCropSize) =>
      withImage(bytes, (image, decodedSize) => {
        const { width, height } = getCropSize(decodedSize);
        const surface = Skia.Surface.Make(width, height);
        if (!surface) throw new Error(`Skia cannot allocate a ${width}×${height} surface.`);
        const canvas = surface.getCanvas();
        canvas.clear(Skia.Color(backgroundHex));
        canvas.drawImage(image, 0, 0);
        const snapshot = surface.makeImageSnapshot();
        try {
          return snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
        } finally {
          snapshot.dispose();
          surface.dispose();
        }
      }),
  };
}
