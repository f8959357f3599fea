import type { SqlJsStatic } from 'sql.js';

import type { Database, SqlRow } from '@/services/database';

export interface SqlJsDatabase extends Database {
  /** Returns the database file. Rolls back a transaction that is open, as a killed app would. */
  exportBytes(): Uint8Array;
}

/** Returns true if `sql` can change stored data. A commit counts, since it writes to the file. */
export function isWriteStatement(sql: string): boolean {
  return /^\s*(insert|update|delete|create|alter|drop|commit|pragma user_version =)/i.test(sql);
}

/** Opens an in-memory SQLite database from the file `bytes`, or an empty one. */
export function openSqlJsDatabase(sqlJs: SqlJsStatic, bytes?: Uint8Array): SqlJsDatabase {
  // sql.js writes into the array that it is given.
  const connection = new sqlJs.Database(bytes && Uint8Array.from(bytes));

  return {
    async execute(sql, parameters) {
      const statement = connection.prepare(sql);
      try {
        statement.bind([...parameters]);
        const rows: SqlRow[] = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    exportBytes() {
      // export() reopens the connection, which resets the foreign_keys pragma.
      const [[foreignKeys]] = connection.exec('pragma foreign_keys')[0].values;
      const exportedBytes = connection.export();
      connection.run(`pragma foreign_keys = ${foreignKeys}`);
      return exportedBytes;
    },
  };
}
