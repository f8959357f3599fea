import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useMemo } from 'react';

import type { Raster } from '@/domain/photo/raster';

/** A canvas commits after React does, so it may draw a replaced image for a few more frames. */
const DISPOSAL_DELAY_MS = 500;

function createImage({ width, height, rgba }: Raster): SkImage | null {
  const data = Skia.Data.fromBytes(rgba);
  const format = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Opaque };
  const image = Skia.Image.MakeImage(format, data, 4 * width);
  data.dispose();
  return image;
}

/** Returns `raster` as a Skia image, and disposes of it when `raster` changes or on unmount. */
export function useRasterImage(raster: Raster | null): SkImage | null {
  const image = useMemo(() => raster && createImage(raster), [raster]);
  useEffect(() => {
    if (!image) return;
    return () => void setTimeout(() => image.dispose(), DISPOSAL_DELAY_MS);
  }, [image]);
  return image;
}
