import fc from 'fast-check';
import { sampleEvenly } from './strip-layout';

const hexesArbitrary = fc.uniqueArray(fc.string(), { maxLength: 60, size: 'max' });
const maxCountArbitrary = fc.integer({ min: 1, max: 12 });

test('sampleEvenly fills as many cells as it has colors for', () => {
  fc.assert(
    fc.property(hexesArbitrary, maxCountArbitrary, (hexes, maxCount) => {
      expect(sampleEvenly(hexes, maxCount)).toHaveLength(Math.min(hexes.length, maxCount));
    }),
  );
});

test('sampleEvenly keeps the order and repeats no color', () => {
  fc.assert(
    fc.property(hexesArbitrary, maxCountArbitrary, (hexes, maxCount) => {
      const sampledHexes = sampleEvenly(hexes, maxCount);
      expect(hexes.filter((hex) => sampledHexes.includes(hex))).toEqual(sampledHexes);
    }),
  );
});
