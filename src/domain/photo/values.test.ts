import { computeTonalValue } from './values';

test('value follows L*, so pure blue is darker than pure red', () => {
  expect(computeTonalValue('#0000FF', 0).value).toBeCloseTo(3.23, 1);
  expect(computeTonalValue('#FF0000', 0).value).toBeCloseTo(5.32, 1);
});

test.each([
  ['#000000', 3, 'Dark'],
  ['#777777', 3, 'Middle'],
  ['#FFFFFF', 3, 'Light'],
  ['#0000FF', 5, 'Dark'],
  ['#FFFFFF', 5, 'Lightest'],
] as const)('%s in %i steps is %s', (hex, stepCount, expectedName) => {
  expect(computeTonalValue(hex, stepCount).stepName).toBe(expectedName);
});
