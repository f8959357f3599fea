import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import {
  MAX_PHOTO_EDGE,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  PhotoImportError,
} from '@/domain/photo/photo-import';
import { stripPngMetadata } from '@/domain/photo/png-metadata';
import type { Raster } from '@/domain/photo/raster';
import type { CompressorOptions } from '@/services/image-compressor';
import type { PickedPhoto } from '@/services/photo-picker';
import type { PhotoServices } from '@/services/photo-services';

const COMPRESSOR_OPTIONS: CompressorOptions = {
  // "auto" redraws upright into an sRGB bitmap; "manual" would also enlarge a small photo.
  compressionMethod: 'auto',
  maxWidth: MAX_PHOTO_EDGE,
  maxHeight: MAX_PHOTO_EDGE,
  // JPEG output would turn transparency black.
  output: 'png',
  // With "uri", the compressor returns the unconverted original whenever that file is smaller.
  returnableOutputType: 'base64',
};

function assertWithinLimits({ byteCount, width, height }: PickedPhoto): void {
  if (byteCount > MAX_PHOTO_MEGABYTES * 1e6) throw new PhotoImportError('fileTooLarge');
  if (width <= 0 || height <= 0) throw new PhotoImportError('unreadable');
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw new PhotoImportError('tooManyPixels');
}

/** Resolves to a base64 PNG. */
async function reducePhoto(
  { imageCompressor, photoPicker }: PhotoServices,
  uri: string,
): Promise<string> {
  const copyUri = await imageCompressor.createSafeCopy(uri, MAX_PHOTO_EDGE);
  try {
    return await imageCompressor.compress(copyUri ?? uri, COMPRESSOR_OPTIONS);
  } finally {
    // The copy is in the cache directory, which the system clears if this fails.
    if (copyUri) await photoPicker.discardPhoto(copyUri).catch(() => undefined);
  }
}

/** Resolves to the photo's pixels: upright, sRGB and opaque. Rejects with a PhotoImportError. */
export async function convertPickedPhoto(
  services: PhotoServices,
  pickedPhoto: PickedPhoto,
): Promise<Raster> {
  assertWithinLimits(pickedPhoto);
  try {
    const base64Png = await reducePhoto(services, pickedPhoto.uri);
    // iOS copies its input's EXIF, whose orientation would turn the upright pixels again.
    return await services.imageCodec.flattenImage(stripPngMetadata(base64Png), PAPER_HEX);
  } catch (error) {
    throw new PhotoImportError('unreadable', error);
  }
}
