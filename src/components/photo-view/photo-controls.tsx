import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Crosshair from 'lucide-react-native/icons/crosshair';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../card';
import { IconButton } from '../icon-button';
import { Text } from '../text';
import { DIRECTIONS, getStepShift } from './directions';
import type { PhotoController, PhotoMarker } from './use-photo-controller';

export const ZOOM_STEP = 2;

const ARROW_ICONS = { left: ArrowLeft, up: ArrowUp, down: ArrowDown, right: ArrowRight };

interface PhotoControlsProps {
  controller: PhotoController;
  /** The arrows move this marker, or the view if there is none. */
  selectedMarker: PhotoMarker | undefined;
}

/** A button for each of PhotoView's gestures. */
export function PhotoControls({ controller, selectedMarker }: PhotoControlsProps): ReactElement {
  const { zoomView, moveByShift, placeAtCenter } = controller;
  return (
    <Card className="px-1 pb-2 pt-1">
      <View className="flex-row flex-wrap justify-evenly">
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoomView(1 / ZOOM_STEP, selectedMarker)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => zoomView(ZOOM_STEP, selectedMarker)}
        />
        {DIRECTIONS.map((direction) => (
          <IconButton
            key={direction}
            icon={ARROW_ICONS[direction]}
            label={`Move ${direction}`}
            onPress={() =>
              moveByShift(
                getStepShift(direction, selectedMarker ? 'marker' : 'view'),
                selectedMarker,
              )
            }
          />
        ))}
        <IconButton icon={Crosshair} label="Pick the centre" onPress={placeAtCenter} />
      </View>
      <Text variant="caption" tone="muted" className="px-2 text-center">
        {selectedMarker
          ? `Arrows move marker ${selectedMarker.text}`
          : 'Arrows move around the zoomed photo'}
      </Text>
    </Card>
  );
}
