import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { useShowToast } from '@/components/toast';
import { getSaveErrorMessage } from '@/domain/rule-error';
import { usePhotoImport } from '@/hooks/use-photo-picking';
import { usePhotos } from '@/hooks/use-photos';
import { useUpdateSettings } from '@/hooks/use-settings';

import { ROUTES } from '../routes';
import { PickPhotoFooter } from '../shared/pick-photo-footer';
import { QueryFallback } from '../shared/query-fallback';
import { DeletePhotoSheet } from './delete-photo-sheet';
import { PhotoCard } from './photo-card';

const MIN_COLUMN_WIDTH = 155;
const MAX_COLUMN_COUNT = 4;
/** With each cell's own 4 points, this makes the 20-point margin. */
const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 8 };

function returnToReference(): void {
  router.dismissTo(ROUTES.reference);
}

export function PhotoListScreen(): ReactElement {
  const photosQuery = usePhotos();
  const photoImport = usePhotoImport();
  const { mutate: updateSettings } = useUpdateSettings();
  const showToast = useShowToast();
  const [deletedPhotoId, setDeletedPhotoId] = useState<string | null>(null);
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount));

  function openPhoto(lastPhotoId: string): void {
    const onError = (error: Error): void => showToast({ message: getSaveErrorMessage(error) });
    updateSettings({ lastPhotoId }, { onSuccess: returnToReference, onError });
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
    return (
      <FlashList
        data={photos}
        numColumns={columnCount}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item }) => (
          <View className="flex-1 p-1">
            <PhotoCard
              photo={item}
              onOpen={() => openPhoto(item.id)}
              onDelete={() => setDeletedPhotoId(item.id)}
            />
          </View>
        )}
      />
    );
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
