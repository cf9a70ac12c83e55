import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import { type DocumentKind, type DocumentPicker, runFileOperation } from '@/core/common/devices/files';

// On Android the app that holds a file chooses its type, and the picker disables every type not listed.
// Messaging apps and downloads often report `application/octet-stream`, as does JSON before Android 10.
const GENERIC_MIME_TYPES = ['text/*', 'application/octet-stream'];

const MIME_TYPES: Record<DocumentKind, string[]> = {
  table: [
    'text/csv',
    'text/comma-separated-values',
    'application/csv',
    // The type of a CSV file mailed from Windows, and of the text statements that banks name `.xls`.
    'application/vnd.ms-excel',
    // A workbook can be picked so that the reader can explain how to save it as CSV.
    'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ...GENERIC_MIME_TYPES,
  ],
  json: ['application/json', ...GENERIC_MIME_TYPES],
};

async function readBytes(file: File, offset: number, length: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const deviceDocumentPicker: DocumentPicker = {
  pickFile: (kind) =>
    runFileOperation('fileReadFailed', async () => {
      // A cloud provider's file may have no size and no random access. The copy has both.
      const { assets } = await getDocumentAsync({ type: MIME_TYPES[kind], copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        byteCount: file.size,
        readBytes: (offset, length) =>
          runFileOperation('fileReadFailed', () => readBytes(file, offset, length)),
      };
    }),
};
