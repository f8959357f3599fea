import { PhotoImportError } from '@/domain/photo/photo-import';
import type { Raster } from '@/domain/photo/raster';
import type { PhotoServices } from '@/services/photo-services';
import { convertPickedPhoto } from './convert-picked-photo';

/**
 * Asks for permission, opens the photo library and converts the chosen photo, storing nothing.
 * Calls `onPicked` when the conversion starts. Resolves to null if the painter cancels.
 */
export async function pickPhoto(
  services: PhotoServices,
  onPicked?: () => void,
): Promise<Raster | null> {
  const { photoPicker } = services;
  if (!(await photoPicker.requestPermission())) throw new PhotoImportError('permissionDenied');
  const pickedPhoto = await photoPicker.pickPhoto();
  if (!pickedPhoto) return null;
  onPicked?.();
  try {
    return await convertPickedPhoto(services, pickedPhoto);
  } finally {
    // The copy is in the cache directory, which the system clears if this fails.
    await photoPicker.discardPhoto(pickedPhoto.uri).catch(() => undefined);
  }
}
