import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { convertHexToLinearRgb } from '../color/srgb';
import { PAPER_HEX } from '../mixing/mix-settings';
import { correctHex, findWhitePointProblem, getPhotoGains } from './white-correction';

test('any accepted white point becomes paper white', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      fc.pre(findWhitePointProblem(convertHexToLinearRgb(hex)) === null);
      expect(correctHex(hex, getPhotoGains({ hex }))).toBe(PAPER_HEX);
    }),
  );
});

test('without a white point no color changes', () => {
  fc.assert(fc.property(hexArbitrary, (hex) => correctHex(hex, getPhotoGains(null)) === hex));
});

test('a black white point from a backup still gives valid colors', () => {
  expect(correctHex('#000000', getPhotoGains({ hex: '#000000' }))).toBe('#000000');
});

test.each([
  ['dim snow', '#464C58', null],
  ['paper under a lamp', '#F0B070', null],
  ['a black shadow', '#101010', 'tooDark'],
  ['a red petal', '#D02030', 'tooColorful'],
])('%s (%s) has problem %s', (_, hex, expectedProblem) => {
  expect(findWhitePointProblem(convertHexToLinearRgb(hex))).toBe(expectedProblem);
});
