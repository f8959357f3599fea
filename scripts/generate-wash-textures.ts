// Draws the swatch textures and the empty states' illustrations into assets/.
import { MAX_STRIP_CELL_COUNT, STRIP_GRAIN_LEVEL } from '@/components/swatch/strip-layout';
import {
  GRAIN_MEAN_ALPHA,
  GRAIN_OPACITIES,
  SHADE_MEAN_ALPHA,
} from '@/components/swatch/texture-compensation';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { ILLUSTRATIONS } from './artwork/illustrations';
import { formatGlazes } from './artwork/painting';
import { formatSkslColor, writeArtwork } from './artwork/render-shader';

const PAPER = formatSkslColor(PAPER_HEX);
const PIXELS_PER_POINT = 3;

interface TextureShape {
  /** The size of one wash, in points. */
  width: number;
  height: number;
  /** Moves the left edge out of the image, which leaves that side straight. */
  leftOverhang?: number;
  /** The number of washes side by side. */
  cellCount?: number;
}

const SHAPES = {
  wide: { width: 104, height: 56 },
  square: { width: 68, height: 68 },
  half: { width: 36, height: 70, leftOverhang: 20 },
};
const STRIP_SHAPE = { width: 44, height: 56, cellCount: MAX_STRIP_CELL_COUNT };
const GRANULATIONS = { fine: 0, coarse: 1 };

function writeWashTexture(
  name: string,
  { width, height, leftOverhang = 0, cellCount = 1 }: TextureShape,
  { granulation, grainOpacity }: { granulation: number; grainOpacity: number },
): Promise<void> {
  return writeArtwork(`assets/textures/${name}.png`, {
    width: width * cellCount,
    height,
    pixelsPerPoint: PIXELS_PER_POINT,
    shaderBody: `
      float2 cellSize = float2(${width}, ${height});
      float2 overhang = float2(${leftOverhang / 2}, 0);
      float2 offset = mod(position, cellSize) - cellSize / 2.0 + overhang;
      float edgeDistance = sampleEdgeOffset(position + float(${granulation * 40})) * 0.8
        + computeBoxDistance(offset, cellSize / 2.0 + overhang - 2.6, 7.0);
      float grain = clamp(sampleGrain(position, float(${granulation})) * 1.1, -1.0, 1.0);
      float rim = computeRim(edgeDistance);
      half4 white = half4(${GRAIN_MEAN_ALPHA * grainOpacity} * (1.0 - grain) * (1.0 - rim));
      half4 shade = half4(0, 0, 0, ${SHADE_MEAN_ALPHA} * max(0.0, 1.0 + 1.5 * grain) + 0.07 * rim);
      half4 shadeOverWhite = shade + white * (1.0 - shade.a);
      return mix(half4(${PAPER}, 1.0), shadeOverWhite, computeCoverage(edgeDistance));`,
  });
}

async function writeSwatchTextures(): Promise<void> {
  for (const [shapeName, shape] of Object.entries(SHAPES)) {
    for (const [grainName, granulation] of Object.entries(GRANULATIONS)) {
      for (const [levelName, grainOpacity] of Object.entries(GRAIN_OPACITIES)) {
        const name = `${shapeName}-${grainName}-${levelName}`;
        await writeWashTexture(name, shape, { granulation, grainOpacity });
      }
    }
  }
  await writeWashTexture('strip', STRIP_SHAPE, {
    granulation: GRANULATIONS.coarse,
    grainOpacity: GRAIN_OPACITIES[STRIP_GRAIN_LEVEL],
  });
}

async function writeSheenTexture(): Promise<void> {
  await writeArtwork('assets/textures/sheen.png', {
    ...SHAPES.wide,
    pixelsPerPoint: PIXELS_PER_POINT,
    shaderBody: 'return half4(saturate(sampleSheen(position, size.x * 1.6)) * 0.42);',
  });
}

async function writeIllustrations(): Promise<void> {
  for (const [name, strokes] of Object.entries(ILLUSTRATIONS)) {
    await writeArtwork(`assets/illustrations/${name}.png`, {
      width: 180,
      height: 126,
      pixelsPerPoint: PIXELS_PER_POINT,
      shaderBody: `${formatGlazes(strokes)} return half4(${PAPER} * transmittance, 1.0);`,
    });
  }
}

void Promise.all([writeSwatchTextures(), writeSheenTexture(), writeIllustrations()]);
