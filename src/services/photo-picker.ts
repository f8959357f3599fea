import type { Size } from '@/domain/photo/raster';

/** A temporary copy of a library photo. `width` and `height` are at most 0 if it has no header. */
export interface PickedPhoto extends Size {
  uri: string;
  byteCount: number;
}

export interface PhotoPicker {
  /** Resolves to true for full or limited access, and where the platform has no such permission. */
  getPermission(): Promise<boolean>;
  /** Like `getPermission`, but first shows the system's prompt if the platform still allows one. */
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Opens the photo library. Resolves to null if the painter cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
  /** Deletes the temporary copy at `uri`. */
  discardPhoto(uri: string): Promise<void>;
}
