import type { Size } from './raster';
import type { ViewPoint } from './viewport';

export const LOUPE_RADIUS = 48;
/** The distance that the loupe's rim keeps from the center of the touch. */
export const FINGER_CLEARANCE = 36;
const EDGE_INSET = LOUPE_RADIUS + 4;

/**
 * Returns the loupe's center: above `finger`, or swung toward the middle of the view where the top
 * edge leaves no room. It never goes under the hand, except as far as the top edge forces it.
 */
export function getLoupeCenter(finger: ViewPoint, viewSize: Size): ViewPoint {
  'worklet';
  const distance = LOUPE_RADIUS + FINGER_CLEARANCE;
  const y = Math.max(EDGE_INSET, finger.y - distance);
  const sideShift = Math.sqrt(Math.max(0, distance ** 2 - (finger.y - y) ** 2));
  const x = finger.x + (finger.x < viewSize.width / 2 ? sideShift : -sideShift);
  return { x: Math.min(viewSize.width - EDGE_INSET, Math.max(EDGE_INSET, x)), y };
}
