import { PHOTO_DIRECTORY } from '@/services/photo-store';

/** Returns the `fileUri` of the photo with `photoId`. */
export function getPhotoPath(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}
