import { lab65 } from 'culori';
import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { convertHexToLab, convertLabToHex } from './lab';

test('agrees with Culori within 0.001', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      const { l, a, b } = lab65(hex);
      expect(convertHexToLab(hex)).toEqual([l, a, b].map((value) => expect.closeTo(value, 3)));
    }),
  );
});

test('a hex survives the round trip through Lab', () => {
  fc.assert(
    fc.property(hexArbitrary, (hex) => {
      expect(convertLabToHex(convertHexToLab(hex))).toBe(hex);
    }),
  );
});
