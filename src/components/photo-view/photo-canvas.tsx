import { Canvas, Circle, Fill, Group, ImageShader, Rect, Shader } from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { Rgb } from '@/domain/color/srgb';
import { getLoupeCenter, LOUPE_RADIUS } from '@/domain/photo/loupe-position';
import type { Raster } from '@/domain/photo/raster';
import { centerViewportOnPixel, type PhotoLayout, type Viewport } from '@/domain/photo/viewport';

import { useRasterImage, useRuntimeShader } from '../swatch/skia-resources';
import {
  COLOR_FILTER,
  createPhotoUniforms,
  PHOTO_SHADER_SOURCE,
  type PhotoFilter,
} from './photo-shader';
import type { PhotoFocus } from './use-photo-controller';

/** The edge of the outlined sample area inside the loupe, in layout points. */
const OUTLINE_SIZE = 25;
const OUTLINE_RECT = {
  x: -OUTLINE_SIZE / 2,
  y: -OUTLINE_SIZE / 2,
  width: OUTLINE_SIZE,
  height: OUTLINE_SIZE,
};
const HIDDEN_POSITION = { x: -2 * LOUPE_RADIUS, y: -2 * LOUPE_RADIUS };
const SHADOW_COLOR = '#00000055';

interface PhotoCanvasProps {
  raster: Raster;
  gains: Rgb;
  filter: PhotoFilter;
  /** The edge, in photo pixels, of the area that the loupe outlines. */
  areaSize: number;
  layout: PhotoLayout;
  viewport: SharedValue<Viewport>;
  focus: SharedValue<PhotoFocus | null>;
}

/** Draws the photo and the loupe. The loupe shows the sampled colors under every filter. */
export const PhotoCanvas = memo(function PhotoCanvas({
  raster,
  gains,
  filter,
  areaSize,
  layout: { photoSize, viewSize },
  viewport,
  focus,
}: PhotoCanvasProps): ReactElement {
  const effect = useRuntimeShader(PHOTO_SHADER_SOURCE);
  const photoImage = useRasterImage(raster);
  const tableImage = useRasterImage(filter.kind === 'paints' ? filter.table : null);
  const [filteredUniforms, colorUniforms] = useMemo(
    () =>
      [filter, COLOR_FILTER].map((drawnFilter) =>
        createPhotoUniforms(photoSize, gains, drawnFilter),
      ),
    [photoSize, gains, filter],
  );

  const photoUniforms = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return { ...filteredUniforms, origin: [x, y], scale };
  });
  const loupeUniforms = useDerivedValue(() => {
    const point = focus.get()?.point ?? { x: 0, y: 0 };
    const scale = OUTLINE_SIZE / areaSize;
    const { x, y } = centerViewportOnPixel(point, scale, photoSize);
    return { ...colorUniforms, isPixelated: 1, origin: [x, y], scale };
  });
  const loupeTransform = useDerivedValue(() => {
    const finger = focus.get()?.finger;
    const { x, y } = finger ? getLoupeCenter(finger, viewSize) : HIDDEN_POSITION;
    return [{ translateX: x }, { translateY: y }];
  });

  const shaderInputs = (
    <>
      <ImageShader image={photoImage} tx="clamp" ty="clamp" />
      {/* The shader needs a second input even when it reads no table. */}
      <ImageShader image={tableImage ?? photoImage} tx="clamp" ty="clamp" />
    </>
  );

  return (
    <Canvas colorSpace="srgb" style={viewSize}>
      <Fill>
        <Shader source={effect} uniforms={photoUniforms}>
          {shaderInputs}
        </Shader>
      </Fill>
      <Group transform={loupeTransform}>
        <Circle cx={0} cy={0} r={LOUPE_RADIUS + 1} color={SHADOW_COLOR} />
        <Circle cx={0} cy={0} r={LOUPE_RADIUS} color="white" />
        <Circle cx={0} cy={0} r={LOUPE_RADIUS - 3}>
          <Shader source={effect} uniforms={loupeUniforms}>
            {shaderInputs}
          </Shader>
        </Circle>
        <Rect rect={OUTLINE_RECT} style="stroke" strokeWidth={3} color={SHADOW_COLOR} />
        <Rect rect={OUTLINE_RECT} style="stroke" strokeWidth={1.5} color="white" />
      </Group>
    </Canvas>
  );
});
