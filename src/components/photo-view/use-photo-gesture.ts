import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampPhotoPoint,
  clampViewPoint,
  convertPhotoToViewPoint,
  convertViewToPhotoPoint,
  isZoomedIn,
  panViewport,
  zoomViewport,
  type ViewPoint,
} from '@/domain/photo/viewport';

import { playHapticTick } from '../haptics';
import type { PhotoController, PhotoMarker } from './use-photo-controller';

const MARKER_TOUCH_RADIUS = 22;
const MIN_DRAG_DISTANCE = 6;
/** A finger that rests before it lifts still places a point. */
const MAX_TAP_DURATION_MS = 10_000;

interface Grab {
  markerId: string | null;
  /** From the finger to the marker, so that the marker does not jump when the drag starts. */
  offset: ViewPoint;
}

const NO_GRAB: Grab = { markerId: null, offset: { x: 0, y: 0 } };

/**
 * Tap places a point or selects a marker. One finger drags a marker, pans a zoomed photo, or
 * carries the loupe over an unzoomed one and places a point where it lifts. Two fingers zoom.
 */
export function usePhotoGesture(
  { layout, viewport, focus, commitPoint, selectMarker }: PhotoController,
  markers: PhotoMarker[],
): ComposedGesture {
  const { photoSize, viewSize } = layout;
  const grab = useSharedValue(NO_GRAB);
  const pinchCenter = useSharedValue<ViewPoint>({ x: 0, y: 0 });

  const findMarker = (touch: ViewPoint): PhotoMarker | null => {
    'worklet';
    let nearestMarker = null;
    let nearestDistance = MARKER_TOUCH_RADIUS;
    for (const marker of markers) {
      const { x, y } = convertPhotoToViewPoint(marker, viewport.get(), photoSize);
      const distance = Math.hypot(x - touch.x, y - touch.y);
      if (distance <= nearestDistance) {
        nearestMarker = marker;
        nearestDistance = distance;
      }
    }
    return nearestMarker;
  };

  const dragTo = (touch: ViewPoint): void => {
    'worklet';
    const { markerId, offset } = grab.get();
    const position = clampViewPoint({ x: touch.x + offset.x, y: touch.y + offset.y }, viewSize);
    const point = clampPhotoPoint(convertViewToPhotoPoint(position, viewport.get(), photoSize));
    focus.set({ markerId, point, finger: clampViewPoint(touch, viewSize), isDragging: true });
  };

  const tap = Gesture.Tap()
    .withTestId('photo-tap')
    .maxDistance(2 * MIN_DRAG_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onStart((touch) => {
      const marker = findMarker(touch);
      const point = convertViewToPhotoPoint(touch, viewport.get(), photoSize);
      const isOnPhoto = Math.min(point.x, point.y) >= 0 && Math.max(point.x, point.y) <= 1;
      if (marker) scheduleOnRN(selectMarker, marker);
      else if (isOnPhoto) scheduleOnRN(commitPoint, null, point);
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin((touch) => {
      const marker = findMarker(touch);
      if (!marker) return grab.set(NO_GRAB);
      const { x, y } = convertPhotoToViewPoint(marker, viewport.get(), photoSize);
      grab.set({ markerId: marker.id, offset: { x: x - touch.x, y: y - touch.y } });
    })
    .onStart((touch) => {
      const dragsPoint = grab.get().markerId !== null || !isZoomedIn(viewport.get(), layout);
      if (touch.numberOfPointers > 1 || !dragsPoint) return focus.set(null);
      dragTo(touch);
      scheduleOnRN(playHapticTick);
    })
    .onChange((touch) => {
      if (touch.numberOfPointers > 1) focus.set(null);
      if (focus.get()?.isDragging) return dragTo(touch);
      viewport.set(panViewport(viewport.get(), { x: touch.changeX, y: touch.changeY }, layout));
    })
    .onEnd((_, isCompleted) => {
      const dragged = focus.get();
      if (!dragged?.isDragging) return;
      if (!isCompleted) return focus.set(null);
      focus.set({ ...dragged, isDragging: false });
      scheduleOnRN(commitPoint, dragged.markerId, dragged.point);
    });

  // A touch is relative to the view on every platform, which the pinch's own focal point is not.
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches: [first, second] }) => {
      if (second) pinchCenter.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    })
    .onStart(() => focus.set(null))
    .onChange(({ scaleChange }) => {
      viewport.set(zoomViewport(viewport.get(), scaleChange, pinchCenter.get(), layout));
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
