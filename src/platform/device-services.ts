import { getLocales } from 'expo-localization';
import { Storage } from 'expo-sqlite/kv-store';
import { Appearance } from 'react-native';
import { v7 as generateUuid } from 'uuid';

import type { DeviceServices } from '@/services/services';

import { deviceAuthenticator } from './authenticator';
import { showConfirmationAlert } from './confirm';
import { deviceCryptography } from './cryptography';
import { NativeDatePicker } from './date-picker';
import { deviceHaptics } from './haptics';
import { deviceScreenProtection } from './screen-protection';
import { deviceSecureStorage } from './secure-storage';

export function createDeviceServices(): DeviceServices {
  return {
    authenticator: deviceAuthenticator,
    clock: { now: () => new Date() },
    confirm: showConfirmationAlert,
    cryptography: deviceCryptography,
    DatePicker: NativeDatePicker,
    deviceLanguageCode: getLocales()[0].languageCode,
    generateId: () => generateUuid(),
    haptics: deviceHaptics,
    preferenceStorage: Storage,
    screenProtection: deviceScreenProtection,
    secureStorage: deviceSecureStorage,
    setNativeTheme: (preference) => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
  };
}
