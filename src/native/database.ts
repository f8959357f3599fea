import { ANDROID_DATABASE_PATH, IOS_DOCUMENT_PATH, open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import type { Database } from '@/services/database';

export function openNativeDatabase(): Database {
  const connection = open({
    name: 'library.sqlite',
    // op-sqlite's iOS default is Library/. The document directory also holds the photos, so one
    // iCloud backup exclusion covers all of the painter's data.
    location: Platform.OS === 'ios' ? IOS_DOCUMENT_PATH : ANDROID_DATABASE_PATH,
  });
  return {
    async execute(sql, parameters) {
      const { rows } = await connection.execute(sql, [...parameters]);
      return rows;
    },
  };
}
