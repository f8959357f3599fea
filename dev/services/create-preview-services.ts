import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import packageJson from '../../package.json';
import { createPreviewBackupFiles } from './backup-files';
import { createPreviewPhotoServices } from './photo-services';
import { openPreviewDatabase } from './preview-database';

export async function createPreviewServices(): Promise<Services> {
  return {
    ...createPreviewPhotoServices(),
    database: await openPreviewDatabase(),
    backupFiles: createPreviewBackupFiles(),
    appVersion: packageJson.version,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
