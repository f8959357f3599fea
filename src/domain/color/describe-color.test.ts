import { describeColor } from './describe-color';

test.each([
  ['#000000', 'black'],
  ['#F8F6F0', 'white'],
  ['#808080', 'grey'],
  ['#3F4A56', 'dark blue-grey'],
  ['#CFE3A0', 'pale yellow-green'],
  ['#4C8C3A', 'green'],
  ['#0000FF', 'deep blue'],
  ['#FFFF00', 'bright yellow'],
  ['#8A5B3B', 'brown'],
  ['#F4B6C2', 'pale pink'],
])('%s is %s', (hex, expectedDescription) => {
  expect(describeColor(hex)).toBe(expectedDescription);
});
