/** Red, green and blue. Each function states whether it takes 0–255 bytes or 0–1 linear light. */
export type Rgb = [red: number, green: number, blue: number];

/** Three bytes in one integer: 0xRRGGBB. */
export type PackedRgb = number;

export function convertHexToPackedRgb(hex: string): PackedRgb {
  return parseInt(hex.slice(1), 16);
}

export function convertPackedRgbToHex(packedRgb: PackedRgb): string {
  'worklet';
  return `#${packedRgb.toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Parses "#RRGGBB", in either case, to 0–255 bytes. */
export function convertHexToRgb(hex: string): Rgb {
  const packedRgb = convertHexToPackedRgb(hex);
  return [packedRgb >> 16, (packedRgb >> 8) & 0xff, packedRgb & 0xff];
}

/** Formats 0–255 channels as "#RRGGBB", rounding and clamping each. */
export function convertRgbToHex(rgb: Rgb): string {
  'worklet';
  const [red, green, blue] = rgb.map((channel) => Math.min(255, Math.max(0, Math.round(channel))));
  return convertPackedRgbToHex((red << 16) | (green << 8) | blue);
}

/** The sRGB transfer function of IEC 61966-2-1: a 0–255 channel to 0–1 linear light. */
export function convertByteToLinear(byte: number): number {
  const encoded = byte / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

/** `convertByteToLinear` of each integer byte. */
export const LINEAR_BY_BYTE = Float64Array.from({ length: 256 }, (_, byte) =>
  convertByteToLinear(byte),
);

/** The linear value from which each byte rounds up to the next. */
const ROUNDING_THRESHOLDS = LINEAR_BY_BYTE.map((_, byte) => convertByteToLinear(byte + 0.5));

/** Thresholds are at least 1/3295 apart, so a bin of this many holds at most one. */
const LINEAR_BIN_COUNT = 4096;

function createByteTable(): Uint8Array {
  const table = new Uint8Array(LINEAR_BIN_COUNT);
  ROUNDING_THRESHOLDS.forEach((threshold, byte) => {
    table.fill(byte + 1, Math.ceil(threshold * LINEAR_BIN_COUNT));
  });
  return table;
}

/** The byte at the lower edge of each bin. */
const BYTE_BY_LINEAR_BIN = createByteTable();

/** The inverse of `convertByteToLinear`, rounded to an integer and clamped to 0–255. */
export function convertLinearToByte(linear: number): number {
  if (linear <= 0) return 0;
  if (linear >= 1) return 255;
  const byte = BYTE_BY_LINEAR_BIN[(linear * LINEAR_BIN_COUNT) | 0];
  return linear < ROUNDING_THRESHOLDS[byte] ? byte : byte + 1;
}

/** Rounds the color at `linearRgb[3 * index]` onward to bytes. */
export function readPackedRgb(linearRgb: ArrayLike<number>, index: number): PackedRgb {
  return (
    (convertLinearToByte(linearRgb[3 * index]) << 16) |
    (convertLinearToByte(linearRgb[3 * index + 1]) << 8) |
    convertLinearToByte(linearRgb[3 * index + 2])
  );
}

export function convertHexToLinearRgb(hex: string): Rgb {
  const [red, green, blue] = convertHexToRgb(hex);
  return [LINEAR_BY_BYTE[red], LINEAR_BY_BYTE[green], LINEAR_BY_BYTE[blue]];
}

export function convertLinearRgbToHex(linearRgb: Rgb): string {
  return convertPackedRgbToHex(readPackedRgb(linearRgb, 0));
}
