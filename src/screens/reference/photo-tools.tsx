import Move from 'lucide-react-native/icons/move';
import Pipette from 'lucide-react-native/icons/pipette';
import Undo2 from 'lucide-react-native/icons/undo-2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { PhotoControls } from '@/components/photo-view/photo-controls';
import type { PhotoController } from '@/components/photo-view/use-photo-controller';

import type { Sampling } from './use-sampling';

interface PhotoToolsProps {
  sampling: Sampling;
  controller: PhotoController;
  hasWhitePoint: boolean;
}

export function PhotoTools({ sampling, controller, hasWhitePoint }: PhotoToolsProps): ReactElement {
  const [showsControls, setShowsControls] = useState(false);
  const selectedMarker = sampling.markers.find(({ id }) => id === sampling.selectedMarkerId);
  const toolProps = { size: 'small', variant: 'secondary', className: 'grow !px-2' } as const;

  return (
    <View className="gap-2">
      {sampling.isChoosingWhite ? (
        <Notice
          icon={Pipette}
          title="Tap something you know is white"
          message="Snow, a cloud or a white wall. The photo and its samples are corrected for dim or tinted light."
        >
          <Button
            size="small"
            variant="secondary"
            title="Cancel"
            onPress={() => sampling.setIsChoosingWhite(false)}
          />
        </Notice>
      ) : (
        <View className="flex-row flex-wrap items-center gap-2">
          <Button
            {...toolProps}
            icon={WandSparkles}
            title="Suggest colours"
            onPress={sampling.suggestColors}
          />
          {hasWhitePoint ? (
            <Button
              {...toolProps}
              icon={Undo2}
              title="Undo white"
              onPress={sampling.removeWhitePoint}
            />
          ) : (
            <Button
              {...toolProps}
              icon={Pipette}
              title="Set white"
              onPress={() => sampling.setIsChoosingWhite(true)}
            />
          )}
          <IconButton
            outlined
            icon={showsControls ? X : Move}
            label={`${showsControls ? 'Hide' : 'Show'} zoom and move buttons`}
            onPress={() => setShowsControls(!showsControls)}
          />
        </View>
      )}
      {showsControls && <PhotoControls controller={controller} selectedMarker={selectedMarker} />}
    </View>
  );
}
