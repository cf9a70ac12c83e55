import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { getOrganisation } from '@/core/settings/organisation';
import { openDatabase } from '@/db/open-database';
import type { Database } from '@/db/tables';
import { DATABASE_FILE_NAME, openDeviceDatabase } from '@/platform/device-database';
import type { DeviceServices } from '@/services/services';

import type { DevOptions } from './dev-options';
import { createSampleFarm } from './sample-farm/create-sample-farm';

/** The farm is built in memory and copied once, because each file access is slow in a browser. */
async function writeSampleFile(services: DeviceServices, isStress: boolean): Promise<void> {
  const sourceDatabase = await openDatabaseAsync(':memory:');
  await createSampleFarm({ ...services, database: await openDatabase(sourceDatabase) }, { isStress });
  const destDatabase = await openDatabaseAsync(DATABASE_FILE_NAME);
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
  await sourceDatabase.closeAsync();
  await destDatabase.closeAsync();
}

/** Opens the device's database, with the sample farm in it if it has no books and `sampleData` is set. */
export async function openDevDatabase(
  services: DeviceServices,
  { sampleData }: DevOptions,
): Promise<Database> {
  const database = await openDeviceDatabase();
  if (sampleData === null || (await getOrganisation({ ...services, database })) !== null) return database;
  await database.destroy();
  await writeSampleFile(services, sampleData === 'stress');
  return openDeviceDatabase();
}
