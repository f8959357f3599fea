import fc from 'fast-check';
import { sampleEvenly } from './sample-evenly';

const itemsArbitrary = fc.uniqueArray(fc.string(), { maxLength: 60, size: 'max' });
const maxCountArbitrary = fc.integer({ min: 1, max: 12 });

test('sampleEvenly returns maxCount items, or all if there are fewer', () => {
  fc.assert(
    fc.property(itemsArbitrary, maxCountArbitrary, (items, maxCount) => {
      expect(sampleEvenly(items, maxCount)).toHaveLength(Math.min(items.length, maxCount));
    }),
  );
});

test('sampleEvenly keeps the order and repeats no item', () => {
  fc.assert(
    fc.property(itemsArbitrary, maxCountArbitrary, (items, maxCount) => {
      const sampledItems = sampleEvenly(items, maxCount);
      expect(items.filter((item) => sampledItems.includes(item))).toEqual(sampledItems);
    }),
  );
});
