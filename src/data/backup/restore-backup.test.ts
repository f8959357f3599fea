import { zipSync } from 'fflate';

import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { openTestLibrary, type TestLibrary } from '../../../test/fixtures/open-test-library';
import {
  createBackupBytes,
  openBackupBytes,
  restoreBackupBytes,
  storeEveryRecordKind,
  storePhoto,
} from '../../../test/fixtures/stored-data';
import { updateCustomPaint } from '../custom-paints';
import { openLibrary } from '../open-library';
import { createPalette, deletePalette, listPalettes, renamePalette } from '../palettes';
import { getPhotoPath } from '../photo-path';
import { updateRecipe } from '../recipes';
import { moveSample } from '../samples';
import { getSettings, updateSettings } from '../settings';
import { readSnapshot } from './read-snapshot';
import { restoreBackup } from './restore-backup';

const NO_RECORDS = { palettes: 0, customPaints: 0, recipes: 0, photos: 0 };

let library: TestLibrary;
let ids: Awaited<ReturnType<typeof storeEveryRecordKind>>;
let backupBytes: Uint8Array;

beforeEach(async () => {
  library = await openTestLibrary();
  ids = await storeEveryRecordKind(library);
  await updateSettings(library, { appearance: 'dark' });
  backupBytes = await createBackupBytes(library);
});

describe('on the phone that made the backup', () => {
  test('unchanged records are not added', async () => {
    expect(await restoreBackupBytes(library, backupBytes)).toEqual(NO_RECORDS);
  });

  test('a deleted palette comes back without becoming active', async () => {
    await deletePalette(library, ids.paletteId);

    await restoreBackupBytes(library, backupBytes);

    expect(await listPalettes(library)).toContainEqual(
      expect.objectContaining({ name: 'Studio', isActive: false }),
    );
  });

  test('a changed palette is kept beside a copy', async () => {
    await renamePalette(library, { id: ids.paletteId, name: 'Desk' });

    await restoreBackupBytes(library, backupBytes);

    const names = (await listPalettes(library)).map((palette) => palette.name);
    expect(names.sort()).toEqual(['Desk', 'Studio (restored)', 'Été 🎨']);
  });

  test('a changed recipe is kept beside a copy', async () => {
    await updateRecipe(library, { id: ids.recipeId, changes: { water: 80 } });

    await restoreBackupBytes(library, backupBytes);

    expect((await readSnapshot(library)).recipes).toMatchObject([
      { name: 'Sap green glaze', water: 80 },
      { name: 'Sap green glaze (restored)', water: 30, sampleId: ids.sampleId },
    ]);
  });

  test('a changed custom paint is copied without its palettes and recipes', async () => {
    await updateCustomPaint(library, { id: ids.paintId, changes: { hex: '#000000' } });

    const added = await restoreBackupBytes(library, backupBytes);

    expect(added).toEqual({ ...NO_RECORDS, customPaints: 1 });
  });

  test('a photo with changed samples is kept beside a copy with its own file', async () => {
    await moveSample(library, { id: ids.sampleId, x: 1, y: 1, hex: '#000000' });

    await restoreBackupBytes(library, backupBytes);

    expect((await readSnapshot(library)).photos).toMatchObject([
      { hasFile: true, samples: [{ hex: '#000000' }] },
      { hasFile: true, samples: [{ hex: '#4C8C3A' }] },
    ]);
  });

  test('a missing photo file comes back', async () => {
    const { files } = library.services.photoStore;
    files.clear();

    await restoreBackupBytes(library, backupBytes);

    expect(files).toEqual(new Map([[getPhotoPath(ids.photoId), Uint8Array.of(1, 2, 3)]]));
  });

  test('settings are not overwritten', async () => {
    await updateSettings(library, { appearance: 'light' });

    await restoreBackupBytes(library, backupBytes);

    expect((await getSettings(library)).appearance).toBe('light');
  });
});

describe('on another phone', () => {
  let otherLibrary: TestLibrary;

  beforeEach(async () => {
    otherLibrary = await openTestLibrary();
  });

  test('an empty library takes the settings', async () => {
    await restoreBackupBytes(otherLibrary, backupBytes);

    expect((await getSettings(otherLibrary)).appearance).toBe('dark');
  });

  test('a name clash is kept as a copy', async () => {
    await createPalette(otherLibrary, { name: 'STUDIO' });

    await restoreBackupBytes(otherLibrary, backupBytes);

    const names = (await listPalettes(otherLibrary)).map((palette) => palette.name);
    expect(names.sort()).toEqual(['STUDIO', 'Studio (restored)', 'Été 🎨']);
  });

  test('a palette keeps catalog paints that an older catalog lacks', async () => {
    const services = await createFakeServices();
    const olderLibrary = { ...(await openLibrary(services, { version: 0, paints: [] })), services };

    await restoreBackupBytes(olderLibrary, backupBytes);

    expect(await listPalettes(olderLibrary)).toEqual(await listPalettes(library));
  });

  test('a photo whose file was missing keeps its samples', async () => {
    library.services.photoStore.files.clear();

    await restoreBackupBytes(otherLibrary, await createBackupBytes(library));

    expect((await readSnapshot(otherLibrary)).photos).toMatchObject([
      { hasFile: false, samples: [{ id: ids.sampleId }] },
    ]);
  });

  test('a photo whose bytes contain zip signatures is restored intact', async () => {
    const bytes = zipSync({ 'library.json': Uint8Array.of(1) });
    const photoId = await storePhoto(library, bytes);

    await restoreBackupBytes(otherLibrary, await createBackupBytes(library));

    expect(otherLibrary.services.photoStore.files.get(getPhotoPath(photoId))).toEqual(bytes);
  });

  test('each photo is written before the next is read', async () => {
    await storePhoto(library, Uint8Array.of(4));
    const backup = await openBackupBytes(otherLibrary, await createBackupBytes(library));
    const fileCountsAtRead: number[] = [];

    await restoreBackup(otherLibrary, {
      ...backup,
      readPhoto(photoId) {
        fileCountsAtRead.push(otherLibrary.services.photoStore.files.size);
        return backup.readPhoto(photoId);
      },
    });

    expect(fileCountsAtRead).toEqual([0, 1]);
  });
});
