import type { Sample, WhitePoint } from '@/domain/photo';
import { correctSamples, type SampledPhoto } from '@/domain/photo/corrected-samples';
import type { Raster } from '@/domain/photo/raster';

import type { Library } from './library';
import { convertRowToPhoto, convertWhitePointToColumns } from './photo-rows';

export interface WhitePointUpdate {
  photoId: string;
  /** Null removes the correction. */
  whitePoint: WhitePoint | null;
}

/** Newest first. */
export async function listPhotos({ db }: Library): Promise<SampledPhoto[]> {
  const rows = await db.selectFrom('photos').selectAll().orderBy('createdAt', 'desc').execute();
  const samples = await db
    .selectFrom('samples')
    .select(['id', 'photoId', 'x', 'y', 'hex'])
    .orderBy('position')
    .execute();
  const samplesByPhotoId = new Map(rows.map((row): [string, Sample[]] => [row.id, []]));
  for (const sample of samples) samplesByPhotoId.get(sample.photoId)?.push(sample);
  return rows.map(convertRowToPhoto).map((photo) => ({
    ...photo,
    samples: correctSamples(photo, samplesByPhotoId.get(photo.id) ?? []),
  }));
}

export async function setWhitePoint(
  { db }: Library,
  { photoId, whitePoint }: WhitePointUpdate,
): Promise<void> {
  await db
    .updateTable('photos')
    .set(convertWhitePointToColumns(whitePoint))
    .where('id', '=', photoId)
    .execute();
}

/** Foreign keys delete the photo's samples and set `sampleId` to null on their recipes. */
export async function deletePhoto({ db, services }: Library, id: string): Promise<void> {
  const row = await db
    .deleteFrom('photos')
    .where('id', '=', id)
    .returning('fileUri')
    .executeTakeFirst();
  // If this fails, the next start removes the file as an orphan.
  if (row) await services.photoStore.deleteFile(row.fileUri).catch(() => undefined);
}

/** Skia decodes a JPEG that lacks its end marker without an error, leaving the lost rows blank. */
function isTruncatedJpeg(bytes: Uint8Array): boolean {
  const isJpeg = bytes[0] === 0xff && bytes[1] === 0xd8;
  return isJpeg && !(bytes[bytes.length - 2] === 0xff && bytes[bytes.length - 1] === 0xd9);
}

/** Rejects if the file at `fileUri` is missing or corrupt. */
export async function loadPhotoRaster({ services }: Library, fileUri: string): Promise<Raster> {
  const bytes = await services.photoStore.readFile(fileUri);
  if (!bytes) throw new Error(`No file has fileUri "${fileUri}".`);
  if (isTruncatedJpeg(bytes)) throw new Error(`The file with fileUri "${fileUri}" is truncated.`);
  return services.imageCodec.decodeImage(bytes);
}
