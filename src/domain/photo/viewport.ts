import { getPixelIndex, type PhotoPoint, type Size } from './raster';

/** A position in the photo view, in layout points from its top left corner. */
export interface ViewPoint {
  x: number;
  y: number;
}

export interface PhotoLayout {
  photoSize: Size;
  viewSize: Size;
}

/** Where the photo lies in the view: its top left corner, and layout points per photo pixel. */
export interface Viewport extends ViewPoint {
  scale: number;
}

/** The largest zoom, as a multiple of the scale that fits the whole photo. */
const MAX_ZOOM = 16;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

function computeFitScale({ photoSize, viewSize }: PhotoLayout): number {
  'worklet';
  return Math.min(viewSize.width / photoSize.width, viewSize.height / photoSize.height);
}

/** Centers content that is shorter than the view, and leaves no gap beside longer content. */
function clampOffset(offset: number, contentLength: number, viewLength: number): number {
  'worklet';
  const slack = viewLength - contentLength;
  return slack >= 0 ? slack / 2 : clamp(offset, slack, 0);
}

export function panViewport(viewport: Viewport, shift: ViewPoint, layout: PhotoLayout): Viewport {
  'worklet';
  const { photoSize, viewSize } = layout;
  return {
    scale: viewport.scale,
    x: clampOffset(viewport.x + shift.x, photoSize.width * viewport.scale, viewSize.width),
    y: clampOffset(viewport.y + shift.y, photoSize.height * viewport.scale, viewSize.height),
  };
}

export function fitViewport(layout: PhotoLayout): Viewport {
  'worklet';
  return panViewport({ x: 0, y: 0, scale: computeFitScale(layout) }, { x: 0, y: 0 }, layout);
}

/** Multiplies the scale by `factor`, keeping the part of the photo under `focus` where it is. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  focus: ViewPoint,
  layout: PhotoLayout,
): Viewport {
  'worklet';
  const fitScale = computeFitScale(layout);
  const scale = clamp(viewport.scale * factor, fitScale, fitScale * MAX_ZOOM);
  const growth = scale / viewport.scale - 1;
  const shift = { x: (viewport.x - focus.x) * growth, y: (viewport.y - focus.y) * growth };
  return panViewport({ x: viewport.x, y: viewport.y, scale }, shift, layout);
}

export function convertPhotoToViewPoint(
  point: PhotoPoint,
  viewport: Viewport,
  photoSize: Size,
): ViewPoint {
  'worklet';
  return {
    x: viewport.x + point.x * photoSize.width * viewport.scale,
    y: viewport.y + point.y * photoSize.height * viewport.scale,
  };
}

/** The result lies outside 0–1 if `point` is beside the photo. */
export function convertViewToPhotoPoint(
  point: ViewPoint,
  viewport: Viewport,
  photoSize: Size,
): PhotoPoint {
  'worklet';
  return {
    x: (point.x - viewport.x) / (photoSize.width * viewport.scale),
    y: (point.y - viewport.y) / (photoSize.height * viewport.scale),
  };
}

export function clampPhotoPoint(point: PhotoPoint): PhotoPoint {
  'worklet';
  return { x: clamp(point.x, 0, 1), y: clamp(point.y, 0, 1) };
}

export function clampViewPoint(point: ViewPoint, viewSize: Size): ViewPoint {
  'worklet';
  return { x: clamp(point.x, 0, viewSize.width), y: clamp(point.y, 0, viewSize.height) };
}

/** Returns the viewport that draws the center of the pixel under `point` at (0, 0). */
export function centerViewportOnPixel(point: PhotoPoint, scale: number, photoSize: Size): Viewport {
  'worklet';
  return {
    scale,
    x: -(getPixelIndex(point.x, photoSize.width) + 0.5) * scale,
    y: -(getPixelIndex(point.y, photoSize.height) + 0.5) * scale,
  };
}

export function isZoomedIn(viewport: Viewport, layout: PhotoLayout): boolean {
  'worklet';
  return viewport.scale > 1.01 * computeFitScale(layout);
}
