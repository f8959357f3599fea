import type * as SkiaModule from '@shopify/react-native-skia';
import type { Raster } from '@/domain/photo/raster';

const JPEG_QUALITY = 95;

/** On a phone, no method applies a color profile: every input must already be sRGB. */
export interface ImageCodec {
  /** Rejects if `bytes` is not an image. */
  decodeImage(bytes: Uint8Array): Promise<Raster>;
  /** Decodes `base64Image` and draws it over `backgroundHex`. Rejects if it is not an image. */
  flattenImage(base64Image: string, backgroundHex: string): Promise<Raster>;
  /** The result has no metadata. */
  encodeJpeg(raster: Raster): Promise<Uint8Array>;
}

export type SkiaExports = Pick<
  typeof SkiaModule,
  'Skia' | 'AlphaType' | 'ClipOp' | 'ColorType' | 'ImageFormat'
>;

/** Returns the result of `read`, and then disposes of `resource`. Throws if `resource` is null. */
function withResource<Resource extends { dispose(): void }, Result>(
  name: string,
  resource: Resource | null,
  read: (resource: Resource) => Result,
): Result {
  if (!resource) throw new Error(`Skia cannot create the ${name}.`);
  try {
    return read(resource);
  } finally {
    resource.dispose();
  }
}

/** Takes Skia as a parameter because the phone, the browser and Node each load it their own way. */
export function createSkiaImageCodec(skiaExports: SkiaExports): ImageCodec {
  const { Skia, AlphaType, ClipOp, ColorType, ImageFormat } = skiaExports;
  const colorType = ColorType.RGBA_8888;

  function readRaster(image: SkiaModule.SkImage): Raster {
    const size = { width: image.width(), height: image.height() };
    const rgba = image.readPixels(0, 0, { ...size, colorType, alphaType: AlphaType.Unpremul });
    if (!rgba) throw new Error(`Skia cannot read ${size.width}×${size.height} pixels.`);
    return { ...size, rgba: new Uint8Array(rgba.buffer) };
  }

  function decodeData(
    data: SkiaModule.SkData,
    readImage: (image: SkiaModule.SkImage) => Raster,
  ): Raster {
    return withResource('data', data, () =>
      withResource('decoded image', Skia.Image.MakeImageFromEncoded(data), readImage),
    );
  }

  /**
   * Fills the outermost rows and columns with their inner neighbors. The compressor can leave one
   * of them partly transparent, and the background would show through as a pale line.
   */
  function drawEdgeBackdrop(canvas: SkiaModule.SkCanvas, image: SkiaModule.SkImage): void {
    const bounds = Skia.XYWHRect(0, 0, image.width(), image.height());
    const interior = Skia.XYWHRect(1, 1, image.width() - 2, image.height() - 2);
    canvas.save();
    canvas.clipRect(interior, ClipOp.Difference, false);
    withResource('paint', Skia.Paint(), (paint) =>
      canvas.drawImageRect(image, interior, bounds, paint),
    );
    canvas.restore();
  }

  function drawOnBackground(image: SkiaModule.SkImage, backgroundHex: string): Raster {
    return withResource('surface', Skia.Surface.Make(image.width(), image.height()), (surface) => {
      const canvas = surface.getCanvas();
      canvas.clear(Skia.Color(backgroundHex));
      drawEdgeBackdrop(canvas, image);
      canvas.drawImage(image, 0, 0);
      return withResource('snapshot', surface.makeImageSnapshot(), readRaster);
    });
  }

  return {
    decodeImage: async (bytes) => decodeData(Skia.Data.fromBytes(bytes), readRaster),

    flattenImage: async (base64Image, backgroundHex) =>
      decodeData(Skia.Data.fromBase64(base64Image), (image) =>
        drawOnBackground(image, backgroundHex),
      ),

    async encodeJpeg({ width, height, rgba }) {
      const format = { width, height, colorType, alphaType: AlphaType.Opaque };
      return withResource('data', Skia.Data.fromBytes(rgba), (data) =>
        withResource('image', Skia.Image.MakeImage(format, data, 4 * width), (image) =>
          image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
        ),
      );
    },
  };
}
