import { format } from 'date-fns/format';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TouchableCard } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import type { SampledPhoto } from '@/domain/photo/corrected-samples';

import { PhotoThumbnail } from '../shared/photo-thumbnail';

interface PhotoCardProps {
  photo: SampledPhoto;
  onOpen: () => void;
  onDelete: () => void;
}

function formatSampleCount(sampleCount: number): string {
  if (sampleCount === 0) return 'No samples';
  return sampleCount === 1 ? '1 sample' : `${sampleCount} samples`;
}

export function PhotoCard({ photo, onOpen, onDelete }: PhotoCardProps): ReactElement {
  const countText = formatSampleCount(photo.samples.length);
  const dateText = format(photo.createdAt, 'd MMM yyyy');
  const name = `photo of ${dateText}, ${countText}`;

  return (
    <View className="flex-1">
      <TouchableCard label={`Open ${name}`} onPress={onOpen} className="grow p-2">
        <PhotoThumbnail photo={photo} className="aspect-[4/3] w-full" />
        <View className="mt-1.5 h-2 flex-row overflow-hidden rounded-full bg-sunken">
          {photo.samples.map(({ id, hex }) => (
            <View key={id} className="flex-1" style={{ backgroundColor: hex }} />
          ))}
        </View>
        <View className="px-1 pt-2">
          <Text variant="labelStrong" tabular>
            {countText}
          </Text>
          <Text variant="caption" tone="muted" className="pr-8">
            {dateText}
          </Text>
        </View>
      </TouchableCard>
      <IconButton
        icon={Trash2}
        tone="muted"
        label={`Delete ${name}`}
        onPress={onDelete}
        className="absolute bottom-0 right-0"
      />
    </View>
  );
}
