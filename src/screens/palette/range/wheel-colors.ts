import { convertLabToHex } from '@/domain/color/lab';
import { convertHexToRgb, type Rgb } from '@/domain/color/srgb';
import type { WheelPoint } from '@/domain/palette-analysis/range-outline';
import type { ValueBand } from '@/domain/palette-analysis/value-band';
import { projectFromDisc } from './wheel-geometry';

/** The side of the lookup image, in pixels. The shader interpolates between them. */
export const WHEEL_IMAGE_SIZE = 33;

const YELLOW_HUE = 92;
const FULL_TILT_CHROMA = 70;

/**
 * Each band is drawn on a tilted plane inside its lightness range, since yellows are most colorful
 * when light and blues when dark. `maxChroma` keeps sRGB clipping from shifting the hues.
 */
const BAND_PLANES: Record<ValueBand, { lightness: number; tilt: number; maxChroma: number }> = {
  light: { lightness: 79, tilt: 10, maxChroma: 88 },
  middle: { lightness: 60, tilt: 8, maxChroma: 70 },
  dark: { lightness: 35, tilt: 6, maxChroma: 56 },
};

function computeWheelHex({ hue, chroma }: WheelPoint, band: ValueBand): string {
  const { lightness, tilt, maxChroma } = BAND_PLANES[band];
  const radians = (hue * Math.PI) / 180;
  const yellowness = Math.cos(radians - (YELLOW_HUE * Math.PI) / 180);
  const drawnChroma = Math.min(chroma, maxChroma);
  return convertLabToHex([
    lightness + tilt * yellowness * Math.min(chroma / FULL_TILT_CHROMA, 1),
    drawnChroma * Math.cos(radians),
    drawnChroma * Math.sin(radians),
  ]);
}

/** Returns the disc's colors as rows of pixels. The outermost pixel centers lie on its edge. */
export function createWheelPixels(band: ValueBand): Rgb[][] {
  const axis = Array.from(
    { length: WHEEL_IMAGE_SIZE },
    (_, index) => (2 * index) / (WHEEL_IMAGE_SIZE - 1) - 1,
  );
  return axis.map((y) =>
    axis.map((x) => convertHexToRgb(computeWheelHex(projectFromDisc({ x, y }), band))),
  );
}
