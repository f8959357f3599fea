import fc from 'fast-check';
import { createPaint } from '../../../test/fixtures/create-paint';
import { convertRgbToHex } from '../color/srgb';
import { getHueFamily, HUE_FAMILIES, sortByColorWheel } from './hue-family';

const byteArbitrary = fc.integer({ min: 0, max: 255 });
const paintArbitrary = fc
  .tuple(byteArbitrary, byteArbitrary, byteArbitrary)
  .map((rgb) => createPaint(convertRgbToHex(rgb)));

describe('getHueFamily', () => {
  it.each([
    ['#F6E72A', 'yellow'],
    ['#F7781A', 'orange'],
    ['#CF2A24', 'red'],
    ['#D6507F', 'pink'],
    ['#F5B3AC', 'pink'],
    ['#5E3282', 'violet'],
    ['#2A3AAE', 'blue'],
    ['#1F8A92', 'turquoise'],
    ['#4C8C3A', 'green'],
    ['#7E6B2B', 'green'],
    ['#CDB05F', 'yellow'],
    ['#795036', 'earth'],
    ['#4E565C', 'neutral'],
    ['#FFFFFF', 'neutral'],
  ])('classifies %s as %s', (hex, expectedFamily) => {
    expect(getHueFamily(createPaint(hex))).toBe(expectedFamily);
  });

  it.each([
    ['a bright ochre', '#EA933B', 'PY43', 'earth'],
    ['a dull umber', '#504238', 'PBr7', 'earth'],
    ['a violet-looking ultramarine', '#3A2596', 'PB29', 'blue'],
  ])('classifies %s by its pigment', (_, hex, pigmentCode, expectedFamily) => {
    expect(getHueFamily(createPaint(hex, { pigments: [pigmentCode] }))).toBe(expectedFamily);
  });
});

describe('sortByColorWheel', () => {
  it('runs from cool to warm within the yellows', () => {
    const [lemon, gamboge] = [createPaint('#F6E72A'), createPaint('#FDB720')];
    expect(sortByColorWheel([gamboge, lemon])).toEqual([lemon, gamboge]);
  });

  it('keeps every paint and groups them in family order', () => {
    fc.assert(
      fc.property(fc.array(paintArbitrary), (paints) => {
        const expectedFamilies = HUE_FAMILIES.flatMap((family) =>
          paints.map(getHueFamily).filter((paintFamily) => paintFamily === family),
        );
        expect(sortByColorWheel(paints).map(getHueFamily)).toEqual(expectedFamilies);
      }),
    );
  });
});
