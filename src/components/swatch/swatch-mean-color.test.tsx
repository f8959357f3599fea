import { readFileSync } from 'node:fs';
import { AlphaType, ColorType, processUniforms, Skia } from '@shopify/react-native-skia';
import fc from 'fast-check';
import { computeDeltaE2000 } from '@/domain/color/delta-e-2000';
import { convertHexToLab, convertLinearRgbToLab } from '@/domain/color/lab';
import { convertByteToLinear } from '@/domain/color/srgb';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { computeWashLayerColors, selectGrainLevel } from './texture-compensation';
import { createWashUniforms, WASH_SHADER_SOURCE } from './wash-shader';

const EDGE_WIDTH = 14;
const EXTREME_HEXES = [
  ['#000000'],
  ['#101018'],
  ['#FFFF00'],
  ['#0000FF'],
  ['#F8F6F0'],
  ['#808080'],
  // The darkest colors of the light and full grain levels.
  ['#060606'],
  ['#C80000'],
  ['#2C2C2C'],
];

function drawAndMeasureDeltaE(hex, { width, height }, draw) {
  const surface = Skia.Surface.Make(width, height);
  draw(surface.getCanvas());
  const pixels = surface.getCanvas().readPixels(EDGE_WIDTH, EDGE_WIDTH, {
    width: width - 2 * EDGE_WIDTH,
    height: height - 2 * EDGE_WIDTH,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  surface.dispose();
  const meanRgb = [0, 0, 0];
  for (let offset = 0; offset < pixels.length; offset += 4) {
    for (let channel = 0; channel < 3; channel++) {
      meanRgb[channel] += convertByteToLinear(pixels[offset + channel]) / (pixels.length / 4);
    }
  }
  return computeDeltaE2000(convertLinearRgbToLab(meanRgb), convertHexToLab(hex));
}

function expectMeanColorKept(measureDeltaE) {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      expect(measureDeltaE(hex)).toBeLessThan(1);
    }),
    { numRuns: 17, examples: EXTREME_HEXES },
  );
}

test.each([[[]], [['granulating', 'pearlescent']]])(
  'the large wash with effects %j has a mean within ΔE2000 1 of its hex',
  (effects) => {
    const size = { width: 150, height: 100 };
    const shader = Skia.RuntimeEffect.Make(WASH_SHADER_SOURCE);
    expectMeanColorKept((hex) =>
      drawAndMeasureDeltaE(hex, size, (canvas) => {
        const paint = Skia.Paint();
        paint.setShader(
          shader.makeShader(
            processUniforms(shader, createWashUniforms({ hexes: [hex], effects }, size)),
          ),
        );
        canvas.drawPaint(paint);
      }),
    );
  },
);

function loadTexture(name) {
  const bytes = readFileSync(`assets/textures/${name}.png`);
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

function drawTexture(canvas, texture, { width, height }, opacity = 1) {
  const paint = Skia.Paint();
  paint.setAlphaf(opacity);
  const sourceRect = Skia.XYWHRect(0, 0, texture.width(), texture.height());
  canvas.drawImageRect(texture, sourceRect, Skia.XYWHRect(0, 0, width, height), paint);
}

test.each(
  ['square-fine', 'square-coarse', 'half-fine', 'half-coarse', 'wide-fine', 'wide-coarse'].flatMap(
    (name) => [
      [name, false],
      [name, true],
    ],
  ),
)(
  'the small %s wash (sheen: %s) has a mean within ΔE2000 1 of its hex',
  (textureName, hasSheen) => {
    expectMeanColorKept((hex) => {
      const grainLevel = selectGrainLevel(hex);
      const texture = loadTexture(`${textureName}-${grainLevel}`);
      const size = { width: texture.width(), height: texture.height() };
      const wash = { hexes: [hex], effects: hasSheen ? ['iridescent'] : [] };
      const { underlayHexes, sheenOpacity } = computeWashLayerColors(wash, grainLevel);
      return drawAndMeasureDeltaE(hex, size, (canvas) => {
        canvas.drawColor(Skia.Color(underlayHexes[0]));
        drawTexture(canvas, loadTexture('sheen'), size, sheenOpacity);
        drawTexture(canvas, texture, size);
      });
    });
  },
);
