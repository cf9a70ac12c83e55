import type { ComponentType } from 'react';

import type { CoreContext } from '@/core/common/context';
import type { Authenticator } from '@/core/common/devices/authenticator';
import type { Confirm } from '@/core/common/devices/confirm';
import type { Cryptography } from '@/core/common/devices/cryptography';
import type { DatabaseRecovery } from '@/core/common/devices/database-recovery';
import type { DocumentPicker, FileCache, ShareSheet } from '@/core/common/devices/files';
import type { Haptics } from '@/core/common/devices/haptics';
import type { KeyValueStorage } from '@/core/common/devices/key-value-storage';
import type { PdfPrinter } from '@/core/common/devices/pdf-printer';
import type { ScreenProtection } from '@/core/common/devices/screen-protection';
import type { DatePickerProps } from '@/ui/date-picker-props';
import type { ThemePreference } from '@/ui/theme/theme';

/** Everything that the app needs from the device. An entry point creates it and passes it to `Root`. */
export interface Services extends CoreContext {
  appVersion: string;
  authenticator: Authenticator;
  confirm: Confirm;
  cryptography: Cryptography;
  databaseRecovery: DatabaseRecovery;
  DatePicker: ComponentType<DatePickerProps>;
  /** The ISO 639 code of the device's first language. */
  deviceLanguageCode: string | null;
  documentPicker: DocumentPicker;
  fileCache: FileCache;
  haptics: Haptics;
  pdfPrinter: PdfPrinter;
  /** For values that are not secret and describe this phone: theme, language, time of the last backup. */
  preferenceStorage: KeyValueStorage;
  screenProtection: ScreenProtection;
  secureStorage: KeyValueStorage;
  shareSheet: ShareSheet;
  /** Makes system dialogs, pickers and the keyboard follow the app's theme. */
  setNativeTheme: (preference: ThemePreference) => void;
}

/** The services that exist before the database is open. */
export type DeviceServices = Omit<Services, 'database'>;
