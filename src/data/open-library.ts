import type { Services } from '@/services/services';

import { createQueryBuilder } from './create-query-builder';
import { deleteOrphanFiles } from './delete-orphan-files';
import { importCatalog, type CatalogFile } from './import-catalog';
import type { Library } from './library';
import { migrateDatabase } from './migrations/migrate-database';

/**
 * Brings the database up to date and returns it ready for queries. A failure leaves the stored
 * data as it was, so the call can be retried.
 * @throws NewerDatabaseError if a later version of the app wrote the database.
 */
export async function openLibrary(services: Services, catalog: CatalogFile): Promise<Library> {
  const library = { db: createQueryBuilder(services.database), services };
  await migrateDatabase(library.db);
  await importCatalog(library, catalog);
  await deleteOrphanFiles(library);
  return library;
}
