import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseRecovery } from '@/core/common/devices/database-recovery';
import { openDatabase } from '@/db/open-database';

/** Shows the screens of a recovery. A browser cannot rename its database, so the last step fails. */
export const browserDatabaseRecovery: DatabaseRecovery = {
  openReplacement: async () => openDatabase(await openDatabaseAsync(':memory:')),
  activateReplacement: () => Promise.reject(new Error('activateReplacement is unavailable in a browser')),
};
