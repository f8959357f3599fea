import fc from 'fast-check';
import { createPaint } from '../../../test/fixtures/create-paint';
import { filterPaints, listPigmentCodesByUse, toggleFilter } from './paint-filters';

const cyan = createPaint('#0867A0', { pigments: ['PB15:3'], staining: 'high' });
const ultramarine = createPaint('#315DD1', {
  pigments: ['PB29'],
  granulating: true,
  collection: 'Sea and Sky',
});
const pearlYellow = createPaint('#FDDA25', {
  pigments: ['PW20', 'PB29'],
  specialType: 'pearlescent',
  transparency: 'opaque',
});
const paints = [cyan, ultramarine, pearlYellow];

const FILTER_CASES = [
  [{ key: 'collection', value: 'Sea and Sky' }, [ultramarine]],
  [{ key: 'hueFamily', value: 'blue' }, [cyan, ultramarine]],
  [{ key: 'pigment', value: 'PB15' }, [cyan]],
  [{ key: 'transparency', value: 'opaque' }, [pearlYellow]],
  [{ key: 'staining', value: 'high' }, [cyan]],
  [{ key: 'specialistType', value: 'granulating' }, [ultramarine]],
  [{ key: 'specialistType', value: 'pearlescent' }, [pearlYellow]],
];

describe('filterPaints', () => {
  it.each(FILTER_CASES)('applies %j', (filter, expectedPaints) => {
    expect(filterPaints(paints, [filter])).toEqual(expectedPaints);
  });

  it('returns the union for values of one key', () => {
    const filters = ['granulating', 'pearlescent'].map((value) => ({
      key: 'specialistType',
      value,
    }));
    expect(filterPaints(paints, filters)).toEqual([ultramarine, pearlYellow]);
  });

  it('returns the intersection for different keys', () => {
    const filters = [
      { key: 'hueFamily', value: 'blue' },
      { key: 'pigment', value: 'PB29' },
    ];
    expect(filterPaints(paints, filters)).toEqual([ultramarine]);
  });
});

it('toggling a filter twice restores the selection', () => {
  const allFilters = FILTER_CASES.map(([filter]) => filter);
  fc.assert(
    fc.property(fc.subarray(allFilters), fc.constantFrom(...allFilters), (filters, toggled) => {
      const result = toggleFilter(toggleFilter(filters, toggled), toggled);
      expect(new Set(result)).toEqual(new Set(filters));
    }),
  );
});

it('lists base pigment codes with the most used first', () => {
  expect(listPigmentCodesByUse(paints)).toEqual(['PB29', 'PB15', 'PW20']);
});
