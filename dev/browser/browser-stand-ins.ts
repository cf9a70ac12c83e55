import type { DeviceServices } from '@/services/services';

import { showConfirmationDialog } from './confirm';
import { browserDatabaseRecovery } from './database-recovery';
import { BrowserDatePicker } from './date-picker';
import { browserDocumentPicker, browserFileCache, browserShareSheet } from './files';
import { createLocalStorage } from './local-storage';
import { browserPdfPrinter } from './pdf-printer';

/** Replacements for the services that a browser lacks. */
export function createBrowserStandIns(): Partial<DeviceServices> {
  return {
    confirm: showConfirmationDialog,
    databaseRecovery: browserDatabaseRecovery,
    DatePicker: BrowserDatePicker,
    documentPicker: browserDocumentPicker,
    fileCache: browserFileCache,
    pdfPrinter: browserPdfPrinter,
    preferenceStorage: createLocalStorage('preferences'),
    screenProtection: { hideFromAppSwitcher: async () => {}, setDialogsHidden: async () => {} },
    secureStorage: createLocalStorage('secure'),
    setNativeTheme: (preference) => {
      document.documentElement.style.colorScheme = preference === 'system' ? 'light dark' : preference;
    },
    shareSheet: browserShareSheet,
  };
}
