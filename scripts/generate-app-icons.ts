// Draws the app icon, the Android adaptive icon and the splash image into assets/icons.
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { createPool, formatGlazes } from './artwork/painting';
import { formatSkslColor, writeArtwork } from './artwork/render-shader';

const PAPER = formatSkslColor(PAPER_HEX);
const GLAZES = formatGlazes([
  createPool('#FBD03A', [47, 57], 70),
  createPool('#4FA6DC', [81, 71], 70),
]);
const INK_COVERAGE = 'saturate((1.0 - dot(transmittance, float3(0.33))) * 1.5)';

/** Android masks an adaptive icon and the splash image to a circle, so those are drawn smaller. */
const ICONS = {
  icon: { scale: 1, pixelsPerPoint: 8, color: `half4(${PAPER} * transmittance, 1.0)` },
  'adaptive-foreground': {
    scale: 0.68,
    pixelsPerPoint: 4,
    color: `half4(${PAPER} * transmittance, 1.0)`,
  },
  'adaptive-monochrome': {
    scale: 0.68,
    pixelsPerPoint: 4,
    color: `half4(0, 0, 0, ${INK_COVERAGE})`,
  },
  splash: {
    scale: 0.72,
    pixelsPerPoint: 6,
    color: `half4(${PAPER} * transmittance, 1.0) * computeCoverage(length(position - size / 2.0) - 68.0)`,
  },
};

async function writeIcons(): Promise<void> {
  for (const [name, { scale, pixelsPerPoint, color }] of Object.entries(ICONS)) {
    await writeArtwork(`assets/icons/${name}.png`, {
      width: 128,
      height: 128,
      pixelsPerPoint,
      shaderBody: `position = size / 2.0 + (position - size / 2.0) / float(${scale});
        ${GLAZES}
        return ${color};`,
    });
  }
}

void writeIcons();
