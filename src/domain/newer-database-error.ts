/** The database was written by a later version of the app. It has been left untouched. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';

  constructor(storedVersion: number, supportedVersion: number) {
    super(`Database schema version ${storedVersion} is above the supported ${supportedVersion}`);
  }
}
