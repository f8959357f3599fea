import {
  convertHexToPackedRgb,
  convertLinearRgbToHex,
  LINEAR_BY_BYTE,
  type PackedRgb,
  type Rgb,
} from './srgb';

/** CIE 1976 L*a*b* under D65: lightness is 0–100, a and b roughly ±128. */
export type Lab = [lightness: number, a: number, b: number];

/** The polar form of Lab. Hue is in degrees, from 0 up to 360. */
export interface Lch {
  lightness: number;
  chroma: number;
  hue: number;
}

// Hermes looks up the global `Math` on every use, which costs as much as the call.
const { cbrt } = Math;

const CUBE_ROOT_THRESHOLD = 216 / 24389;
const LINEAR_SLOPE = 841 / 108;
const LINEAR_OFFSET = 4 / 29;

function expandTristimulus(compressed: number): number {
  const cube = compressed ** 3;
  return cube > CUBE_ROOT_THRESHOLD ? cube : (compressed - LINEAR_OFFSET) / LINEAR_SLOPE;
}

/** Each row of the sRGB to XYZ matrix is divided by the D65 white, so white is (1, 1, 1). */
function writeLinearRgbAsLab(red: number, green: number, blue: number, lab: Lab): Lab {
  const x = 0.43388735 * red + 0.37622409 * green + 0.18988856 * blue;
  const y = 0.21263901 * red + 0.71516868 * green + 0.07219231 * blue;
  const z = 0.01775004 * red + 0.10944762 * green + 0.87280234 * blue;
  // Written out three times, because a call is slow on Hermes and this runs for every setting.
  const compressedX = x > CUBE_ROOT_THRESHOLD ? cbrt(x) : x * LINEAR_SLOPE + LINEAR_OFFSET;
  const compressedY = y > CUBE_ROOT_THRESHOLD ? cbrt(y) : y * LINEAR_SLOPE + LINEAR_OFFSET;
  const compressedZ = z > CUBE_ROOT_THRESHOLD ? cbrt(z) : z * LINEAR_SLOPE + LINEAR_OFFSET;
  lab[0] = 116 * compressedY - 16;
  lab[1] = 500 * (compressedX - compressedY);
  lab[2] = 200 * (compressedY - compressedZ);
  return lab;
}

export function convertLinearRgbToLab([red, green, blue]: Rgb): Lab {
  return writeLinearRgbAsLab(red, green, blue, [0, 0, 0]);
}

/** Writes the result to `lab` and returns it, so that a loop can reuse one array. */
export function convertPackedRgbToLab(packedRgb: PackedRgb, lab: Lab = [0, 0, 0]): Lab {
  return writeLinearRgbAsLab(
    LINEAR_BY_BYTE[packedRgb >> 16],
    LINEAR_BY_BYTE[(packedRgb >> 8) & 0xff],
    LINEAR_BY_BYTE[packedRgb & 0xff],
    lab,
  );
}

/** Channels fall outside 0–1 for a color outside the sRGB gamut. */
export function convertLabToLinearRgb([lightness, a, b]: Lab): Rgb {
  const compressedY = (lightness + 16) / 116;
  const x = expandTristimulus(compressedY + a / 500);
  const y = expandTristimulus(compressedY);
  const z = expandTristimulus(compressedY - b / 200);
  return [
    3.08039909 * x - 1.53738318 * y - 0.54301591 * z,
    -0.92122336 * x + 1.8759675 * y + 0.04525586 * z,
    0.05287394 * x - 0.20397696 * y + 1.15110302 * z,
  ];
}

export function convertHexToLab(hex: string): Lab {
  return convertPackedRgbToLab(convertHexToPackedRgb(hex));
}

export function convertLabToHex(lab: Lab): string {
  return convertLinearRgbToHex(convertLabToLinearRgb(lab));
}

export function convertLabToLch([lightness, a, b]: Lab): Lch {
  const hue = ((Math.atan2(b, a) * 180) / Math.PI + 360) % 360;
  return { lightness, chroma: Math.hypot(a, b), hue };
}

export function convertHexToLch(hex: string): Lch {
  return convertLabToLch(convertHexToLab(hex));
}
