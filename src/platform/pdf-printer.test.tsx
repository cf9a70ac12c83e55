import { printToFileAsync } from 'expo-print';

import { devicePdfPrinter } from './pdf-printer';

const mockMove = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: class {
    uri: string;
    move = mockMove;

    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }

    get parentDirectory() {
      return this.uri.slice(0, this.uri.lastIndexOf('/'));
    }
  },
}));

const DOCUMENT = { html: '<p>Report</p>', width: 595, height: 842, margin: 34 };

beforeEach(() => {
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/1B7C.pdf', numberOfPages: 1 });
});

test('prints with the page size and the margin of the document', async () => {
  await devicePdfPrinter.printToFile(DOCUMENT, 'sales.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 595,
      height: 842,
      margins: { top: 34, right: 34, bottom: 34, left: 34 },
    }),
  );
});

test('renames the file inside the Print directory, replacing an earlier export', async () => {
  const uri = await devicePdfPrinter.printToFile(DOCUMENT, 'sales.pdf');

  expect(uri).toBe('file:///cache/Print/sales.pdf');
  expect(mockMove).toHaveBeenLastCalledWith(expect.objectContaining({ uri }), { overwrite: true });
});

test('converts a failed print to a FileError', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('PdfWriteException'));

  await expect(devicePdfPrinter.printToFile(DOCUMENT, 'sales.pdf')).rejects.toMatchObject({
    code: 'fileWriteFailed',
  });
});
