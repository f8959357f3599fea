import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Database } from '@/services/database';

import { createWriteClassifier, openSqlJsDatabase } from './sql-js-database';

const STORAGE_KEY = 'database';

/** Opens SQLite as WebAssembly, and saves its file to IndexedDB after each committed write. */
export async function openPreviewDatabase(): Promise<Database> {
  const [sqlJs, storedBytes] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    get<Uint8Array>(STORAGE_KEY),
  ]);
  let savedBytes = storedBytes;
  let database = openSqlJsDatabase(sqlJs, savedBytes);
  const classifyWrite = createWriteClassifier();

  async function saveOrRevert(): Promise<void> {
    const bytes = database.exportBytes();
    try {
      await set(STORAGE_KEY, bytes);
      savedBytes = bytes;
    } catch (error) {
      // On a phone, a write that does not reach the disk is rolled back.
      database = openSqlJsDatabase(sqlJs, savedBytes);
      await database.execute('pragma foreign_keys = on', []);
      throw error;
    }
  }

  return {
    async execute(sql, parameters) {
      const writeKind = classifyWrite(sql);
      const rows = await database.execute(sql, parameters);
      if (writeKind === 'durable') await saveOrRevert();
      return rows;
    },
  };
}
