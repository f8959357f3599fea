import { RATIO_STEPS } from '../mixing/mix-settings';
import { convertRatioToParts, describeConsistency, describeParts } from './measures';

test.each([
  [5, 'about 1 part to 19'],
  [50, 'equal parts'],
  [55, 'about 5 parts to 4'],
  [65, 'about 2 parts to 1'],
  [70, 'about 7 parts to 3'],
  [80, 'about 4 parts to 1'],
  [85, 'about 6 parts to 1'],
])('ratio %i is %s', (ratioA, expectedText) => {
  expect(describeParts(ratioA)).toBe(expectedText);
});

test.each(RATIO_STEPS)('the parts for ratio %i are within half a step of it', (ratioA) => {
  const { partsA, partsB } = convertRatioToParts(ratioA);
  expect(Math.abs((100 * partsA) / (partsA + partsB) - ratioA)).toBeLessThan(2.5);
});

test.each([
  [0, 'like butter'],
  [20, 'like cream'],
  [30, 'like milk'],
  [60, 'like coffee'],
  [90, 'like tea'],
])('water %i is %s', (water, expectedText) => {
  expect(describeConsistency(water)).toBe(expectedText);
});
