import type { ViewPoint } from '@/domain/photo/viewport';

const UNIT_SHIFTS = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

export type Direction = keyof typeof UNIT_SHIFTS;

export const DIRECTIONS = Object.keys(UNIT_SHIFTS) as Direction[];

const MARKER_STEP = 8;
const PAN_STEP = 48;

/** Returns how far one button press or accessibility action moves a marker or the view. */
export function getStepShift(direction: Direction, target: 'marker' | 'view'): ViewPoint {
  const distance = target === 'marker' ? MARKER_STEP : PAN_STEP;
  return { x: UNIT_SHIFTS[direction].x * distance, y: UNIT_SHIFTS[direction].y * distance };
}
