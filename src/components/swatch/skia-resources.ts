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
import type { Raster } from '@/domain/photo/raster';

export function convertHexToUniform(hex: string): number[] {
  return convertHexToRgb(hex).map((byte) => byte / 255);
}

export const PAPER_UNIFORM = convertHexToUniform(PAPER_HEX);
const BYTES_PER_PIXEL = 4;
/** A canvas has its own React root, which can record a replaced resource a few frames later. */
const DISPOSAL_DELAY_MS = 500;

function compileShader(source: string): SkRuntimeEffect {
  const effect = Skia.RuntimeEffect.Make(source);
  if (!effect) throw new Error(`SkSL source failed to compile: ${source}`);
  return effect;
}

function convertRowsToRaster(pixelRows: readonly Rgb[][]): Raster {
  const width = pixelRows[0].length;
  const height = pixelRows.length;
  const rgba = new Uint8Array(width * height * BYTES_PER_PIXEL).fill(255);
  pixelRows.flat().forEach((rgb, index) => rgba.set(rgb, index * BYTES_PER_PIXEL));
  return { width, height, rgba };
}

function createImage({ width, height, rgba }: Raster): SkImage {
  const data = Skia.Data.fromBytes(rgba);
  const image = Skia.Image.MakeImage(
    { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque },
    data,
    width * BYTES_PER_PIXEL,
  );
  data.dispose();
  if (!image) throw new Error(`Skia could not create a ${width} × ${height} image.`);
  return image;
}

/** Returns `resource`, and disposes of it after it is replaced or the component unmounts. */
function useDisposal<Resource extends SkImage | SkRuntimeEffect | null>(
  resource: Resource,
): Resource {
  useEffect(() => {
    if (!resource) return;
    return () => void setTimeout(() => resource.dispose(), DISPOSAL_DELAY_MS);
  }, [resource]);
  return resource;
}

/** Compiles SkSL `source`. */
export function useRuntimeShader(source: string): SkRuntimeEffect {
  return useDisposal(useMemo(() => compileShader(source), [source]));
}

/** Returns `raster` as a Skia image. Keep the identity of `raster` stable. */
export function useRasterImage(raster: Raster | null): SkImage | null {
  return useDisposal(useMemo(() => raster && createImage(raster), [raster]));
}

/** Returns an image for a shader to read. Keep the identity of `pixelRows` stable. */
export function useLookupImage(pixelRows: readonly Rgb[][]): SkImage {
  return useDisposal(useMemo(() => createImage(convertRowsToRaster(pixelRows)), [pixelRows]));
}
