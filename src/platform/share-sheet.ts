import { shareAsync } from 'expo-sharing';

import { type FileExtension, runFileOperation, type ShareSheet } from '@/core/common/devices/files';

const FILE_TYPES: Record<FileExtension, { mimeType: string; UTI: string }> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
};

export const deviceShareSheet: ShareSheet = {
  shareFile: (uri, extension) =>
    runFileOperation('fileShareFailed', () => shareAsync(uri, FILE_TYPES[extension])),
};
