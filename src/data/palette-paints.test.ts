import {
  openTestLibrary,
  TEST_CATALOG,
  type TestLibrary,
} from '../../test/fixtures/open-test-library';
import {
  addPalettePaints,
  listPalettePaintIds,
  removePalettePaint,
  reorderPalettePaints,
  restorePalettePaint,
} from './palette-paints';
import { createPalette } from './palettes';

const PAINT_IDS = ['cat-0', 'cat-1', 'cat-2'];

let library: TestLibrary;
let paletteId: string;

beforeEach(async () => {
  library = await openTestLibrary();
  paletteId = await createPalette(library, { name: 'Studio', paintIds: PAINT_IDS });
});

function addCatalogPaintsUpTo(totalCount: number) {
  const paintIds = TEST_CATALOG.paints.slice(3, totalCount).map((paint) => paint.id);
  return addPalettePaints(library, { paletteId, paintIds });
}

test('a paint that is already there is refused', async () => {
  const addition = addPalettePaints(library, { paletteId, paintIds: ['cat-1'] });

  await expect(addition).rejects.toMatchObject({ userMessage: 'Already in this palette' });
});

test('a palette holds 60 paints', async () => {
  await addCatalogPaintsUpTo(60);

  expect(await listPalettePaintIds(library, paletteId)).toHaveLength(60);
});

test('a batch that would make 61 paints adds none', async () => {
  await expect(addCatalogPaintsUpTo(61)).rejects.toMatchObject({
    userMessage: 'A palette holds up to 60 paints',
  });

  expect(await listPalettePaintIds(library, paletteId)).toEqual(PAINT_IDS);
});

test('undoing a removal puts the paint back at its position', async () => {
  const removed = await removePalettePaint(library, { paletteId, paintId: 'cat-1' });

  await restorePalettePaint(library, removed);

  expect(await listPalettePaintIds(library, paletteId)).toEqual(PAINT_IDS);
});

test('a stale order neither adds nor drops a paint', async () => {
  await reorderPalettePaints(library, { paletteId, paintIds: ['cat-2', 'cat-9', 'cat-0'] });

  expect(await listPalettePaintIds(library, paletteId)).toEqual(['cat-2', 'cat-0', 'cat-1']);
});
