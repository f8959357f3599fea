import { differenceCiede2000 } from 'culori';
import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { computeDeltaE2000 } from './delta-e-2000';
import { convertHexToLab } from './lab';

// From the test data of Sharma, Wu and Dalal (2005), which is rounded to four decimals.
test.each([
  [[50, 2.6772, -79.7751], [50, 0, -82.7485], 2.0425],
  [[50, 2.8361, -74.02], [50, 0, -82.7485], 3.4412],
  [[50, 0, 0], [50, -1, 2], 2.3669],
  [[50, 2.49, -0.001], [50, -2.49, 0.0009], 7.1792],
  [[50, 2.49, -0.001], [50, -2.49, 0.001], 7.1792],
  [[50, 2.49, -0.001], [50, -2.49, 0.0011], 7.2195],
  [[50, 2.49, -0.001], [50, -2.49, 0.0012], 7.2195],
  [[50, -0.001, 2.49], [50, 0.0009, -2.49], 4.8045],
  [[50, -0.001, 2.49], [50, 0.001, -2.49], 4.8045],
  [[50, -0.001, 2.49], [50, 0.0011, -2.49], 4.7461],
  [[50, 2.5, 0], [50, 0, -2.5], 4.3065],
  [[50, 2.5, 0], [73, 25, -18], 27.1492],
  [[50, 2.5, 0], [61, -5, 29], 22.8977],
  [[50, 2.5, 0], [56, -27, -3], 31.903],
  [[60.2574, -34.0099, 36.2677], [60.4626, -34.1751, 39.4387], 1.2644],
  [[61.2901, 3.7196, -5.3901], [61.4292, 2.248, -4.962], 1.8731],
  [[90.8027, -2.0831, 1.441], [91.1528, -1.6435, 0.0447], 1.4441],
  [[6.7747, -0.2908, -2.4247], [5.8714, -0.0985, -2.2286], 0.6377],
  [[2.0776, 0.0795, -1.135], [0.9033, -0.0636, -0.5514], 0.9082],
])('%j and %j differ by %f', (lab1, lab2, expectedDeltaE) => {
  expect(computeDeltaE2000(lab1, lab2)).toBeCloseTo(expectedDeltaE, 4);
});

const labArbitrary = hexArbitrary.map(convertHexToLab);

test('agrees with Culori within 0.000001', () => {
  const toCulori = ([l, a, b]) => ({ mode: 'lab65', l, a, b });
  fc.assert(
    fc.property(labArbitrary, labArbitrary, (lab1, lab2) => {
      const expectedDeltaE = differenceCiede2000()(toCulori(lab1), toCulori(lab2));
      expect(computeDeltaE2000(lab1, lab2)).toBeCloseTo(expectedDeltaE, 6);
    }),
  );
});

test('the length of the difference vector is the ΔE', () => {
  fc.assert(
    fc.property(labArbitrary, labArbitrary, (lab1, lab2) => {
      const vector = { x: 0, y: 0, z: 0 };
      const deltaE = computeDeltaE2000(lab1, lab2, vector);
      expect(Math.hypot(vector.x, vector.y, vector.z)).toBeCloseTo(deltaE, 9);
    }),
  );
});
