import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import {
  convertByteToLinear,
  convertHexToLinearRgb,
  convertLinearRgbToHex,
  convertLinearToByte,
} from './srgb';

test('a hex survives the round trip through linear light', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      expect(convertLinearRgbToHex(convertHexToLinearRgb(hex))).toBe(hex);
    }),
  );
});

test('linear light rounds to the nearest byte on both sides of every boundary', () => {
  for (let byte = 0; byte < 255; byte++) {
    expect(convertLinearToByte(convertByteToLinear(byte + 0.4999))).toBe(byte);
    expect(convertLinearToByte(convertByteToLinear(byte + 0.5001))).toBe(byte + 1);
  }
});

test('linear light outside 0–1 is clamped', () => {
  expect(convertLinearRgbToHex([-0.2, 1.7, 0.99999])).toBe('#00FFFF');
});
