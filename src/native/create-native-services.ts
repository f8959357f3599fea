import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import { createNativeBackupFiles } from './backup-files';
import { openNativeDatabase } from './database';
import { createNativePhotoServices } from './photo-services';

export async function createNativeServices(): Promise<Services> {
  return {
    ...createNativePhotoServices(),
    database: openNativeDatabase(),
    backupFiles: createNativeBackupFiles(),
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
