import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { useSampleSource } from '@/hooks/use-photos';
import { PhotoThumbnail } from '../shared/photo-thumbnail';
import { formatRecipeDate } from './format-recipe-date';

export function SourcePhotoCard({ sampleId }: { sampleId: string }): ReactElement | null {
  const source = useSampleSource(sampleId).data;
  if (!source) return null;
  const { photo, sample } = source;
  return (
    <Card className="flex-row flex-wrap items-center gap-3 p-3">
      <PhotoThumbnail photo={photo} mark={sample} className="h-24 w-32" />
      <View className="shrink">
        <Text variant="labelStrong">From your photo</Text>
        <Text variant="caption" tone="muted">
          Sample {sample.number} · {formatRecipeDate(photo.createdAt)}
        </Text>
      </View>
    </Card>
  );
}
