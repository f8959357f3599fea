export const MAX_PHOTO_EDGE = 1600;
export const MAX_PHOTO_MEGABYTES = 100;
export const MAX_PHOTO_MEGAPIXELS = 250;

export type PhotoImportFailure =
  'permissionDenied' | 'fileTooLarge' | 'tooManyPixels' | 'unreadable' | 'writeFailed';

export class PhotoImportError extends Error {
  readonly failure: PhotoImportFailure;

  constructor(failure: PhotoImportFailure, cause?: unknown) {
    super(`Photo import failed with failure "${failure}".`, { cause });
    this.name = 'PhotoImportError';
    this.failure = failure;
  }
}
