import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import type { PhotoPicking } from '@/hooks/use-photo-picking';

import { PhotoFailureNotice } from './photo-failure-notice';

interface PickPhotoFooterProps {
  picking: PhotoPicking<unknown>;
  onPress: () => void;
}

/** A screen's main "Pick photo" button, under the reason that the last pick failed. */
export function PickPhotoFooter({ picking, onPress }: PickPhotoFooterProps): ReactElement {
  return (
    <>
      <PhotoFailureNotice picking={picking} />
      <Button
        icon={ImagePlus}
        title={picking.isConverting ? 'Preparing your photo…' : 'Pick photo'}
        busy={picking.isConverting}
        onPress={onPress}
      />
    </>
  );
}
