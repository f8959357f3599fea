import { saveBackup } from '@/data/backup/save-backup';
import * as customPaints from '@/data/custom-paints';
import { importPhoto } from '@/data/import-photo';
import { openLibrary } from '@/data/open-library';
import * as palettePaints from '@/data/palette-paints';
import * as palettes from '@/data/palettes';
import * as photos from '@/data/photos';
import * as recipes from '@/data/recipes';
import * as samples from '@/data/samples';
import { updateSettings } from '@/data/settings';
import { getSaveErrorMessage } from '@/domain/rule-error';

import { createFakeServices } from '../fakes/create-fake-services';
import { createRecipeInput } from '../fixtures/create-recipe-input';
import { createStripedRaster, encodePng } from '../fixtures/image-files';
import { openTestLibrary, TEST_CATALOG, type TestLibrary } from '../fixtures/open-test-library';
import {
  createBackupBytes,
  createCustomPaintInput,
  dumpStorage,
  restoreBackupBytes,
  storeEveryRecordKind,
} from '../fixtures/stored-data';

type RecordIds = Awaited<ReturnType<typeof storeEveryRecordKind>>;
type Operation = (library: TestLibrary, ids: RecordIds) => Promise<unknown>;

const POINT = { x: 0.1, y: 0.9, hex: '#102030' };

const OPERATIONS: Record<string, Operation> = {
  createPalette: (library) => palettes.createPalette(library, { name: 'New', paintIds: ['cat-3'] }),
  renamePalette: (library, ids) =>
    palettes.renamePalette(library, { id: ids.paletteId, name: 'New' }),
  duplicatePalette: (library, ids) => palettes.duplicatePalette(library, ids.paletteId),
  deletePalette: (library, ids) => palettes.deletePalette(library, ids.paletteId),
  setActivePalette: (library, ids) => palettes.setActivePalette(library, ids.inactivePaletteId),
  addPalettePaints: (library, { paletteId }) =>
    palettePaints.addPalettePaints(library, { paletteId, paintIds: ['cat-3', 'cat-4'] }),
  removePalettePaint: (library, ids) => palettePaints.removePalettePaint(library, ids),
  restorePalettePaint: (library, { paletteId }) =>
    palettePaints.restorePalettePaint(library, { paletteId, paintId: 'cat-3', position: 1 }),
  reorderPalettePaints: (library, { paletteId, paintId }) =>
    palettePaints.reorderPalettePaints(library, { paletteId, paintIds: [paintId] }),
  createCustomPaint: (library, { paletteId }) =>
    customPaints.createCustomPaint(library, {
      paint: createCustomPaintInput({ name: 'New' }),
      paletteId,
    }),
  updateCustomPaint: (library, ids) =>
    customPaints.updateCustomPaint(library, { id: ids.paintId, changes: { hex: '#000000' } }),
  deleteCustomPaint: (library, ids) => customPaints.deleteCustomPaint(library, ids.paintId),
  replaceWithCustomCopy: (library, { paletteId }) =>
    customPaints.replaceWithCustomCopy(library, { paletteId, paintId: 'cat-0', changes: {} }),
  createRecipe: (library) => recipes.createRecipe(library, createRecipeInput()),
  updateRecipe: (library, ids) =>
    recipes.updateRecipe(library, { id: ids.recipeId, changes: { water: 80 } }),
  deleteRecipe: (library, ids) => recipes.deleteRecipe(library, ids.recipeId),
  importPhoto(library) {
    library.services.photoPicker.queuePhoto(encodePng(createStripedRaster(['#4C8C3A'])));
    return importPhoto(library);
  },
  deletePhoto: (library, ids) => photos.deletePhoto(library, ids.photoId),
  setWhitePoint: (library, { photoId }) =>
    photos.setWhitePoint(library, { photoId, whitePoint: POINT }),
  addSamples: (library, { photoId }) => samples.addSamples(library, { photoId, points: [POINT] }),
  moveSample: (library, ids) => samples.moveSample(library, { id: ids.sampleId, ...POINT }),
  deleteSample: (library, ids) => samples.deleteSample(library, ids.sampleId),
  updateSettings: (library) => updateSettings(library, { appearance: 'dark' }),
  saveBackup: (library) => saveBackup(library),
  async restoreBackup(library) {
    const otherLibrary = await openTestLibrary();
    await storeEveryRecordKind(otherLibrary);
    return restoreBackupBytes(library, await createBackupBytes(otherLibrary));
  },
  upgradeCatalog: ({ services }) => openLibrary(services, { ...TEST_CATALOG, version: 2 }),
};

async function createStoredLibrary() {
  const library = await openTestLibrary();
  return { library, ids: await storeEveryRecordKind(library) };
}

async function countWrites(operation: Operation) {
  const { library, ids } = await createStoredLibrary();
  const initialCount = library.services.getWriteCount();
  await operation(library, ids);
  return library.services.getWriteCount() - initialCount;
}

test.each(Object.entries(OPERATIONS))(
  '%s changes nothing when any one write fails, and a retry succeeds',
  async (_, operation) => {
    const writeCount = await countWrites(operation);
    expect(writeCount).toBeGreaterThan(0);

    for (let writeNumber = 1; writeNumber <= writeCount; writeNumber += 1) {
      const { library, ids } = await createStoredLibrary();
      const initialStorage = await dumpStorage(library);
      library.services.failWrite(writeNumber);

      const message = await operation(library, ids).then(() => 'no error', getSaveErrorMessage);

      expect(message).toBe("Couldn't save – try again");
      expect(await dumpStorage(library)).toEqual(initialStorage);
      expect(library.services.backupFiles.savedFiles.size).toBe(0);
      await operation(library, ids);
      expect(await dumpStorage(library)).not.toEqual(initialStorage);
    }
  },
);

test('a first start that fails at any write succeeds on retry', async () => {
  const completeLibrary = await openTestLibrary();
  const expected = await dumpStorage(completeLibrary);

  for (
    let writeNumber = completeLibrary.services.getWriteCount();
    writeNumber > 0;
    writeNumber -= 1
  ) {
    const services = await createFakeServices();
    services.failWrite(writeNumber);

    await expect(openLibrary(services, TEST_CATALOG)).rejects.toThrow('Injected write failure');
    await openLibrary(services, TEST_CATALOG);

    expect(await dumpStorage({ services })).toEqual(expected);
  }
});

test.each(['importPhoto', 'restoreBackup'])(
  'an app killed during %s, after the file write, starts with its earlier data',
  async (operationName) => {
    const { library, ids } = await createStoredLibrary();
    const { photoStore, exportDatabaseBytes } = library.services;
    const expected = await dumpStorage(library);
    const { writeFile } = photoStore;

    await new Promise<void>((resolve) => {
      photoStore.writeFile = async (path, bytes) => {
        await writeFile(path, bytes);
        resolve();
        return new Promise(() => undefined);
      };
      void OPERATIONS[operationName](library, ids);
    });
    const restarted = await openTestLibrary({
      databaseBytes: exportDatabaseBytes(),
      photoFiles: photoStore.files,
    });

    expect(photoStore.files.size).toBe(expected.files.size + 1);
    expect(await dumpStorage(restarted)).toEqual(expected);
  },
);

test('a photo file that could not be deleted is deleted at the next start', async () => {
  const { library, ids } = await createStoredLibrary();
  const { photoStore } = library.services;
  jest.spyOn(photoStore, 'deleteFile').mockRejectedValueOnce(new Error('Busy'));

  await photos.deletePhoto(library, ids.photoId);
  expect(photoStore.files.size).toBe(1);
  await openLibrary(library.services, TEST_CATALOG);

  expect(photoStore.files.size).toBe(0);
});
