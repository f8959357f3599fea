import fc from 'fast-check';

import { readSnapshot } from '@/data/backup/read-snapshot';

import { openTestLibrary } from '../fixtures/open-test-library';
import { createBackupBytes, dumpStorage, restoreBackupBytes } from '../fixtures/stored-data';
import { createEmptyModel, runSteps, stepsArbitrary } from './library-operations';

const RUN_OPTIONS = { numRuns: 25 };

/** Returns a library that was backed up after `stepsBefore` and then changed by `stepsAfter`. */
async function createBackedUpLibrary(
  stepsBefore: Parameters<typeof runSteps>[2],
  stepsAfter: Parameters<typeof runSteps>[2] = [],
) {
  const library = await openTestLibrary();
  const model = createEmptyModel();
  await runSteps(library, model, stepsBefore);
  const backupBytes = await createBackupBytes(library);
  await runSteps(library, model, stepsAfter);
  return { library, backupBytes };
}

test('a restore on a new phone reproduces the library and its files', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const { library, backupBytes } = await createBackedUpLibrary(steps);
    const newLibrary = await openTestLibrary();

    await restoreBackupBytes(newLibrary, backupBytes);

    expect(await readSnapshot(newLibrary)).toEqual(await readSnapshot(library));
    expect(newLibrary.services.photoStore.files).toEqual(library.services.photoStore.files);
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('a restore keeps every stored record as it was', async () => {
  const property = fc.asyncProperty(stepsArbitrary, stepsArbitrary, async (before, after) => {
    const { library, backupBytes } = await createBackedUpLibrary(before, after);
    const { palettes, customPaints, photos, recipes } = await readSnapshot(library);

    await restoreBackupBytes(library, backupBytes);

    expect(await readSnapshot(library)).toMatchObject({
      palettes: expect.arrayContaining(palettes),
      customPaints: expect.arrayContaining(customPaints),
      photos: expect.arrayContaining(photos),
      recipes: expect.arrayContaining(recipes),
    });
  });

  await fc.assert(property, RUN_OPTIONS);
});

test('a second restore changes nothing', async () => {
  const property = fc.asyncProperty(stepsArbitrary, stepsArbitrary, async (before, after) => {
    const { library, backupBytes } = await createBackedUpLibrary(before, after);
    await restoreBackupBytes(library, backupBytes);
    const expected = await dumpStorage(library);

    await restoreBackupBytes(library, backupBytes);

    expect(await dumpStorage(library)).toEqual(expected);
  });

  await fc.assert(property, RUN_OPTIONS);
});
