/** Red, green and blue. Each function states whether it takes 0–255 bytes or 0–1 linear light. */
export type Rgb = [red: number, green: number, blue: number];

/** Parses "#RRGGBB", in either case, to 0–255 bytes. */
export function convertHexToRgb(hex: string): Rgb {
  const packedRgb = parseInt(hex.slice(1), 16);
  return [packedRgb >> 16, (packedRgb >> 8) & 0xff, packedRgb & 0xff];
}

/** Formats 0–255 channels as "#RRGGBB", rounding and clamping each. */
export function convertRgbToHex(rgb: Rgb): string {
  const [red, green, blue] = rgb.map((channel) => Math.min(255, Math.max(0, Math.round(channel))));
  const packedRgb = (red << 16) | (green << 8) | blue;
  return `#${packedRgb.toString(16).padStart(6, '0').toUpperCase()}`;
}

/** The sRGB transfer function of IEC 61966-2-1: a 0–255 channel to 0–1 linear light. */
export function convertByteToLinear(byte: number): number {
  const encoded = byte / 255;
  return encoded <= 0.04045 ? encoded / 12.92 : ((encoded + 0.055) / 1.055) ** 2.4;
}

/** The inverse of `convertByteToLinear`, rounded to an integer and clamped to 0–255. */
export function convertLinearToByte(linear: number): number {
  const encoded = linear <= 0.0031308 ? linear * 12.92 : 1.055 * linear ** (1 / 2.4) - 0.055;
  return Math.min(255, Math.max(0, Math.round(encoded * 255)));
}

export function convertHexToLinearRgb(hex: string): Rgb {
  const [red, green, blue] = convertHexToRgb(hex);
  return [convertByteToLinear(red), convertByteToLinear(green), convertByteToLinear(blue)];
}

export function convertLinearRgbToHex([red, green, blue]: Rgb): string {
  return convertRgbToHex([
    convertLinearToByte(red),
    convertLinearToByte(green),
    convertLinearToByte(blue),
  ]);
}
