import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { openDeviceDatabase } from '@/platform/device-database';
import { createDeviceServices } from '@/platform/device-services';
import { Root } from '@/root';

const services = createDeviceServices();

function App(): ReactNode {
  return <Root services={services} openDatabase={openDeviceDatabase} />;
}

registerRootComponent(App);
