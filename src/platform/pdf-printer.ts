import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { runFileOperation } from '@/core/common/devices/files';
import type { PdfPrinter } from '@/core/common/devices/pdf-printer';

export const devicePdfPrinter: PdfPrinter = {
  printToFile: ({ html, width, height, margin }, fileName) =>
    runFileOperation('fileWriteFailed', async () => {
      // iOS takes the margins from `margins` and Android from the document. `textZoom` ignores Android's font size.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
      // expo-print writes a random name in the cache directory `Print`, which `deviceFileCache` deletes at launch.
      const printedFile = new File(uri);
      const namedFile = new File(printedFile.parentDirectory, fileName);
      await printedFile.move(namedFile, { overwrite: true });
      return namedFile.uri;
    }),
};
