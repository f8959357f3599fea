// The files in test/fixtures/formats were written by the version that each names. Never rewrite one.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unzipSync } from 'fflate';

import { readSnapshot } from '@/data/backup/read-snapshot';
import { MIGRATIONS } from '@/data/migrations/migrate-database';
import { BACKUP_VERSION } from '@/domain/backup/backup-contents';

import recordsV1 from '../fixtures/formats/records-v1.json';
import { openTestLibrary, type TestLibrary } from '../fixtures/open-test-library';
import { restoreBackupBytes } from '../fixtures/stored-data';

const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/formats');

function readFixture(fileName: string) {
  return new Uint8Array(readFileSync(join(FIXTURE_DIRECTORY, fileName)));
}

function readPhotoFilesV1() {
  const entries = unzipSync(readFixture('backup-v1.zip'), {
    filter: ({ name }) => name.startsWith('photos/'),
  });
  return new Map(Object.entries(entries));
}

function openDatabaseV1() {
  const databaseBytes = readFixture('database-v1.sqlite');
  return openTestLibrary({ databaseBytes, photoFiles: readPhotoFilesV1() });
}

function readSchema({ services }: TestLibrary) {
  return services.database.execute('select name, sql from sqlite_schema order by name', []);
}

test('a version 1 database opens with every record', async () => {
  expect(await readSnapshot(await openDatabaseV1())).toEqual(recordsV1);
});

test('a version 1 database migrates to the schema of a new install', async () => {
  expect(await readSchema(await openDatabaseV1())).toEqual(
    await readSchema(await openTestLibrary()),
  );
});

test('a version 1 backup restores every record and photo file', async () => {
  const library = await openTestLibrary();

  await restoreBackupBytes(library, readFixture('backup-v1.zip'));

  expect(await readSnapshot(library)).toEqual(recordsV1);
  expect(library.services.photoStore.files).toEqual(readPhotoFilesV1());
});

test.each([`database-v${MIGRATIONS.length}.sqlite`, `backup-v${BACKUP_VERSION}.zip`])(
  'the current format has the fixture %s',
  (fileName) => {
    expect(existsSync(join(FIXTURE_DIRECTORY, fileName))).toBe(true);
  },
);
