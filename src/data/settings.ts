import type { Settings } from '@/domain/settings';

import type { Library } from './library';

export function getSettings({ db }: Library): Promise<Settings> {
  return db
    .selectFrom('settings')
    .select(['appearance', 'mixingModelId', 'lastTargetHex', 'lastBackupAt', 'lastPhotoId'])
    .executeTakeFirstOrThrow();
}

export async function updateSettings({ db }: Library, changes: Partial<Settings>): Promise<void> {
  await db.updateTable('settings').set(changes).execute();
}
