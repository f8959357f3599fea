// Draws the swatch textures and the empty states' illustrations into assets/.
import { GRAIN_MEAN_ALPHA, SHADE_MEAN_ALPHA } from '@/components/swatch/texture-compensation';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { ILLUSTRATIONS } from './artwork/illustrations';
import { formatGlazes } from './artwork/painting';
import { formatSkslColor, writeArtwork } from './artwork/render-shader';

const PAPER = formatSkslColor(PAPER_HEX);
const PIXELS_PER_POINT = 3;

/** `leftOverhang` moves the left edge out of the image, which leaves that side straight. */
const SHAPES = {
  wide: { width: 104, height: 56, leftOverhang: 0 },
  square: { width: 68, height: 68, leftOverhang: 0 },
  half: { width: 36, height: 70, leftOverhang: 20 },
};
const GRANULATIONS = { fine: 0, coarse: 1 };

async function writeSwatchTextures(): Promise<void> {
  for (const [shapeName, { width, height, leftOverhang }] of Object.entries(SHAPES)) {
    for (const [grainName, granulation] of Object.entries(GRANULATIONS)) {
      const commonSksl = `
        float2 overhang = float2(${leftOverhang / 2}, 0);
        float edgeDistance = sampleEdgeOffset(position + float(${granulation * 40})) * 0.8
          + computeBoxDistance(position - size / 2.0 + overhang, size / 2.0 + overhang - 2.6, 7.0);
        float grain = clamp(sampleGrain(position, float(${granulation})) * 1.1, -1.0, 1.0);
        float rim = computeRim(edgeDistance);`;
      const layers = {
        grain: `return half4(1.0) * ${GRAIN_MEAN_ALPHA} * (1.0 - grain) * (1.0 - rim);`,
        outline: `
          half4 shade = half4(0, 0, 0, ${SHADE_MEAN_ALPHA} * max(0.0, 1.0 + 1.5 * grain) + 0.07 * rim);
          return mix(half4(${PAPER}, 1.0), shade, computeCoverage(edgeDistance));`,
      };
      for (const [layerName, layerSksl] of Object.entries(layers)) {
        await writeArtwork(`assets/textures/${shapeName}-${grainName}-${layerName}.png`, {
          width,
          height,
          pixelsPerPoint: PIXELS_PER_POINT,
          shaderBody: commonSksl + layerSksl,
        });
      }
    }
  }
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
