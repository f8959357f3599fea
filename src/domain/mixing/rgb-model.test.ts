import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { createPaint } from '../../../test/fixtures/create-paint';
import { convertHexToLinearRgb, convertLinearRgbToHex, type Rgb } from '../color/srgb';
import { predictMix } from './predict-mix';
import { rgbModel } from './rgb-model';

function predictRgbMix(hexA: string, hexB: string, ratioA: number, water: number) {
  return predictMix(
    { paintA: createPaint(hexA), paintB: createPaint(hexB), ratioA, water },
    rgbModel,
  );
}

/** The five steps of the RGB model, written out as the reference. */
function computeExpectedHex(hexA: string, hexB: string, ratioA: number, water: number) {
  const [rgbA, rgbB, paperRgb] = [hexA, hexB, '#F8F6F0'].map(convertHexToLinearRgb);
  const computeKOverS = (value: number) =>
    (1 - Math.max(value, 0.001)) ** 2 / (2 * Math.max(value, 0.001));
  const channels = paperRgb.map((paper, channel) => {
    const mixed =
      (ratioA / 100) * computeKOverS(rgbA[channel]) +
      (1 - ratioA / 100) * computeKOverS(rgbB[channel]);
    const reflectance = 1 + mixed - Math.sqrt(mixed ** 2 + 2 * mixed);
    return reflectance + (water / 100) * (paper - reflectance);
  });
  return convertLinearRgbToHex(channels as Rgb);
}

test('follows the per-channel Kubelka-Munk steps for any mix', () => {
  fc.assert(
    fc.property(
      hexArbitrary,
      hexArbitrary,
      fc.nat(100),
      fc.nat(90),
      (hexA, hexB, ratioA, water) => {
        expect(predictRgbMix(hexA, hexB, ratioA, water)).toBe(
          computeExpectedHex(hexA, hexB, ratioA, water),
        );
      },
    ),
  );
});

test('mixes pure yellow and pure blue to near-black', () => {
  expect(predictRgbMix('#FFFF00', '#0000FF', 50, 0)).toBe('#070707');
});

test('dilutes by a linear blend toward the paper', () => {
  expect(predictRgbMix('#003C32', '#003C32', 50, 30)).toBe('#919791');
});

test('raises a zero channel to a reflectance of 0.001', () => {
  expect(predictRgbMix('#000000', '#FFFFFF', 100, 0)).toBe('#030303');
});
