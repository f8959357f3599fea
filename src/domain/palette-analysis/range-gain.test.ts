import { findBandWithLargestGain } from './range-gain';

function createSquare(chroma: number) {
  return [[0, 90, 180, 270].map((hue) => ({ hue, chroma }))];
}

test('finds the band that grows the most, not the largest one', () => {
  const before = { light: createSquare(60), middle: createSquare(40), dark: [] };
  const after = { light: createSquare(61), middle: createSquare(40), dark: createSquare(20) };

  expect(findBandWithLargestGain(before, after)).toBe('dark');
});
