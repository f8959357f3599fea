import { convertHexToLch, type Lch } from '../color/lab';
import { isUltramarinePaint } from '../mixing/spectral/undertone';
import type { Paint } from '../paint';

/** In the order of a maker's color chart: round the wheel from yellow, then earths and neutrals. */
export const HUE_FAMILIES = [
  'yellow',
  'orange',
  'red',
  'pink',
  'violet',
  'blue',
  'turquoise',
  'green',
  'earth',
  'neutral',
] as const;
export type HueFamily = (typeof HUE_FAMILIES)[number];

type ClassifiablePaint = Pick<Paint, 'hex' | 'pigments'>;

/** The CIELAB hue angle, in degrees, between green and yellow. The wheel starts here. */
const WHEEL_START_HUE = 108;

/** Each sector runs from `minHue` up to the `minHue` of the sector before it. */
const HUE_SECTORS: readonly { family: HueFamily; minHue: number }[] = [
  { family: 'pink', minHue: 338 },
  { family: 'violet', minHue: 302 },
  { family: 'blue', minHue: 226 },
  { family: 'turquoise', minHue: 174 },
  { family: 'green', minHue: WHEEL_START_HUE },
  { family: 'yellow', minHue: 66 },
  { family: 'orange', minHue: 43 },
  { family: 'red', minHue: 17 },
  { family: 'pink', minHue: 0 },
];

const MAX_NEUTRAL_CHROMA = 10;
/** A dark umber has little chroma at full strength, yet it is still a brown. */
const MAX_NEUTRAL_EARTH_CHROMA = 5;
const MIN_OLIVE_HUE = 90;
const MAX_OLIVE_LIGHTNESS = 75;
const MIN_OLIVE_CHROMA = 20;
/** From this lightness, a hue below `MIN_LIGHT_OLIVE_HUE` is a tan. */
const LIGHT_OLIVE_LIGHTNESS = 65;
const MIN_LIGHT_OLIVE_HUE = 95;
const MAX_BROWN_CHROMA = 48;
const MAX_BROWN_LIGHTNESS = 72;
const MIN_BROWN_HUE = 33;
const MIN_PINK_TINT_LIGHTNESS = 62;
const EARTH_PIGMENT_PATTERN = /^(PBr\d+|PY4[23]|PR10[12])$/;

/** A dark lemon yellow looks green. */
function isOlive({ lightness, chroma, hue }: Lch): boolean {
  const minHue = lightness < LIGHT_OLIVE_LIGHTNESS ? MIN_OLIVE_HUE : MIN_LIGHT_OLIVE_HUE;
  return hue >= minHue && lightness < MAX_OLIVE_LIGHTNESS && chroma >= MIN_OLIVE_CHROMA;
}

function hasOnlyEarthPigments({ pigments }: ClassifiablePaint): boolean {
  return pigments.length > 0 && pigments.every((code) => EARTH_PIGMENT_PATTERN.test(code));
}

function isEarth(paint: ClassifiablePaint, { lightness, chroma, hue }: Lch): boolean {
  const isBrown =
    hue >= MIN_BROWN_HUE && chroma < MAX_BROWN_CHROMA && lightness < MAX_BROWN_LIGHTNESS;
  return hue < WHEEL_START_HUE && (hasOnlyEarthPigments(paint) || isBrown);
}

/** Classifies by hue angle, except where painters name a color by its lightness or its pigment. */
export function getHueFamily(paint: ClassifiablePaint): HueFamily {
  const lch = convertHexToLch(paint.hex);
  const { lightness, chroma, hue } = lch;
  const sectorFamily = HUE_SECTORS.find(({ minHue }) => hue >= minHue)?.family ?? 'pink';
  const maxNeutralChroma = hasOnlyEarthPigments(paint)
    ? MAX_NEUTRAL_EARTH_CHROMA
    : MAX_NEUTRAL_CHROMA;

  if (chroma < maxNeutralChroma) return 'neutral';
  if (sectorFamily === 'violet' && isUltramarinePaint(paint.pigments)) return 'blue';
  if (sectorFamily === 'yellow' && isOlive(lch)) return 'green';
  if (isEarth(paint, lch)) return 'earth';
  if (sectorFamily === 'red' && lightness >= MIN_PINK_TINT_LIGHTNESS) return 'pink';
  return sectorFamily;
}

/** Earths and neutrals differ little in hue, so they run from light to dark. */
function getPositionInFamily(hex: string, family: HueFamily): number {
  const { lightness, hue } = convertHexToLch(hex);
  if (family === 'neutral' || family === 'earth') return -lightness;
  const wheelAngle = (WHEEL_START_HUE - hue + 360) % 360;
  // Olives lie just past the start of the wheel, but belong at the end of the greens.
  return family === 'green' && hue <= WHEEL_START_HUE ? wheelAngle + 360 : wheelAngle;
}

/** Sorts by hue family and then round the wheel. Shimmering paints end their family. */
export function sortByColorWheel(paints: readonly Paint[]): Paint[] {
  return paints
    .map((paint) => {
      const family = getHueFamily(paint);
      return {
        paint,
        familyIndex: HUE_FAMILIES.indexOf(family),
        shimmerRank: paint.specialType === 'none' ? 0 : 1,
        position: getPositionInFamily(paint.hex, family),
      };
    })
    .sort(
      (left, right) =>
        left.familyIndex - right.familyIndex ||
        left.shimmerRank - right.shimmerRank ||
        left.position - right.position,
    )
    .map(({ paint }) => paint);
}
