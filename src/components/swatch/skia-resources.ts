import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
  type SkRuntimeEffect,
} from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';
import { convertHexToRgb, type Rgb } from '@/domain/color/srgb';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';

export const PAPER_UNIFORM = convertHexToRgb(PAPER_HEX).map((byte) => byte / 255);
const BYTES_PER_PIXEL = 4;

function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`SkSL source failed to compile: ${source}`);
  return effect;
}

function createImage(pixelRows: readonly Rgb[][]): SkImage {
  const width = pixelRows[0].length;
  const height = pixelRows.length;
  const bytes = new Uint8Array(width * height * BYTES_PER_PIXEL).fill(255);
  pixelRows.flat().forEach((rgb, index) => bytes.set(rgb, index * BYTES_PER_PIXEL));
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    data,
    width * BYTES_PER_PIXEL,
  );
  data.dispose();
  if (!image) throw new Error(`Skia could not create a ${width} × ${height} image.`);
  return image;
}

/** Compiles SkSL `source`, and disposes of it on unmount. */
export function useRuntimeShader(source: string): SkRuntimeEffect {
  const effect = useMemo(() => compileShader(source), [source]);
  useEffect(() => () => effect.dispose(), [effect]);
  return effect;
}

/** Returns an image for a shader to read, and disposes of it when `pixelRows` changes identity. */
export function useLookupImage(pixelRows: readonly Rgb[][]): SkImage {
  const image = useMemo(() => createImage(pixelRows), [pixelRows]);
  useEffect(() => () => image.dispose(), [image]);
  return image;
}
