import {
  computeChromaScale,
  computeHueDifference,
  computeHueScale,
  computeLightnessScale,
} from '../color/delta-e-2000';
import { convertHexToHsv } from '../color/hsv';
import { convertHexToLch } from '../color/lab';

/** HSV hues in degrees. Lab hue would call pure blue violet. */
const NAMED_HUES = [
  { name: 'red', hue: 0 },
  { name: 'yellow', hue: 55 },
  { name: 'green', hue: 125 },
  { name: 'blue', hue: 225 },
  { name: 'violet', hue: 285 },
] as const;

type HueName = (typeof NAMED_HUES)[number]['name'];
export type ColorQuality = 'light' | 'dark' | 'bright' | 'dull' | HueName;

export const COMPARATIVES: Record<ColorQuality, string> = {
  light: 'lighter',
  dark: 'darker',
  bright: 'brighter',
  dull: 'greyer',
  red: 'redder',
  yellow: 'yellower',
  green: 'greener',
  blue: 'bluer',
  violet: 'more violet',
};

export interface ColorDifference {
  /** What the color has more of than the reference. */
  quality: ColorQuality;
  /** Non-negative, in approximate CIEDE2000 units. */
  size: number;
}

/** Returns the angle between two hues, from 0 to 180 degrees. */
function computeHueAngle(firstHue: number, secondHue: number): number {
  return 180 - Math.abs(Math.abs(firstHue - secondHue) - 180);
}

/** Returns the named hue nearest to `hex` among those that it is nearer to than `referenceHex`. */
function findHueBias(hex: string, referenceHex: string): HueName {
  const { hue } = convertHexToHsv(hex);
  const referenceHue = convertHexToHsv(referenceHex).hue;
  const nearestFirst = [...NAMED_HUES].sort(
    (first, second) => computeHueAngle(hue, first.hue) - computeHueAngle(hue, second.hue),
  );
  const bias = nearestFirst.find(
    (named) => computeHueAngle(hue, named.hue) < computeHueAngle(referenceHue, named.hue),
  );
  return (bias ?? nearestFirst[0]).name;
}

/** Returns how `hex` differs from `referenceHex` in lightness, chroma and hue, in that order. */
export function listColorDifferences(hex: string, referenceHex: string): ColorDifference[] {
  const color = convertHexToLch(hex);
  const reference = convertHexToLch(referenceHex);
  const meanLightness = (color.lightness + reference.lightness) / 2;
  const meanChroma = (color.chroma + reference.chroma) / 2;
  const hueAngle = computeHueAngle(color.hue, reference.hue);
  return [
    {
      quality: color.lightness > reference.lightness ? 'light' : 'dark',
      size: Math.abs(color.lightness - reference.lightness) / computeLightnessScale(meanLightness),
    },
    {
      quality: color.chroma > reference.chroma ? 'bright' : 'dull',
      size: Math.abs(color.chroma - reference.chroma) / computeChromaScale(meanChroma),
    },
    {
      quality: findHueBias(hex, referenceHex),
      size:
        computeHueDifference(color.chroma, reference.chroma, hueAngle) /
        computeHueScale(meanChroma, 1),
    },
  ];
}

export function sortBySize(differences: readonly ColorDifference[]): ColorDifference[] {
  return [...differences].sort((first, second) => second.size - first.size);
}
