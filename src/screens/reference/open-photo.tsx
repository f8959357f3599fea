import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { LoadingState } from '@/components/loading-state';
import type { SampledPhoto } from '@/domain/photo/corrected-samples';
import { usePhotoRaster } from '@/hooks/use-photos';

import { DeletePhotoSheet } from './delete-photo-sheet';
import { PhotoWorkspace } from './photo-workspace';

/** Decodes the photo, and shows its workspace or the placeholder for a missing or corrupt file. */
export function OpenPhoto({ photo }: { photo: SampledPhoto }): ReactElement {
  const { data: raster, isError, refetch } = usePhotoRaster(photo.fileUri);
  const [isDeleting, setIsDeleting] = useState(false);

  if (raster) return <PhotoWorkspace photo={photo} raster={raster} />;
  if (!isError) return <LoadingState label="Opening your photo…" />;
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        illustration="error"
        title="This photo can’t be opened"
        message="Its file is missing or damaged. Recipes saved from it are safe."
        action={{ title: 'Delete photo', onPress: () => setIsDeleting(true) }}
      >
        <Button size="small" variant="plain" title="Try again" onPress={refetch} />
      </EmptyState>
      <DeletePhotoSheet
        photoId={isDeleting ? photo.id : null}
        onClose={() => setIsDeleting(false)}
      />
    </ScrollView>
  );
}
