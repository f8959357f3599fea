import {
  BlurMask,
  Canvas,
  Circle,
  DashPathEffect,
  DiscretePathEffect,
  Fill,
  FilterMode,
  Group,
  ImageShader,
  MipmapMode,
  Path,
  Shader,
} from '@shopify/react-native-skia';
import { memo, useMemo, type ReactElement } from 'react';
import {
  PAPER_UNIFORM,
  useLookupImage,
  useRuntimeShader,
} from '@/components/swatch/skia-resources';
import { THEME_COLORS } from '@/components/theme/theme-colors';
import type { Outline } from '@/domain/palette-analysis/range-outline';
import type { ValueBand } from '@/domain/palette-analysis/value-band';
import { createDabPixels } from './hue-ring';
import { createWheelPixels } from './wheel-colors';
import { createOutlinePath } from './wheel-geometry';
import { BACKDROP_SKSL, REGION_SKSL } from './wheel-shaders';

const { ink, paper } = THEME_COLORS.light;
const LINEAR_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.None };
const GUIDE_RADIUS_FRACTIONS = [1 / 3, 2 / 3, 1];
const SPOKE_COUNT = 12;
/** Pigment leaves the body of a wash and collects at its edge as it dries. */
const BODY_DENSITY = -0.12;
const EDGE_DENSITY = 0.3;
const PREVIEW_DASHES = [5, 4];

/** Pencil rings and spokes. */
function Guides({ radius }: { radius: number }): ReactElement {
  const spokes = Array.from({ length: SPOKE_COUNT }, (_, index) => {
    const radians = (2 * Math.PI * index) / SPOKE_COUNT;
    return `M0 0L${(radius * Math.sin(radians)).toFixed(1)} ${(radius * Math.cos(radians)).toFixed(1)}`;
  });
  return (
    <Group style="stroke" strokeWidth={0.6} color={ink} opacity={0.13}>
      <Path path={spokes.join('')} />
      {GUIDE_RADIUS_FRACTIONS.map((fraction) => (
        <Circle key={fraction} cx={0} cy={0} r={radius * fraction} />
      ))}
    </Group>
  );
}

interface WheelCanvasProps {
  /** The side of the square canvas. */
  size: number;
  /** The radius of the disc. */
  radius: number;
  band: ValueBand;
  outline: Outline;
  /** A larger region to paint. `outline` is then paled, so that the gain stands out. */
  previewOutline?: Outline;
}

export const WheelCanvas = memo(function WheelCanvas({
  size,
  radius,
  band,
  outline,
  previewOutline,
}: WheelCanvasProps): ReactElement {
  const backdropShader = useRuntimeShader(BACKDROP_SKSL);
  const regionShader = useRuntimeShader(REGION_SKSL);
  const image = useLookupImage(useMemo(() => createWheelPixels(band), [band]));
  const dabImage = useLookupImage(useMemo(() => createDabPixels(), []));
  const uniforms = { paper: PAPER_UNIFORM, radius };
  const palettePath = createOutlinePath(outline, radius);
  const paintedPath = previewOutline ? createOutlinePath(previewOutline, radius) : palettePath;

  const colors = <ImageShader image={image} sampling={LINEAR_SAMPLING} tx="clamp" ty="clamp" />;
  const renderWash = (density: number): ReactElement => (
    <Shader source={regionShader} uniforms={{ ...uniforms, density }}>
      {colors}
    </Shader>
  );

  return (
    <Canvas colorSpace="srgb" style={{ width: size, height: size }}>
      <Group transform={[{ translateX: size / 2 }, { translateY: size / 2 }]}>
        <Fill>
          <Shader source={backdropShader} uniforms={uniforms}>
            {colors}
            <ImageShader image={dabImage} sampling={LINEAR_SAMPLING} tx="clamp" ty="clamp" />
          </Shader>
        </Fill>
        <Guides radius={radius} />
        {paintedPath !== '' && (
          <>
            <Path path={paintedPath} fillType="evenOdd">
              {renderWash(BODY_DENSITY)}
            </Path>
            <Group clip={paintedPath}>
              <Path path={paintedPath} style="stroke" strokeWidth={7} strokeJoin="round">
                {renderWash(EDGE_DENSITY)}
                <BlurMask blur={3} />
              </Path>
            </Group>
            <Path path={paintedPath} style="stroke" strokeWidth={1.2} strokeJoin="round">
              {renderWash(EDGE_DENSITY)}
              <DiscretePathEffect length={3} deviation={0.55} seed={0} />
            </Path>
          </>
        )}
        {previewOutline && palettePath !== '' && (
          <>
            <Path path={palettePath} fillType="evenOdd" color={paper} opacity={0.55} />
            <Path path={palettePath} style="stroke" strokeWidth={1} color={ink}>
              <DashPathEffect intervals={PREVIEW_DASHES} />
            </Path>
          </>
        )}
      </Group>
    </Canvas>
  );
});
