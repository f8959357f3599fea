import { z } from 'zod';
import catalog from '../../../assets/catalog.json';
import { paintSchema } from '../paint';
import { COLLECTIONS } from './collections';
import { MATERIALS_BY_PAINT_ID } from './paint-materials';
import { getPigmentName } from './pigment-names';
import { STARTER_SETS } from './starter-sets';

const { paints } = catalog;
const findPaint = (paintId) => paints.find(({ id }) => id === paintId);

describe('the bundled catalog', () => {
  it('matches the schema', () => {
    const catalogSchema = z.strictObject({
      version: z.int().positive(),
      paints: z.array(paintSchema.extend({ isCustom: z.literal(false), note: z.string().min(40) })),
    });
    expect(catalogSchema.safeParse(catalog).error).toBeUndefined();
  });

  it('has at least 300 paints', () => {
    expect(paints.length).toBeGreaterThanOrEqual(300);
  });

  it('has at least 20 iridescent and pearlescent paints', () => {
    const shimmerPaints = paints.filter(({ specialType }) => specialType !== 'none');
    expect(shimmerPaints.length).toBeGreaterThanOrEqual(20);
  });

  it.each(['id', 'name', 'note'])('has a unique %s for each paint', (field) => {
    expect(new Set(paints.map((paint) => paint[field])).size).toBe(paints.length);
  });

  it('marks branded colors as published and all others as estimated', () => {
    const mislabeledPaints = paints.filter(
      ({ brand, colorSource }) => colorSource !== (brand ? 'published' : 'estimated'),
    );
    expect(mislabeledPaints).toEqual([]);
  });

  it('has a name for every pigment code', () => {
    const codes = paints.flatMap(({ pigments }) => pigments);
    expect(codes.filter((code) => getPigmentName(code) === null)).toEqual([]);
  });

  it('names a material only for paints that have no pigment code', () => {
    const paintIds = Object.keys(MATERIALS_BY_PAINT_ID);
    expect(paintIds.filter((id) => findPaint(id)?.pigments.length !== 0)).toEqual([]);
  });

  it('puts every paint in a listed collection', () => {
    expect(new Set(paints.map(({ collection }) => collection))).toEqual(
      new Set(COLLECTIONS.map(({ name }) => name)),
    );
  });
});

it.each(COLLECTIONS)('the cover of $name shows its own paints', ({ name, coverPaintIds }) => {
  const coverCollections = coverPaintIds.map((paintId) => findPaint(paintId)?.collection);
  expect(new Set(coverCollections)).toEqual(new Set([name]));
});

it.each(STARTER_SETS)('the $name starter set lists distinct catalog paints', ({ paintIds }) => {
  expect([...new Set(paintIds)].filter(findPaint)).toEqual(paintIds);
});
