import { router } from 'expo-router';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { LoadingState } from '@/components/loading-state';
import { Screen } from '@/components/screen';
import { useMeasuredSize } from '@/components/use-measured-size';
import { usePhotoImport } from '@/hooks/use-photo-picking';
import { usePhotos } from '@/hooks/use-photos';
import { useSetting } from '@/hooks/use-settings';

import { ROUTES } from '../routes';
import { PhotoFailureNotice } from '../shared/photo-failure-notice';
import { QueryFallback } from '../shared/query-fallback';
import { OpenPhoto } from './open-photo';

/** A worded button wider than this share of the window would make the title wrap. */
const MAX_BUTTON_WIDTH_SHARE = 0.29;

function HeaderActions({ onPickPhoto }: { onPickPhoto: () => void }): ReactElement {
  const { width } = useWindowDimensions();
  const [buttonSize, handleButtonLayout] = useMeasuredSize();
  const openPhotoList = (): void => router.push(ROUTES.photos);
  return (
    <>
      <IconButton outlined icon={ImagePlus} label="Pick photo" onPress={onPickPhoto} />
      {buttonSize && buttonSize.width > MAX_BUTTON_WIDTH_SHARE * width ? (
        <IconButton outlined icon={Images} label="Photos" onPress={openPhotoList} />
      ) : (
        <View onLayout={handleButtonLayout}>
          <Button
            size="small"
            variant="secondary"
            icon={Images}
            title="Photos"
            onPress={openPhotoList}
          />
        </View>
      )}
    </>
  );
}

export function ReferenceScreen(): ReactElement {
  const photosQuery = usePhotos();
  const lastPhotoId = useSetting('lastPhotoId');
  const photoImport = usePhotoImport();
  const photos = photosQuery.data;
  const photo = photos?.find(({ id }) => id === lastPhotoId) ?? photos?.at(0);

  function renderContent(): ReactElement {
    if (photoImport.isConverting) return <LoadingState label="Preparing your photo…" />;
    if (!photos) return <QueryFallback queries={[photosQuery]} subject="your photos" />;
    if (photo) return <OpenPhoto key={photo.id} photo={photo} />;
    return (
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          illustration="photo"
          title="No reference photo yet"
          message="Pick a photo and tap its colours to find mixes from your own paints."
          action={{ title: 'Pick photo', onPress: photoImport.pickPhoto }}
        />
      </ScrollView>
    );
  }

  return (
    <Screen
      title="Reference"
      scrolls={false}
      actions={photo && <HeaderActions onPickPhoto={photoImport.pickPhoto} />}
    >
      {photoImport.failure && (
        <View className="px-5 pb-3">
          <PhotoFailureNotice picking={photoImport} />
        </View>
      )}
      {renderContent()}
    </Screen>
  );
}
