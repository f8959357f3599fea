import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { convertHexToHsv, convertHsvToHex } from './hsv';

const GREEN = { hue: 120, saturation: 0.5, value: 0.5 };

test('a hex survives the round trip through HSV', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      expect(convertHsvToHex(convertHexToHsv(hex))).toBe(hex);
    }),
  );
});

test('a grey keeps the previous hue', () => {
  expect(convertHexToHsv('#808080', GREEN)).toMatchObject({ hue: 120, saturation: 0 });
});

test('black keeps the previous hue and saturation', () => {
  expect(convertHexToHsv('#000000', GREEN)).toEqual({ ...GREEN, value: 0 });
});
