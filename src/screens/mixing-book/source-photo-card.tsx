import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useSampleSource } from '@/hooks/use-photos';
import { useUpdateSettings } from '@/hooks/use-settings';
import { PhotoThumbnail } from '../shared/photo-thumbnail';
import { useOpenTab } from '../shared/use-open-tab';
import { useShowSaveError } from '../shared/use-show-save-error';
import { formatRecipeDate } from './format-recipe-date';

/** The photo that a recipe's target was sampled from. It opens in Reference. */
export function SourcePhotoCard({ sampleId }: { sampleId: string }): ReactElement | null {
  const source = useSampleSource(sampleId).data;
  const { mutate: updateSettings } = useUpdateSettings();
  const openTab = useOpenTab();
  const showSaveError = useShowSaveError();
  if (!source) return null;
  const { photo, sample } = source;

  function openPhoto(): void {
    updateSettings(
      { lastPhotoId: photo.id },
      {
        onSuccess: () => openTab('reference'),
        onError: showSaveError,
      },
    );
  }

  return (
    <TouchableCard
      label={`From your photo, sample ${sample.number}`}
      accessibilityHint="Opens the photo in Reference"
      onPress={openPhoto}
      className="flex-row items-center gap-3 py-2 pl-2 pr-3"
    >
      <PhotoThumbnail photo={photo} mark={sample} className="h-20 w-28" />
      <View className="flex-1">
        <Text variant="labelStrong">From your photo</Text>
        <Text variant="caption" tone="muted">
          Sample {sample.number} · {formatRecipeDate(photo.createdAt)}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="muted" />
    </TouchableCard>
  );
}
