import { sql, type Kysely } from 'kysely';

import { NewerDatabaseError } from '@/domain/newer-database-error';

import type { Tables } from '../tables';
import { CREATE_TABLES } from './001-create-tables';

/** The statements at index N take the schema from version N to version N + 1. Append only. */
export const MIGRATIONS: readonly (readonly string[])[] = [CREATE_TABLES];

export async function migrateDatabase(db: Kysely<Tables>): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`pragma user_version`.execute(db);
  const storedVersion = rows[0].user_version;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion, MIGRATIONS.length);
  }

  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await db.transaction().execute(async (transaction) => {
      for (const statement of MIGRATIONS[version]) await sql.raw(statement).execute(transaction);
      // user_version is in the file header, so it commits or rolls back with the statements.
      await sql`pragma user_version = ${sql.lit(version + 1)}`.execute(transaction);
    });
  }
}
