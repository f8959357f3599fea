import fc from 'fast-check';
import { hexArbitrary } from '../../../../test/fixtures/arbitraries';
import { convertHexToLinearRgb } from '../../color/srgb';
import { convertSpectrumToWideRgb } from './bands';
import { decomposeColor } from './decompose-color';
import { convertLinearRgbToWideRgb } from './wide-rgb';

const wideRgbArbitrary = hexArbitrary.map(convertHexToLinearRgb).map(convertLinearRgbToWideRgb);

test('the spectrum reproduces the color', () => {
  fc.assert(
    fc.property(wideRgbArbitrary, (wideRgb) => {
      const { whiteContent, hueSpectrum } = decomposeColor(wideRgb);
      const spectrum = hueSpectrum.map((reflectance) => reflectance + whiteContent);
      expect(convertSpectrumToWideRgb(spectrum)).toEqual(
        wideRgb.map((channel) => expect.closeTo(channel, 8)),
      );
    }),
  );
});

test('no part of an sRGB color is negative', () => {
  fc.assert(
    fc.property(wideRgbArbitrary, (wideRgb) => {
      const { whiteContent, hueSpectrum } = decomposeColor(wideRgb);
      expect(Math.min(whiteContent, ...hueSpectrum)).toBeGreaterThanOrEqual(0);
    }),
    { numRuns: 2000 },
  );
});

test('a gray is all white content', () => {
  const { whiteContent, hueSpectrum } = decomposeColor([0.2, 0.2, 0.2]);
  expect(whiteContent).toBe(0.2);
  expect(Math.hypot(...hueSpectrum)).toBe(0);
});
