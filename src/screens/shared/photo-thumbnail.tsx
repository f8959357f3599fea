import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import type { ReferencePhoto } from '@/domain/photo';
import type { PhotoPoint } from '@/domain/photo/raster';
import { usePhotoUri } from '@/hooks/use-photos';

interface PhotoThumbnailProps {
  photo: ReferencePhoto;
  /** A point to ring, such as a sample. The crop always includes it. */
  mark?: PhotoPoint;
  /** Must set the size. */
  className: string;
}

/** A cropped, reduced copy of a photo, or a placeholder if its file is missing or corrupt. */
export function PhotoThumbnail({ photo, mark, className }: PhotoThumbnailProps): ReactElement {
  const { data: uri, isError } = usePhotoUri(photo.fileUri);
  const [failedUri, setFailedUri] = useState<string>();
  const isUnavailable = isError || uri === null || (uri !== undefined && uri === failedUri);
  // Aligning by percentages puts the photo's point at the same percentages of the view.
  const position = {
    left: `${100 * (mark?.x ?? 0.5)}%`,
    top: `${100 * (mark?.y ?? 0.5)}%`,
  } as const;

  return (
    <View
      accessible
      role="img"
      aria-label={isUnavailable ? 'Photo missing' : 'Reference photo'}
      className={`items-center justify-center overflow-hidden rounded-swatch bg-sunken ${className}`}
    >
      {isUnavailable && <Icon icon={ImageOff} size={24} tone="muted" />}
      {uri && !isUnavailable && (
        <>
          <Image
            source={{ uri }}
            accessibilityLabel="Reference photo"
            style={StyleSheet.absoluteFill}
            contentPosition={position}
            // iOS otherwise decodes at full size first, and a disk cache would outlive a deletion.
            enforceEarlyResizing
            cachePolicy="memory"
            recyclingKey={photo.id}
            onError={() => setFailedUri(uri)}
          />
          {mark && (
            <View
              className="absolute -ml-2 -mt-2 h-4 w-4 rounded-full border-2 border-white"
              style={{ ...position, boxShadow: '0 0 2px rgba(0, 0, 0, 0.8)' }}
            />
          )}
        </>
      )}
    </View>
  );
}
