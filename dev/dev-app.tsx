import './browser/covered-screens.css';

import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Database } from '@/db/tables';
import { createDeviceServices } from '@/platform/device-services';
import { Root } from '@/root';
import type { DeviceServices } from '@/services/services';

import { createBrowserStandIns } from './browser/browser-stand-ins';
import { InsetRoot } from './browser/inset-root';
import { readDevOptions } from './dev-options';
import { createFakeAuthenticator } from './fake-authenticator';
import { openDevDatabase } from './open-dev-database';

const options = readDevOptions();

const services: DeviceServices = {
  ...createDeviceServices(),
  authenticator: createFakeAuthenticator(options.authentication),
  ...(Platform.OS === 'web' ? createBrowserStandIns() : {}),
};

const openDatabase = (): Promise<Database> => openDevDatabase(services, options);

export function DevApp(): ReactNode {
  const AppRoot = options.hasInsets ? InsetRoot : Root;
  return <AppRoot services={services} openDatabase={openDatabase} />;
}
