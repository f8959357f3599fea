import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { usePhotoImport } from '@/hooks/use-photo-picking';
import { usePhotos } from '@/hooks/use-photos';
import { useUpdateSettings } from '@/hooks/use-settings';

import { ROUTES } from '../routes';
import { PickPhotoFooter } from '../shared/pick-photo-footer';
import { QueryFallback } from '../shared/query-fallback';
import { useShowSaveError } from '../shared/use-show-save-error';
import { DeletePhotoSheet } from './delete-photo-sheet';
import { PhotoGrid } from './photo-grid';

function returnToReference(): void {
  router.dismissTo(ROUTES.reference);
}

export function PhotoListScreen(): ReactElement {
  const photosQuery = usePhotos();
  const photoImport = usePhotoImport();
  const { mutate: updateSettings } = useUpdateSettings();
  const showSaveError = useShowSaveError();
  const [deletedPhotoId, setDeletedPhotoId] = useState<string | null>(null);

  function openPhoto(lastPhotoId: string): void {
    updateSettings({ lastPhotoId }, { onSuccess: returnToReference, onError: showSaveError });
  }

  async function pickPhoto(): Promise<void> {
    if (await photoImport.pickPhoto()) returnToReference();
  }

  function renderContent(): ReactElement {
    const photos = photosQuery.data;
    if (!photos) return <QueryFallback queries={[photosQuery]} subject="your photos" />;
    if (photos.length === 0) {
      return (
        <EmptyState
          illustration="photo"
          title="No photos"
          message="Photos you pick are kept here with their samples."
        />
      );
    }
    return <PhotoGrid photos={photos} onOpen={openPhoto} onDelete={setDeletedPhotoId} />;
  }

  return (
    <Screen
      title="Photos"
      onBack={returnToReference}
      scrolls={false}
      footer={<PickPhotoFooter picking={photoImport} onPress={pickPhoto} />}
    >
      {renderContent()}
      <DeletePhotoSheet photoId={deletedPhotoId} onClose={() => setDeletedPhotoId(null)} />
    </Screen>
  );
}
