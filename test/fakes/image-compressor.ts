import type { CanvasKit, Image } from 'canvaskit-wasm';
import type { CompressorOptions, ImageCompressor } from '@/services/image-compressor';
import { addPngChunk, findExif, unwrapHeic } from '../fixtures/image-files';
import { loadCanvasKit } from './load-canvas-kit';

export interface FakeImageCompressor extends ImageCompressor {
  /** True once `compress` has met an undecodable file, which ends the process on iOS. */
  hasCrashed: boolean;
}

/** Draws `image` upright into an sRGB bitmap whose fractional size is rounded up, as iOS does. */
function redrawImage(canvasKit: CanvasKit, image: Image, options: CompressorOptions): Uint8Array {
  const { maxWidth = 1280, maxHeight = 1280 } = options;
  const fitScale = Math.min(maxWidth / image.width(), maxHeight / image.height());
  const scale = options.compressionMethod === 'manual' ? fitScale : Math.min(1, fitScale);
  const width = Math.min(maxWidth, image.width() * scale);
  const height = Math.min(maxHeight, image.height() * scale);

  const surface = canvasKit.MakeSurface(Math.ceil(width), Math.ceil(height));
  if (!surface) throw new Error(`Cannot allocate a ${width}×${height} surface.`);
  const canvas = surface.getCanvas();
  canvas.clear(options.output === 'png' ? canvasKit.TRANSPARENT : canvasKit.BLACK);
  canvas.scale(width / image.width(), height / image.height());
  canvas.drawImageOptions(image, 0, 0, canvasKit.FilterMode.Linear, canvasKit.MipmapMode.None);
  const snapshot = surface.makeImageSnapshot();
  const { PNG, JPEG } = canvasKit.ImageFormat;
  const output = snapshot.encodeToBytes(options.output === 'png' ? PNG : JPEG, 80);
  snapshot.delete();
  surface.dispose();
  if (!output) throw new Error(`Cannot encode output "${options.output}".`);
  return output;
}

/** Follows react-native-compressor 2.0.3's sources, with the faults of both platforms at once. */
export function createFakeImageCompressor(
  cacheFiles: Map<string, Uint8Array>,
): FakeImageCompressor {
  async function decodeFile(uri: string): Promise<{ file: Uint8Array; image: Image | null }> {
    const file = cacheFiles.get(uri) ?? new Uint8Array();
    return { file, image: (await loadCanvasKit()).MakeImageFromEncoded(unwrapHeic(file)) };
  }

  const compressor: FakeImageCompressor = {
    hasCrashed: false,

    // The copy is neither reduced nor stripped, so that `compress` still shows each of its faults.
    async createSafeCopy(uri) {
      const { file, image } = await decodeFile(uri);
      if (!image) throw new Error(`Cannot decode uri "${uri}".`);
      image.delete();
      cacheFiles.set(`${uri}.copy`, file);
      return `${uri}.copy`;
    },

    async compress(uri, options) {
      const { file, image } = await decodeFile(uri);
      if (!image) {
        compressor.hasCrashed = true;
        throw new Error('NSException: Unsupported value type.');
      }
      let output = redrawImage(await loadCanvasKit(), image, options);
      image.delete();

      const exif = findExif(file);
      if (exif && options.output === 'png') output = addPngChunk(output, 'eXIf', exif);
      if (options.returnableOutputType === 'base64') {
        // Android's Base64.DEFAULT breaks lines.
        return Buffer.from(output).toString('base64').replace(/.{76}/g, '$&\n');
      }
      if (output.length > file.length) return uri;
      cacheFiles.set(`${uri}.compressed`, output);
      return `${uri}.compressed`;
    },
  };
  return compressor;
}
