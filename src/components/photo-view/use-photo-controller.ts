import { useEffect, useMemo, useRef } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { PhotoPoint, Size } from '@/domain/photo/raster';
import {
  clampPhotoPoint,
  clampViewPoint,
  convertPhotoToViewPoint,
  convertViewToPhotoPoint,
  fitViewport,
  panViewport,
  zoomViewport,
  type PhotoLayout,
  type ViewPoint,
  type Viewport,
} from '@/domain/photo/viewport';

import { useMeasuredSize } from '../use-measured-size';

const MIN_VIEW_HEIGHT = 200;
const MAX_WINDOW_HEIGHT_SHARE = 0.44;
const LOUPE_TIMEOUT_MS = 1500;

export interface PhotoMarker extends PhotoPoint {
  id: string;
  /** One or two characters. */
  text: string;
  /** The accessible name. */
  label: string;
  hex: string;
}

/** The point that the loupe shows. */
export interface PhotoFocus {
  point: PhotoPoint;
  /** The position that the loupe keeps clear of. */
  finger: ViewPoint;
  /** The marker to draw at `point`, which is ahead of its stored position. */
  markerId: string | null;
  isDragging: boolean;
}

interface PhotoHandlers {
  onPlace(point: PhotoPoint): void;
  onSelectMarker(markerId: string): void;
  onMoveMarker(markerId: string, point: PhotoPoint): void;
}

/** The state and the operations that gestures, buttons and accessibility actions share. */
export interface PhotoController {
  layout: PhotoLayout;
  handleLayout(event: LayoutChangeEvent): void;
  viewport: SharedValue<Viewport>;
  focus: SharedValue<PhotoFocus | null>;
  /** Moves the marker to `point`, or places a new one if `markerId` is null, and shows the loupe. */
  commitPoint(markerId: string | null, point: PhotoPoint): void;
  selectMarker(marker: PhotoMarker): void;
  placeAtCenter(): void;
  /** Zooms about `marker`, or about the center of the view. */
  zoomView(factor: number, marker?: PhotoMarker): void;
  /** Moves `marker` by `shift`, or without one moves the view that way over the photo. */
  moveByShift(shift: ViewPoint, marker?: PhotoMarker): void;
}

function usePhotoLayout({ width, height }: Size): Pick<PhotoController, 'layout' | 'handleLayout'> {
  const windowSize = useWindowDimensions();
  const [measuredSize, handleLayout] = useMeasuredSize();
  const viewWidth = measuredSize?.width ?? windowSize.width;
  const fittedHeight = Math.min(
    (viewWidth * height) / width,
    windowSize.height * MAX_WINDOW_HEIGHT_SHARE,
  );
  const viewHeight = Math.ceil(Math.max(MIN_VIEW_HEIGHT, fittedHeight));
  const layout = useMemo(
    () => ({ photoSize: { width, height }, viewSize: { width: viewWidth, height: viewHeight } }),
    [width, height, viewWidth, viewHeight],
  );
  return { layout, handleLayout };
}

export function usePhotoController(photoSize: Size, handlers: PhotoHandlers): PhotoController {
  const { layout, handleLayout } = usePhotoLayout(photoSize);
  const viewport = useSharedValue(fitViewport(layout));
  const focus = useSharedValue<PhotoFocus | null>(null);
  const loupeTimeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const viewCenter = { x: layout.viewSize.width / 2, y: layout.viewSize.height / 2 };

  useEffect(() => viewport.set(fitViewport(layout)), [layout, viewport]);
  useEffect(() => () => clearTimeout(loupeTimeoutRef.current), []);

  const getViewPoint = (point: PhotoPoint): ViewPoint =>
    convertPhotoToViewPoint(point, viewport.get(), layout.photoSize);
  const getPhotoPoint = (point: ViewPoint): PhotoPoint =>
    clampPhotoPoint(convertViewToPhotoPoint(point, viewport.get(), layout.photoSize));

  /** Shows the loupe for a moment, first panning if `point` is out of view. */
  function showPoint(markerId: string | null, point: PhotoPoint): void {
    // A new drag can start on the UI thread before the last gesture's result arrives here.
    if (focus.get()?.isDragging) return;
    const position = getViewPoint(point);
    const finger = clampViewPoint(position, layout.viewSize);
    const shift = { x: finger.x - position.x, y: finger.y - position.y };
    viewport.set(panViewport(viewport.get(), shift, layout));
    focus.set({ markerId, point, finger, isDragging: false });
    clearTimeout(loupeTimeoutRef.current);
    loupeTimeoutRef.current = setTimeout(() => {
      if (!focus.get()?.isDragging) focus.set(null);
    }, LOUPE_TIMEOUT_MS);
  }

  function commitPoint(markerId: string | null, point: PhotoPoint): void {
    showPoint(markerId, point);
    if (markerId === null) handlers.onPlace(point);
    else handlers.onMoveMarker(markerId, point);
  }

  return {
    layout,
    handleLayout,
    viewport,
    focus,
    commitPoint,

    selectMarker({ id, x, y }) {
      showPoint(id, { x, y });
      handlers.onSelectMarker(id);
    },

    placeAtCenter: () => commitPoint(null, getPhotoPoint(viewCenter)),

    zoomView(factor, marker) {
      const center = marker ? clampViewPoint(getViewPoint(marker), layout.viewSize) : viewCenter;
      focus.set(null);
      viewport.set(zoomViewport(viewport.get(), factor, center, layout));
    },

    moveByShift(shift, marker) {
      if (marker) {
        const { x, y } = getViewPoint(marker);
        commitPoint(marker.id, getPhotoPoint({ x: x + shift.x, y: y + shift.y }));
      } else {
        focus.set(null);
        viewport.set(panViewport(viewport.get(), { x: -shift.x, y: -shift.y }, layout));
      }
    },
  };
}
