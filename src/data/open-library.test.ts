import { NewerDatabaseError } from '@/domain/newer-database-error';

import catalog from '../../assets/catalog.json';
import { createFakeServices } from '../../test/fakes/create-fake-services';
import { createPaint } from '../../test/fixtures/create-paint';
import { openTestLibrary, TEST_CATALOG } from '../../test/fixtures/open-test-library';
import { dumpStorage, storeEveryRecordKind } from '../../test/fixtures/stored-data';
import { readSnapshot } from './backup/read-snapshot';
import { openLibrary } from './open-library';
import { listPaints } from './paints';
import { createPalette, listPalettes } from './palettes';

test('the first start imports the bundled catalog unchanged', async () => {
  const library = await openLibrary(await createFakeServices(), catalog);

  expect(await listPaints(library)).toEqual(catalog.paints);
});

test('a restart finds the same data and writes nothing', async () => {
  const library = await openTestLibrary();
  await storeEveryRecordKind(library);

  const restarted = await openTestLibrary({
    databaseBytes: library.services.exportDatabaseBytes(),
    photoFiles: library.services.photoStore.files,
  });

  expect(await dumpStorage(restarted)).toEqual(await dumpStorage(library));
  expect(restarted.services.getWriteCount()).toBe(0);
});

test('a database from a newer version is refused and left intact', async () => {
  const { services } = await openTestLibrary();
  await services.database.execute('pragma user_version = 999', []);
  const expectedBytes = services.exportDatabaseBytes();

  await expect(openLibrary(services, catalog)).rejects.toBeInstanceOf(NewerDatabaseError);

  expect(Buffer.compare(services.exportDatabaseBytes(), expectedBytes)).toBe(0);
});

test('a start succeeds when the photo directory cannot be listed', async () => {
  const services = await createFakeServices();
  jest.spyOn(services.photoStore, 'listFiles').mockRejectedValue(new Error('Busy'));

  expect(await listPalettes(await openLibrary(services, TEST_CATALOG))).toEqual([]);
});

describe('a catalog upgrade', () => {
  const [firstPaint, ...otherPaints] = TEST_CATALOG.paints;
  const revisedPaint = { ...firstPaint, hex: '#ABCDEF', note: 'Revised' };
  const addedPaint = createPaint('#123456', {
    id: 'cat-new',
    name: 'Handmade ochre',
    isCustom: false,
  });
  const nextCatalog = { version: 2, paints: [revisedPaint, ...otherPaints, addedPaint] };

  test('adds and revises paints', async () => {
    const { services } = await openTestLibrary();

    const library = await openLibrary(services, nextCatalog);

    expect(await listPaints(library)).toEqual(nextCatalog.paints);
  });

  test("leaves the painter's records unchanged", async () => {
    const library = await openTestLibrary();
    await storeEveryRecordKind(library);
    const expected = { ...(await readSnapshot(library)), catalogPaints: expect.anything() };

    const upgraded = await openLibrary(library.services, nextCatalog);

    expect(await readSnapshot(upgraded)).toEqual(expected);
  });

  test('keeps a paint that the new version omits', async () => {
    const library = await openTestLibrary();
    await createPalette(library, { name: 'Studio', paintIds: [firstPaint.id] });

    const upgraded = await openLibrary(library.services, { version: 2, paints: otherPaints });

    expect((await listPalettes(upgraded))[0].paints).toEqual([firstPaint]);
  });
});

test.each([
  ['a second active palette', 'update palettes set isActive = 1', 'UNIQUE'],
  ['a duplicate palette name', "update palettes set nameKey = 'a'", 'UNIQUE'],
  ['a paint twice in a palette', "update palettePaints set paintId = 'cat-0'", 'UNIQUE'],
  ['a 61st palette position', 'update palettePaints set position = position + 60', 'CHECK'],
  ['deleting a paint that a palette holds', 'delete from paints', 'FOREIGN KEY'],
  ['a link to an unknown sample', "update recipes set sampleId = 'a'", 'FOREIGN KEY'],
  ['a malformed color', "update paints set hex = '#abcdef'", 'CHECK'],
  ['half of a white point', 'update photos set whitePointX = null', 'CHECK'],
])('the schema rejects %s', async (_, sql, constraint) => {
  const library = await openTestLibrary();
  await storeEveryRecordKind(library);

  await expect(library.services.database.execute(sql, [])).rejects.toThrow(constraint);
});
