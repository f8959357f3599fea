import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { convertHexToLab } from '@/domain/color/lab';
import { getLoupeCenter, LOUPE_RADIUS } from '@/domain/photo/loupe-position';
import { convertPhotoToViewPoint } from '@/domain/photo/viewport';

import { Text } from '../text';
import { DIRECTIONS, getStepShift, type Direction } from './directions';
import type { PhotoController, PhotoMarker } from './use-photo-controller';

const MARKER_RADIUS = 14;
const SELECTED_SCALE = 1.2;
/** Black and white text have equal contrast, 4.58, on a color of this L*. */
const CONTRAST_MIDPOINT_LIGHTNESS = 49.4;
const MOVE_ACTIONS = DIRECTIONS.map((name) => ({ name, label: `Move ${name}` }));

interface MarkerViewProps {
  marker: PhotoMarker;
  isSelected: boolean;
  controller: PhotoController;
}

export function MarkerView({ marker, isSelected, controller }: MarkerViewProps): ReactElement {
  const { layout, viewport, focus, moveByShift } = controller;
  const isLight = convertHexToLab(marker.hex)[0] > CONTRAST_MIDPOINT_LIGHTNESS;

  const position = useDerivedValue(() => {
    const focused = focus.get();
    const point = focused?.markerId === marker.id ? focused.point : marker;
    return convertPhotoToViewPoint(point, viewport.get(), layout.photoSize);
  });
  // A derived number notifies only when it changes, so a marker at rest gets no style updates.
  const x = useDerivedValue(() => position.get().x);
  const y = useDerivedValue(() => position.get().y);
  // The loupe is drawn on the canvas, under the markers, so those that it meets are hidden.
  const opacity = useDerivedValue(() => {
    const finger = focus.get()?.finger;
    if (!finger) return 1;
    const loupe = getLoupeCenter(finger, layout.viewSize);
    const distance = Math.hypot(loupe.x - x.get(), loupe.y - y.get());
    return distance < LOUPE_RADIUS + MARKER_RADIUS ? 0 : 1;
  });
  const positionStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [
      { translateX: x.get() - MARKER_RADIUS },
      { translateY: y.get() - MARKER_RADIUS },
      { scale: isSelected ? SELECTED_SCALE : 1 },
    ],
  }));

  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top: 0 }, positionStyle]}>
      <View
        accessible
        role="img"
        aria-label={marker.label}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveByShift(getStepShift(nativeEvent.actionName as Direction, 'marker'), marker)
        }
        className="items-center justify-center rounded-full border-[2.5px] border-white"
        style={{
          width: 2 * MARKER_RADIUS,
          height: 2 * MARKER_RADIUS,
          backgroundColor: marker.hex,
          boxShadow: '0 0 3px rgba(0, 0, 0, 0.6)',
        }}
      >
        <Text
          variant="micro"
          maxFontSizeMultiplier={1.2}
          style={{ color: isLight ? '#000000' : '#FFFFFF' }}
        >
          {marker.text}
        </Text>
      </View>
    </Animated.View>
  );
}
