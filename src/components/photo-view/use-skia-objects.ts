import {
  AlphaType,
  ColorType,
  Skia,
  type SkImage,
  type SkRuntimeEffect,
} from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import type { Raster } from '@/domain/photo/raster';

import { PHOTO_SHADER_SOURCE } from './photo-shader';

/** A canvas commits after React does, so it may draw a replaced object for a few more frames. */
const DISPOSAL_DELAY_MS = 500;

function useDisposal(skiaObject: { dispose(): void } | null): void {
  useEffect(() => {
    if (!skiaObject) return;
    return () => void setTimeout(() => skiaObject.dispose(), DISPOSAL_DELAY_MS);
  }, [skiaObject]);
}

function createImage({ width, height, rgba }: Raster): SkImage | null {
  const data = Skia.Data.fromBytes(rgba);
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(format, data, 4 * width);
  data.dispose();
  return image;
}

export function useRasterImage(raster: Raster | null): SkImage | null {
  const image = useMemo(() => raster && createImage(raster), [raster]);
  useDisposal(image);
  return image;
}

export function usePhotoEffect(): SkRuntimeEffect {
  const effect = useMemo(() => Skia.RuntimeEffect.Make(PHOTO_SHADER_SOURCE), []);
  useDisposal(effect);
  if (!effect) throw new Error('PHOTO_SHADER_SOURCE does not compile.');
  return effect;
}
