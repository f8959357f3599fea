import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

import type { Database } from '@/services/database';

import { isWriteStatement, openSqlJsDatabase } from '../../dev/services/sql-js-database';
import { createFakePhotoServices } from './photo-services';
import { createWriteFaults } from './write-faults';

export type FakeServices = Awaited<ReturnType<typeof createFakeServices>>;

/** Returns services on in-memory SQLite, opened from `databaseBytes` if given. */
export async function createFakeServices({ databaseBytes }: { databaseBytes?: Uint8Array } = {}) {
  const wasmBinary = Uint8Array.from(readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')));
  const sqlJs = await initSqlJs({ wasmBinary: wasmBinary.buffer });
  const sqlJsDatabase = openSqlJsDatabase(sqlJs, databaseBytes);
  const { recordWrite, failWrite, getWriteCount } = createWriteFaults();

  const database: Database = {
    async execute(sql, parameters) {
      if (isWriteStatement(sql)) recordWrite();
      return sqlJsDatabase.execute(sql, parameters);
    },
  };

  return {
    ...createFakePhotoServices(),
    database,
    appVersion: '1.2.3',
    createId: (): string => randomUUID(),
    getCurrentTime: () => new Date(),
    exportDatabaseBytes: sqlJsDatabase.exportBytes,
    failWrite,
    getWriteCount,
  };
}
