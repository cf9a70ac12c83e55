import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { getOrganisation } from '@/core/settings/organisation';
import type { Database } from '@/db/tables';
import { openDeviceDatabase } from '@/platform/device-database';
import { createDeviceServices } from '@/platform/device-services';
import { Root } from '@/root';
import type { DeviceServices } from '@/services/services';

import { createBrowserStandIns } from './browser/browser-stand-ins';
import { InsetRoot } from './browser/inset-root';
import { readDevOptions } from './dev-options';
import { createFakeAuthenticator } from './fake-authenticator';
import { createSampleFarm } from './sample-farm/create-sample-farm';

const options = readDevOptions();

const services: DeviceServices = {
  ...createDeviceServices(),
  authenticator: createFakeAuthenticator(options.authentication),
  ...(Platform.OS === 'web' ? createBrowserStandIns() : {}),
};

async function openDevDatabase(): Promise<Database> {
  const context = { ...services, database: await openDeviceDatabase() };
  if (options.sampleData !== null && (await getOrganisation(context)) === null) {
    await createSampleFarm(context, { isStress: options.sampleData === 'stress' });
  }
  return context.database;
}

export function DevApp(): ReactNode {
  const AppRoot = options.hasInsets ? InsetRoot : Root;
  return <AppRoot services={services} openDatabase={openDevDatabase} />;
}
