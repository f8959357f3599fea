import { convertHexToLch, convertLabToHex, convertHexToLab } from '@/domain/color/lab';
import { convertHexToRgb, type Rgb } from '@/domain/color/srgb';
import { convertHueToAngle } from './wheel-geometry';

export const DAB_COUNT = 24;

/** Clockwise from the top. Each name stands at its color's hue, and the dabs blend between them. */
const NAMED_HUES = [
  { name: 'Yellow', hex: '#F6DC2A' },
  { name: 'Orange', hex: '#F28C28' },
  { name: 'Red', hex: '#DB3A3C' },
  { name: 'Magenta', hex: '#CC3D8F' },
  { name: 'Violet', hex: '#7D4BB0' },
  { name: 'Blue', hex: '#2178C4' },
  { name: 'Turquoise', hex: '#1CA7AB' },
  { name: 'Green', hex: '#3FA34D' },
];

export interface HueAnchor {
  name: string;
  hex: string;
  /** Degrees clockwise from the top of the wheel. */
  angle: number;
}

export function listHueAnchors(): HueAnchor[] {
  return NAMED_HUES.map(({ name, hex }) => ({
    name,
    hex,
    angle: convertHueToAngle(convertHexToLch(hex).hue),
  }));
}

function measureClockwise(startAngle: number, endAngle: number): number {
  return (endAngle - startAngle + 360) % 360;
}

function blendAnchors(anchors: HueAnchor[], angle: number): Rgb {
  const distances = anchors.map((anchor) => measureClockwise(anchor.angle, angle));
  const startIndex = distances.indexOf(Math.min(...distances));
  const start = anchors[startIndex];
  const end = anchors[(startIndex + 1) % anchors.length];
  const fraction = distances[startIndex] / measureClockwise(start.angle, end.angle);
  const endLab = convertHexToLab(end.hex);
  const [lightness, a, b] = convertHexToLab(start.hex).map(
    (value, axis) => value + (endLab[axis] - value) * fraction,
  );
  return convertHexToRgb(convertLabToHex([lightness, a, b]));
}

/** Returns one row with a pixel for each dab, clockwise from the top. */
export function createDabPixels(): Rgb[][] {
  const anchors = listHueAnchors();
  return [
    Array.from({ length: DAB_COUNT }, (_, index) =>
      blendAnchors(anchors, (360 * index) / DAB_COUNT),
    ),
  ];
}
