import fc from 'fast-check';
import { convertRgbToHex, type Rgb } from '@/domain/color/srgb';
import { findBestMix } from '@/domain/mixing/find-suggestions';
import { buildMixIndex } from '@/domain/mixing/mix-index';
import { PAPER_HEX } from '@/domain/mixing/mix-settings';
import { buildPaintTable } from '@/domain/photo/paint-table';
import type { Raster } from '@/domain/photo/raster';
import { computeTonalValue } from '@/domain/photo/values';
import { correctHex, getPhotoGains } from '@/domain/photo/white-correction';
import { runTask } from '@/domain/task';
import { loadCanvasKit } from '../../../test/fakes/load-canvas-kit';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { computeHexDeltaE } from '../../../test/fixtures/color-difference';
import { createPaint } from '../../../test/fixtures/create-paint';
import { createRaster } from '../../../test/fixtures/image-files';
import {
  COLOR_FILTER,
  createPhotoUniforms,
  PHOTO_SHADER_SOURCE,
  type PhotoFilter,
} from './photo-shader';

const HEXES = fc.sample(hexArbitrary, 200);

/** Runs the shader over a row of pixels, and returns the row that it draws. */
async function drawRow(hexes: string[], filter: PhotoFilter, gains: Rgb = [1, 1, 1]) {
  const canvasKit = await loadCanvasKit();
  const { AlphaType, ColorSpace, ColorType, FilterMode, MipmapMode, TileMode } = canvasKit;
  const format = {
    alphaType: AlphaType.Opaque,
    colorType: ColorType.RGBA_8888,
    colorSpace: ColorSpace.SRGB,
  };
  const createShader = ({ width, height, rgba }: Raster) =>
    canvasKit
      .MakeImage({ ...format, width, height }, rgba, 4 * width)
      .makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None);

  const photo = createRaster(hexes.length, 1, (column) => hexes[column]);
  const effect = canvasKit.RuntimeEffect.Make(PHOTO_SHADER_SOURCE);
  const uniforms = { ...createPhotoUniforms(photo, gains, filter), origin: [0, 0], scale: 1 };
  const uniformValues = Array.from(
    { length: effect.getUniformCount() },
    (_, index) => uniforms[effect.getUniformName(index)],
  ).flat();
  const inputs = [photo, filter.kind === 'paints' ? filter.table : photo].map(createShader);
  const paint = new canvasKit.Paint();
  paint.setShader(effect.makeShaderWithChildren(uniformValues, inputs));
  const canvas = canvasKit.MakeSurface(hexes.length, 1).getCanvas();
  canvas.drawPaint(paint);
  const pixels = canvas.readPixels(0, 0, { ...format, width: hexes.length, height: 1 });
  return hexes.map((_, index) =>
    convertRgbToHex([...pixels.subarray(4 * index, 4 * index + 3)] as Rgb),
  );
}

function listDeltaEs(drawnHexes: string[], getExpectedHex: (hex: string) => string) {
  return HEXES.map((hex, index) => computeHexDeltaE(drawnHexes[index], getExpectedHex(hex)));
}

test('the color view draws the photo unchanged', async () => {
  expect(await drawRow(HEXES, COLOR_FILTER)).toEqual(HEXES);
});

test('the white correction on screen is the one that samples get', async () => {
  const gains = getPhotoGains({ hex: '#8894B0' });

  const drawnHexes = await drawRow(HEXES, COLOR_FILTER, gains);

  expect(Math.max(...listDeltaEs(drawnHexes, (hex) => correctHex(hex, gains)))).toBeLessThan(1);
});

test.each([0, 3, 5] as const)(
  'values in %i steps are those that samples report',
  async (stepCount) => {
    const drawnHexes = await drawRow(HEXES, { kind: 'values', stepCount });

    const deltaEs = listDeltaEs(drawnHexes, (hex) => computeTonalValue(hex, stepCount).grayHex);
    expect(Math.max(...deltaEs)).toBeLessThan(1);
  },
);

describe('My paints, with warm paints only', () => {
  const buildIndex = () =>
    buildMixIndex(['#F5D000', '#D02030', '#7A3B1E', '#4A4A20'].map((hex) => createPaint(hex)));

  test("the table stays close to each color's own best mix", async () => {
    const index = await buildIndex();
    const table = await runTask(buildPaintTable(index));

    const drawnHexes = await drawRow(HEXES, { kind: 'paints', table, marksUnreachable: false });

    const deltaEs = listDeltaEs(drawnHexes, (hex) => findBestMix(index, hex).predictedHex);
    expect(deltaEs.reduce((sum, deltaE) => sum + deltaE) / deltaEs.length).toBeLessThan(3);
  });

  test('white is left as bare paper', async () => {
    const table = await runTask(buildPaintTable(await buildIndex()));

    const drawnHexes = await drawRow(['#FFFFFF'], {
      kind: 'paints',
      table,
      marksUnreachable: false,
    });

    expect(drawnHexes).toEqual([PAPER_HEX]);
  });

  test.each([
    ['blue', '#2040C0', 2],
    ['red', '#D02030', 1],
  ])(
    'an area of %s (%s) is drawn in %i colors when hatching is on',
    async (_, hex, expectedCount) => {
      const table = await runTask(buildPaintTable(await buildIndex()));

      const drawnHexes = await drawRow(Array(20).fill(hex), {
        kind: 'paints',
        table,
        marksUnreachable: true,
      });

      expect(new Set(drawnHexes).size).toBe(expectedCount);
    },
  );
});
