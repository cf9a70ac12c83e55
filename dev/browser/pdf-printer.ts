import type { PdfPrinter } from '@/core/common/devices/pdf-printer';

import { browserFileCache } from './files';

/** A page cannot print to a file, so this caches the document as HTML, which the browser can then print. */
export const browserPdfPrinter: PdfPrinter = {
  async printToFile({ html }, fileName) {
    const file = await browserFileCache.createFile(`${fileName}.html`);
    await file.appendText(html);
    return file.uri;
  },
};
