import type { SqlJsStatic } from 'sql.js';

import type { Database, SqlRow } from '@/services/database';

const WRITE_STATEMENT = /^\s*(insert|update|delete|create|alter|drop|pragma user_version =)/i;

interface SqlJsDatabase extends Database {
  /** Returns the database file. Rolls back a transaction that is open, as a killed app would. */
  exportBytes(): Uint8Array;
}

/** 'pending' changes data inside a transaction. 'durable' changes the database file. */
type WriteKind = 'none' | 'pending' | 'durable';

/** Returns a function to call with each statement in turn. A read-only commit is not a write. */
export function createWriteClassifier(): (sql: string) => WriteKind {
  let transaction: { hasWritten: boolean } | null = null;
  return (sql) => {
    if (sql === 'begin' || sql === 'commit' || sql === 'rollback') {
      const isDurable = sql === 'commit' && transaction?.hasWritten;
      transaction = sql === 'begin' ? { hasWritten: false } : null;
      return isDurable ? 'durable' : 'none';
    }
    if (!WRITE_STATEMENT.test(sql)) return 'none';
    if (!transaction) return 'durable';
    transaction.hasWritten = true;
    return 'pending';
  };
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
