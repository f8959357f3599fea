import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import type { Database } from '@/services/database';

import { createWriteClassifier, openSqlJsDatabase } from '../../dev/services/sql-js-database';
import { createFakeBackupFiles } from './backup-files';
import { createFakePhotoServices } from './photo-services';
import { createWriteFaults } from './write-faults';

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

interface StoredData {
  databaseBytes?: Uint8Array;
  photoFiles?: ReadonlyMap<string, Uint8Array>;
}

/** Returns services on in-memory SQLite. Pass another instance's data to imitate a restart. */
export async function createFakeServices({ databaseBytes, photoFiles }: StoredData = {}) {
  const wasmBinary = Uint8Array.from(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')));
  const sqlJs = await initSqlJs({ wasmBinary: wasmBinary.buffer });
  const sqlJsDatabase = openSqlJsDatabase(sqlJs, databaseBytes);
  const { recordWrite, failWrite, getWriteCount } = createWriteFaults();

  const classifyWrite = createWriteClassifier();
  const database: Database = {
    async execute(sql, parameters) {
      if (classifyWrite(sql) !== 'none') recordWrite();
      return sqlJsDatabase.execute(sql, parameters);
    },
  };

  const photoServices = createFakePhotoServices();
  const { photoStore } = photoServices;
  const { writeFile } = photoStore;
  photoStore.files = new Map(photoFiles);
  // The fault comes after the bytes land, so a failed write leaves a file to clean up.
  photoStore.writeFile = async (path, bytes) => {
    await writeFile(path, bytes);
    recordWrite();
  };

  return {
    ...photoServices,
    database,
    backupFiles: createFakeBackupFiles(recordWrite),
    appVersion: '1.2.3',
    createId: (): string => randomUUID(),
    getCurrentTime: () => new Date(),
    exportDatabaseBytes: sqlJsDatabase.exportBytes,
    failWrite,
    getWriteCount,
  };
}
