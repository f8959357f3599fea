import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Rgb } from '@/domain/color/srgb';
import type { Raster } from '@/domain/photo/raster';

import { DIRECTIONS, getStepShift, type Direction } from './directions';
import { MarkerView } from './marker-view';
import { PhotoCanvas } from './photo-canvas';
import { ZOOM_STEP } from './photo-controls';
import { COLOR_FILTER, type PhotoFilter } from './photo-shader';
import type { PhotoController, PhotoMarker } from './use-photo-controller';
import { usePhotoGesture } from './use-photo-gesture';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate', label: 'Pick the centre' },
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
  ...DIRECTIONS.map((name) => ({ name, label: `Look ${name}` })),
];

interface PhotoViewProps {
  /** The accessible name. */
  label: string;
  raster: Raster;
  /** The white correction. Keep its identity stable, as a new array redraws the canvas. */
  gains: Rgb;
  filter?: PhotoFilter;
  /** The edge, in photo pixels, of the area that the loupe outlines. */
  areaSize: number;
  markers: PhotoMarker[];
  selectedMarkerId: string | null;
  controller: PhotoController;
}

/** A photo that zooms and pans, with draggable markers and a loupe. It fills its parent's width. */
export function PhotoView({
  label,
  filter = COLOR_FILTER,
  markers,
  selectedMarkerId,
  controller,
  ...canvasProps
}: PhotoViewProps): ReactElement {
  const { layout, handleLayout, viewport, focus } = controller;
  const gesture = usePhotoGesture(controller, markers);

  function runAction(actionName: string): void {
    if (actionName === 'activate') controller.placeAtCenter();
    else if (actionName === 'zoomIn') controller.zoomView(ZOOM_STEP);
    else if (actionName === 'zoomOut') controller.zoomView(1 / ZOOM_STEP);
    else controller.moveByShift(getStepShift(actionName as Direction, 'view'));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={handleLayout}
        className="overflow-hidden bg-sunken"
        style={{ height: layout.viewSize.height }}
      >
        <View
          accessible
          role="img"
          aria-label={label}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
          className="absolute inset-0"
        >
          <PhotoCanvas
            {...canvasProps}
            filter={filter}
            layout={layout}
            viewport={viewport}
            focus={focus}
          />
        </View>
        {markers.map((marker) => (
          <MarkerView
            key={marker.id}
            marker={marker}
            isSelected={marker.id === selectedMarkerId}
            controller={controller}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
