import { strToU8 } from 'fflate';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import {
  MAX_PHOTO_EDGE,
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  PhotoImportError,
} from '@/domain/photo/photo-import';
import { stripPngMetadata } from '@/domain/photo/png-metadata';
import type { Raster, Size } from '@/domain/photo/raster';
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

export interface ConvertedPhoto {
  /** Upright, sRGB, opaque and free of metadata. */
  jpeg: Uint8Array;
  /** `jpeg`, decoded. */
  raster: Raster;
}

function assertWithinLimits({ byteCount, width, height }: PickedPhoto): void {
  if (byteCount > MAX_PHOTO_MEGABYTES * 1e6) throw new PhotoImportError('fileTooLarge');
  if (width <= 0 || height <= 0) throw new PhotoImportError('unreadable');
  if (width * height > MAX_PHOTO_MEGAPIXELS * 1e6) throw new PhotoImportError('tooManyPixels');
}

/** iOS rounds a fractional short edge up, which leaves one partly transparent row or column. */
function trimPartialEdge(reducedSize: Size, originalSize: Size): Size {
  const getLongEdge = ({ width, height }: Size): number => Math.max(width, height);
  const getShortEdge = ({ width, height }: Size): number => Math.min(width, height);
  const exactShortEdge =
    (getLongEdge(reducedSize) * getShortEdge(originalSize)) / getLongEdge(originalSize);
  if (getShortEdge(reducedSize) <= Math.max(1, exactShortEdge)) return reducedSize;
  return originalSize.width > originalSize.height
    ? { width: reducedSize.width, height: reducedSize.height - 1 }
    : { width: reducedSize.width - 1, height: reducedSize.height };
}

/** Converts a library photo to the form that the app stores. Rejects with a PhotoImportError. */
export async function convertPickedPhoto(
  { imageCompressor, imageCodec }: PhotoServices,
  pickedPhoto: PickedPhoto,
): Promise<ConvertedPhoto> {
  assertWithinLimits(pickedPhoto);
  try {
    await imageCompressor.assertDecodable(pickedPhoto.uri);
    const base64Png = await imageCompressor.compress(pickedPhoto.uri, COMPRESSOR_OPTIONS);
    // iOS copies the original's EXIF, whose orientation would turn the upright pixels again.
    const png = stripPngMetadata(strToU8(atob(base64Png), true));
    const jpeg = await imageCodec.flattenToJpeg(png, PAPER_HEX, (reducedSize) =>
      trimPartialEdge(reducedSize, pickedPhoto),
    );
    return { jpeg, raster: await imageCodec.decodeImage(jpeg) };
  } catch (error) {
    throw new PhotoImportError('unreadable', error);
  }
}
