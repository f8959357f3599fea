import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { Database, SqlValue } from '@/services/database';

import type { Tables } from './tables';

function createDriver(database: Database): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      return { rows: (await database.execute(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('The Database service does not support streamQuery');
    },
  };

  async function executeStatement(sql: string): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw(sql));
  }

  return {
    init: () => executeStatement('pragma foreign_keys = on'),
    acquireConnection: async () => connection,
    beginTransaction: () => executeStatement('begin'),
    commitTransaction: () => executeStatement('commit'),
    rollbackTransaction: () => executeStatement('rollback'),
    releaseConnection: async () => undefined,
    destroy: async () => undefined,
  };
}

/**
 * Returns Kysely over `database`. SqliteAdapter declares a single connection, so Kysely queues
 * queries and none runs inside another caller's transaction. Results carry rows but no affected
 * row count: use `returning` to learn what a write matched.
 */
export function createQueryBuilder(database: Database): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => createDriver(database),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
