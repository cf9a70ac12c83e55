import type { DocumentPicker, FileCache, ShareSheet } from '@/core/common/devices/files';

/** The content of each cached file, by URI. The URI of a file is its name. */
const cachedParts = new Map<string, string[]>();

export const browserFileCache: FileCache = {
  async createFile(fileName) {
    const parts: string[] = [];
    cachedParts.set(fileName, parts);
    return { uri: fileName, appendText: async (text) => void parts.push(text) };
  },
  deleteFiles: async () => cachedParts.clear(),
};

/** Downloads the file. */
export const browserShareSheet: ShareSheet = {
  async shareFile(uri) {
    const parts = cachedParts.get(uri);
    if (!parts) throw new RangeError(`uri must name a cached file, received ${uri}`);
    const href = URL.createObjectURL(new Blob(parts));
    Object.assign(document.createElement('a'), { href, download: uri }).click();
    URL.revokeObjectURL(href);
  },
};

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserDocumentPicker: DocumentPicker = {
  async pickFile() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    };
  },
};
