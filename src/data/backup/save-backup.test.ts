import { unzipSync } from 'fflate';

import { openTestLibrary, type TestLibrary } from '../../../test/fixtures/open-test-library';
import { createBackupBytes, storePhoto } from '../../../test/fixtures/stored-data';
import { getSettings } from '../settings';
import { saveBackup } from './save-backup';

let library: TestLibrary;

beforeEach(async () => {
  library = await openTestLibrary();
});

test('the file is a standard zip of library.json and the photos', async () => {
  const photoId = await storePhoto(library, Uint8Array.of(1, 2, 3));

  const entries = unzipSync(await createBackupBytes(library));

  expect({ ...entries }).toEqual({
    'library.json': expect.any(Uint8Array),
    [`photos/${photoId}.jpg`]: Uint8Array.of(1, 2, 3),
  });
});

test('a saved backup sets lastBackupAt', async () => {
  library.services.getCurrentTime = () => new Date('2026-03-01T10:00:00.000Z');

  await saveBackup(library);

  expect((await getSettings(library)).lastBackupAt).toBe('2026-03-01T10:00:00.000Z');
});

test('a cancelled backup does not set lastBackupAt', async () => {
  library.services.backupFiles.isSaveCancelled = true;

  await saveBackup(library);

  expect((await getSettings(library)).lastBackupAt).toBeNull();
});

test('each photo is written and reported before the next is read', async () => {
  const { photoStore, backupFiles } = library.services;
  await storePhoto(library, Uint8Array.of(1));
  await storePhoto(library, Uint8Array.of(2));
  const events: string[] = [];
  const { readFile } = photoStore;
  photoStore.readFile = (path) => {
    events.push('read');
    return readFile(path);
  };
  jest.spyOn(backupFiles, 'createFile').mockResolvedValue({
    async append(bytes) {
      if (bytes.length === 1) events.push('write');
    },
    close: jest.fn(),
    discard: jest.fn(),
  });

  await saveBackup(library, (fraction) => events.push(fraction.toFixed(2)));

  expect(events).toEqual(['0.00', 'read', 'write', '0.33', 'read', 'write', '0.67']);
});
