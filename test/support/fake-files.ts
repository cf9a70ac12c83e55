import type {
  DocumentPicker,
  FileCache,
  ReadableFile,
  ShareSheet,
  WritableFile,
} from '@/core/common/devices/files';
import type { PdfPrinter } from '@/core/common/devices/pdf-printer';

export function createReadableFile(content: string | Uint8Array, name = 'file'): ReadableFile {
  const bytes = Buffer.from(content);
  return {
    name,
    byteCount: bytes.length,
    readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export interface MemoryFile extends WritableFile {
  text: string;
}

export function createWritableFile(uri = 'file'): MemoryFile {
  const file: MemoryFile = {
    uri,
    text: '',
    async appendText(text) {
      file.text += text;
    },
  };
  return file;
}

export interface FakeFileServices {
  fileCache: FileCache & { files: Map<string, MemoryFile> };
  /** Without a call of `setNextFile`, the user cancels the picker. */
  documentPicker: DocumentPicker & { setNextFile(content: string | Uint8Array, name?: string): void };
  /** The text of a printed file is the HTML of its document. */
  pdfPrinter: PdfPrinter;
  shareSheet: ShareSheet & { sharedFiles: { name: string; text: string }[] };
}

/** In-memory file services. The URI of a file is its name. */
export function createFakeFileServices(): FakeFileServices {
  const files = new Map<string, MemoryFile>();
  const sharedFiles: { name: string; text: string }[] = [];
  const filesToPick: ReadableFile[] = [];
  return {
    fileCache: {
      files,
      async createFile(fileName) {
        const file = createWritableFile(fileName);
        files.set(fileName, file);
        return file;
      },
      deleteFiles: async () => files.clear(),
    },
    documentPicker: {
      setNextFile: (content, name) => void filesToPick.push(createReadableFile(content, name)),
      pickFile: async () => filesToPick.shift() ?? null,
    },
    pdfPrinter: {
      async printToFile({ html }, fileName) {
        files.set(fileName, { ...createWritableFile(fileName), text: html });
        return fileName;
      },
    },
    shareSheet: {
      sharedFiles,
      async shareFile(uri) {
        const file = files.get(uri);
        if (!file) throw new RangeError(`uri must name a cached file, received ${uri}`);
        sharedFiles.push({ name: uri, text: file.text });
      },
    },
  };
}
