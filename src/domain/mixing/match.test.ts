import { computeMatchPct, convertDeltaEToMatchPct, getMaxDeltaE } from './match';

test.each([
  ['#4C8C3A', '#4C8C3A', 100],
  ['#000000', '#FFFFFF', 0],
])('%s matches %s at %i%%', (predictedHex, targetHex, expectedPct) => {
  expect(computeMatchPct(predictedHex, targetHex)).toBe(expectedPct);
});

test('getMaxDeltaE is the boundary between one percentage and the next', () => {
  for (let matchPct = 1; matchPct <= 100; matchPct++) {
    expect(convertDeltaEToMatchPct(getMaxDeltaE(matchPct) - 1e-9)).toBe(matchPct);
    expect(convertDeltaEToMatchPct(getMaxDeltaE(matchPct) + 1e-9)).toBe(matchPct - 1);
  }
});
