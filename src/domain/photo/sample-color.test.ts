import fc from 'fast-check';
import { hexArbitrary } from '../../../test/fixtures/arbitraries';
import { createRaster } from '../../../test/fixtures/image-files';
import { sampleHex } from './sample-color';

const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
const edgeArbitrary = fc.integer({ min: 1, max: 12 });

test('a flat image gives its own color at any point and size', () => {
  const pointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });
  fc.assert(
    fc.property(
      hexArbitrary,
      edgeArbitrary,
      edgeArbitrary,
      pointArbitrary,
      (hex, width, height, point) => {
        const raster = createRaster(width, height, () => hex);
        expect(sampleHex(raster, point)).toBe(hex);
      },
    ),
  );
});

test('averages in linear light: equal black and white give #BCBCBC, not #808080', () => {
  const raster = createRaster(2, 2, (column) => (column === 0 ? '#000000' : '#FFFFFF'));

  expect(sampleHex(raster, { x: 0.5, y: 0.5 })).toBe('#BCBCBC');
});

test('covers exactly five by five pixels', () => {
  const createSquare = (radius: number) =>
    createRaster(9, 9, (column, row) =>
      Math.max(Math.abs(column - 4), Math.abs(row - 4)) <= radius ? '#FF0000' : '#0000FF',
    );

  expect(sampleHex(createSquare(2), { x: 0.5, y: 0.5 })).toBe('#FF0000');
  expect(sampleHex(createSquare(1), { x: 0.5, y: 0.5 })).not.toBe('#FF0000');
});

test.each([
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
])('the corner at (%i, %i) averages only the nine pixels that exist', (x, y) => {
  const raster = createRaster(10, 10, (column, row) =>
    Math.abs(column - 9 * x) < 3 && Math.abs(row - 9 * y) < 3 ? '#4C8C3A' : '#FF00FF',
  );

  expect(sampleHex(raster, { x, y })).toBe('#4C8C3A');
});
