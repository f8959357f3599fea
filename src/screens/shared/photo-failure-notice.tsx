import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import {
  MAX_PHOTO_MEGABYTES,
  MAX_PHOTO_MEGAPIXELS,
  type PhotoImportFailure,
} from '@/domain/photo/photo-import';
import type { PhotoPicking } from '@/hooks/use-photo-picking';

const FAILURE_TEXTS: Record<PhotoImportFailure, { title: string; message: string }> = {
  permissionDenied: {
    title: 'Photo access is off',
    message: 'Allow photos in Settings to pick one. Your photos never leave this device.',
  },
  fileTooLarge: {
    title: 'That photo is too large',
    message: `The file is over ${MAX_PHOTO_MEGABYTES} MB. Pick a smaller copy.`,
  },
  tooManyPixels: {
    title: 'That photo is too large',
    message: `It has over ${MAX_PHOTO_MEGAPIXELS} megapixels. Crop it or pick a smaller copy.`,
  },
  unreadable: {
    title: 'Couldn’t open that photo',
    message: 'It may be damaged, or not downloaded to this device. Pick another.',
  },
  writeFailed: {
    title: "Couldn't save – try again",
    message: 'The photo wasn’t added. Check that the device has some free space.',
  },
};

/** Explains why the last pick failed. Renders nothing if it did not. */
export function PhotoFailureNotice({
  picking,
}: {
  picking: PhotoPicking<unknown>;
}): ReactElement | null {
  const { failure, openSettings, clearFailure } = picking;
  if (!failure) return null;
  return (
    <Notice isError {...FAILURE_TEXTS[failure]}>
      {failure === 'permissionDenied' && (
        <Button size="small" title="Open Settings" onPress={openSettings} />
      )}
      <Button size="small" variant="secondary" title="Dismiss" onPress={clearFailure} />
    </Notice>
  );
}
