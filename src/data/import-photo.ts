import { PhotoImportError } from '@/domain/photo/photo-import';

import { getTimestamp, runTransaction, type Library } from './library';
import { getPhotoPath } from './photo-path';
import { pickPhoto } from './pick-photo';
import { updateSettings } from './settings';

/**
 * Lets the painter pick a photo, stores it and makes it the open one. Resolves to its id, or to
 * null if the painter cancels. A failure leaves neither a file nor a row.
 */
export async function importPhoto(library: Library, onPicked?: () => void): Promise<string | null> {
  const { imageCodec, photoStore } = library.services;
  const raster = await pickPhoto(library.services, onPicked);
  if (!raster) return null;

  const id = library.services.createId();
  const fileUri = getPhotoPath(id);
  const { width, height } = raster;
  try {
    // The file goes first, so that a row never refers to a file that was not written.
    await photoStore.writeFile(fileUri, await imageCodec.encodeJpeg(raster));
    await runTransaction(library, async (transaction) => {
      await transaction.db
        .insertInto('photos')
        .values({ id, fileUri, width, height, createdAt: getTimestamp(library) })
        .execute();
      await updateSettings(transaction, { lastPhotoId: id });
    });
    return id;
  } catch (error) {
    // If this fails too, the next start removes the file as an orphan.
    await photoStore.deleteFile(fileUri).catch(() => undefined);
    throw new PhotoImportError('writeFailed', error);
  }
}
