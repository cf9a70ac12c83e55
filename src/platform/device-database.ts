import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from '@/db/open-database';
import type { Database } from '@/db/tables';

export const DATABASE_FILE_NAME = 'farm-finance.db';

export async function openDeviceDatabase(): Promise<Database> {
  return openDatabase(await openDatabaseAsync(DATABASE_FILE_NAME));
}
