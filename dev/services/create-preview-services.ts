import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import packageJson from '../../package.json';
import { createPreviewPhotoServices } from './photo-services';
import { openPreviewDatabase } from './preview-database';

export async function createPreviewServices(): Promise<Services> {
  return {
    ...createPreviewPhotoServices(),
    database: await openPreviewDatabase(),
    appVersion: packageJson.version,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
