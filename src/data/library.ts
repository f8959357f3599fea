import type { Kysely } from 'kysely';

import type { Services } from '@/services/services';

import type { Tables } from './tables';

/** The painter's stored data. Every query function takes it as its first parameter. */
export interface Library {
  readonly db: Kysely<Tables>;
  readonly services: Services;
}

/**
 * Runs `operation` in a transaction, or as part of the one that `library` is already in.
 * `operation` must query through the library that it is passed: there is one connection, so a
 * query on the outer library would wait for this transaction forever.
 */
export function runTransaction<Result>(
  library: Library,
  operation: (transaction: Library) => Promise<Result>,
): Promise<Result> {
  if (library.db.isTransaction) return operation(library);
  return library.db.transaction().execute((db) => operation({ ...library, db }));
}

export function getTimestamp({ services }: Library): string {
  return services.getCurrentTime().toISOString();
}
