import type { BackupFiles } from './backup-files';
import type { Database } from './database';
import type { PhotoServices } from './photo-services';

/** Everything that the app needs from the device. Each entry point supplies an implementation. */
export interface Services extends PhotoServices {
  readonly database: Database;
  readonly backupFiles: BackupFiles;
  readonly appVersion: string;
  /** Returns a random version 4 UUID. */
  createId(): string;
  getCurrentTime(): Date;
}
