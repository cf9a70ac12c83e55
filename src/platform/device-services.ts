import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Storage } from 'expo-sqlite/kv-store';
import { Appearance } from 'react-native';

import { createIdGenerator } from '@/core/common/id-generator';
import type { DeviceServices } from '@/services/services';

import { deviceAuthenticator } from './authenticator';
import { showConfirmationAlert } from './confirm';
import { deviceCryptography } from './cryptography';
import { deviceDatabaseRecovery } from './database-recovery';
import { NativeDatePicker } from './date-picker';
import { deviceDocumentPicker } from './document-picker';
import { deviceFileCache } from './file-cache';
import { deviceHaptics } from './haptics';
import { devicePdfPrinter } from './pdf-printer';
import { deviceScreenProtection } from './screen-protection';
import { deviceSecureStorage } from './secure-storage';
import { deviceShareSheet } from './share-sheet';

export function createDeviceServices(): DeviceServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    authenticator: deviceAuthenticator,
    clock: { now: () => new Date() },
    confirm: showConfirmationAlert,
    cryptography: deviceCryptography,
    databaseRecovery: deviceDatabaseRecovery,
    DatePicker: NativeDatePicker,
    deviceLanguageCode: getLocales()[0].languageCode,
    documentPicker: deviceDocumentPicker,
    fileCache: deviceFileCache,
    generateId: createIdGenerator(),
    haptics: deviceHaptics,
    pdfPrinter: devicePdfPrinter,
    preferenceStorage: Storage,
    screenProtection: deviceScreenProtection,
    secureStorage: deviceSecureStorage,
    setNativeTheme: (preference) => Appearance.setColorScheme(preference === 'system' ? 'auto' : preference),
    shareSheet: deviceShareSheet,
  };
}
