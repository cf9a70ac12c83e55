import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { type FileCache, runFileOperation } from '@/core/common/devices/files';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** The cache directories of this module, expo-document-picker, expo-print and expo-sharing. */
const DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print', 'expo-sharing-tmp'];

// On iOS, `File.write` with `append` raises an Objective-C exception when storage is full. A handle rejects.
async function appendText(file: File, text: string): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    await handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
}

export const deviceFileCache: FileCache = {
  createFile: (fileName) =>
    runFileOperation('fileWriteFailed', async () => {
      const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
      file.create({ intermediates: true, overwrite: true });
      return {
        uri: file.uri,
        appendText: (text) => runFileOperation('fileWriteFailed', () => appendText(file, text)),
      };
    }),

  async deleteFiles() {
    for (const name of DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
