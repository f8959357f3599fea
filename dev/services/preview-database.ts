import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/services/database';

import { isWriteStatement, openSqlJsDatabase } from './sql-js-database';

const STORAGE_KEY = 'database';

/** Opens SQLite as WebAssembly, and saves its file to IndexedDB after each committed write. */
export async function openPreviewDatabase(): Promise<Database> {
  const [sqlJs, storedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  const database = openSqlJsDatabase(sqlJs, storedBytes);
  let isInTransaction = false;

  return {
    async execute(sql, parameters) {
      if (sql === 'begin') isInTransaction = true;
      if (sql === 'commit' || sql === 'rollback') isInTransaction = false;
      const rows = await database.execute(sql, parameters);
      if (!isInTransaction && isWriteStatement(sql)) await set(STORAGE_KEY, database.exportBytes());
      return rows;
    },
  };
}
