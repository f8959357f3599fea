import { convertHexToRgb, convertRgbToHex } from './srgb';

export interface Hsv {
  /** Degrees, from 0 to 360. */
  hue: number;
  /** From 0 to 1. */
  saturation: number;
  /** From 0 to 1. */
  value: number;
}

export function convertHsvToHex({ hue, saturation, value }: Hsv): string {
  'worklet';
  const computeChannel = (sectorOffset: number): number => {
    const sector = (sectorOffset + hue / 60) % 6;
    return 255 * value * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
  };
  return convertRgbToHex([computeChannel(5), computeChannel(3), computeChannel(1)]);
}

/** A grey has no hue, and black no saturation either: those components are kept from `previous`. */
export function convertHexToHsv(
  hex: string,
  previous: Hsv = { hue: 0, saturation: 0, value: 0 },
): Hsv {
  const [red, green, blue] = convertHexToRgb(hex);
  const max = Math.max(red, green, blue);
  const range = max - Math.min(red, green, blue);
  if (max === 0) return { ...previous, value: 0 };
  if (range === 0) return { hue: previous.hue, saturation: 0, value: max / 255 };

  let sector = (red - green) / range + 4;
  if (max === red) sector = ((green - blue) / range + 6) % 6;
  else if (max === green) sector = (blue - red) / range + 2;
  return { hue: sector * 60, saturation: range / max, value: max / 255 };
}
