import { openTestLibrary, type TestLibrary } from '../../test/fixtures/open-test-library';
import { createCustomPaintInput, storeEveryRecordKind } from '../../test/fixtures/stored-data';
import {
  createCustomPaint,
  deleteCustomPaint,
  replaceWithCustomCopy,
  updateCustomPaint,
} from './custom-paints';
import { getPaintUsage, listPaints } from './paints';
import { listPalettes } from './palettes';
import { listRecipes } from './recipes';

let library: TestLibrary;
let ids: Awaited<ReturnType<typeof storeEveryRecordKind>>;

beforeEach(async () => {
  library = await openTestLibrary();
  ids = await storeEveryRecordKind(library);
});

test('a lower-case hex is stored in upper case', async () => {
  await updateCustomPaint(library, { id: ids.paintId, changes: { hex: '#abcdef' } });

  expect((await listPaints(library)).at(-1)?.hex).toBe('#ABCDEF');
});

test('a custom paint may have the name of a catalog paint', async () => {
  await createCustomPaint(library, { paint: createCustomPaintInput({ name: 'Catalog paint 0' }) });

  expect((await listPaints(library)).at(-1)).toMatchObject({
    name: 'Catalog paint 0',
    isCustom: true,
  });
});

test('a catalog paint cannot be deleted', async () => {
  await expect(deleteCustomPaint(library, 'cat-0')).rejects.toThrow('read-only');
});

test('usage names the palettes and recipes that hold the paint', async () => {
  expect(await getPaintUsage(library, ids.paintId)).toEqual({
    palettes: [{ id: ids.paletteId, name: 'Studio' }],
    recipes: [{ id: ids.recipeId, name: 'Sap green glaze' }],
  });
});

test('deleting a paint leaves its recipes unchanged', async () => {
  const expected = await listRecipes(library);

  await deleteCustomPaint(library, ids.paintId);

  expect(await listRecipes(library)).toEqual(expected);
});

test("a custom copy takes the original's position and other properties", async () => {
  const original = (await listPalettes(library))[0].paints[1];

  const id = await replaceWithCustomCopy(library, {
    paletteId: ids.paletteId,
    paintId: original.id,
    changes: { hex: '#112233' },
  });

  expect((await listPalettes(library))[0].paints[1]).toEqual({
    ...original,
    id,
    name: 'Catalog paint 1 (mine)',
    hex: '#112233',
    colorSource: 'user',
    isCustom: true,
  });
});
