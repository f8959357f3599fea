import { FlashList } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { SampledPhoto } from '@/domain/photo/corrected-samples';
import { PhotoCard } from './photo-card';

const MIN_COLUMN_WIDTH = 155;
const MAX_COLUMN_COUNT = 4;
/** With each cell's own 4 points, this makes the 20-point margin. */
const LIST_CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 8 };

interface PhotoGridProps {
  photos: SampledPhoto[];
  onOpen: (photoId: string) => void;
  onDelete: (photoId: string) => void;
}

export const PhotoGrid = memo(function PhotoGrid({
  photos,
  onOpen,
  onDelete,
}: PhotoGridProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  return (
    <FlashList
      data={photos}
      numColumns={Math.max(1, Math.min(MAX_COLUMN_COUNT, fittingCount))}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={LIST_CONTENT_STYLE}
      renderItem={({ item }) => (
        <View className="flex-1 p-1">
          <PhotoCard
            photo={item}
            onOpen={() => onOpen(item.id)}
            onDelete={() => onDelete(item.id)}
          />
        </View>
      )}
    />
  );
});
