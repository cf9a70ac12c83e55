import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceDatabaseRecovery } from './database-recovery';
import { deviceDocumentPicker } from './document-picker';
import { deviceFileCache } from './file-cache';
import { deviceShareSheet } from './share-sheet';

const mockDisk = { files: new Map(), openHandleCount: 0, isFull: false };

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ defaultDatabaseDirectory: '/SQLite', openDatabaseAsync: jest.fn() }));
jest.mock('@/db/open-database', () => ({ openDatabase: jest.fn() }));

// As in the native module, `open`, `delete` and `rename` throw for a missing path, and `create` and `rename`
// for an existing destination.
jest.mock('expo-file-system', () => {
  class Directory {
    constructor(...segments) {
      this.uri = segments.join('/');
    }
    listUris() {
      return [...mockDisk.files.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error('path does not exist');
      for (const uri of this.listUris()) mockDisk.files.delete(uri);
    }
  }

  class File extends Directory {
    get size() {
      return mockDisk.files.get(this.uri).length;
    }
    create({ overwrite }) {
      if (this.exists && !overwrite) throw new Error('file already exists');
      mockDisk.files.set(this.uri, Buffer.alloc(0));
    }
    rename(newName) {
      const newUri = this.uri.replace(/[^/]+$/, newName);
      if (mockDisk.files.has(newUri)) throw new Error('destination already exists');
      const bytes = mockDisk.files.get(this.uri);
      this.delete();
      mockDisk.files.set(newUri, bytes);
    }
    open(mode) {
      if (!this.exists) throw new Error('file does not exist');
      const { uri } = this;
      mockDisk.openHandleCount += 1;
      return {
        offset: mode === 'wa' ? this.size : 0,
        async readBytes(length) {
          return mockDisk.files.get(uri).subarray(this.offset, this.offset + length);
        },
        async writeBytes(bytes) {
          if (mockDisk.isFull) throw new Error('no space left on device');
          mockDisk.files.set(uri, Buffer.concat([mockDisk.files.get(uri).subarray(0, this.offset), bytes]));
        },
        close: () => (mockDisk.openHandleCount -= 1),
      };
    }
  }

  return { Directory, File, FileMode: { Append: 'wa', ReadOnly: 'r' }, Paths: { cache: 'cache' } };
});

function setFiles(textByUri) {
  mockDisk.files = new Map(Object.entries(textByUri).map(([uri, text]) => [uri, Buffer.from(text)]));
}

function readFiles() {
  return Object.fromEntries([...mockDisk.files].map(([uri, bytes]) => [uri, String(bytes)]));
}

beforeEach(() => {
  Object.assign(mockDisk, { files: new Map(), openHandleCount: 0, isFull: false });
});

describe('file cache', () => {
  test('replaces an earlier file and appends UTF-8', async () => {
    setFiles({ 'cache/Exports/a.csv': 'earlier' });

    const file = await deviceFileCache.createFile('a.csv');
    await file.appendText('\uFEFFname,');
    await file.appendText('खाद');

    expect(readFiles()).toEqual({ [file.uri]: '\uFEFFname,खाद' });
  });

  test('reports full storage and closes the handle', async () => {
    const file = await deviceFileCache.createFile('a.csv');
    mockDisk.isFull = true;

    await expect(file.appendText('a')).rejects.toMatchObject({ code: 'fileWriteFailed' });
    expect(mockDisk.openHandleCount).toBe(0);
  });

  test('deletes exported, picked and printed files only', async () => {
    setFiles({
      'cache/Exports/a': '',
      'cache/DocumentPicker/b': '',
      'cache/Print/c': '',
      'cache/font.ttf': '',
    });

    await deviceFileCache.deleteFiles();

    expect(readFiles()).toEqual({ 'cache/font.ttf': '' });
  });
});

describe('document picker', () => {
  function pickCopy() {
    setFiles({ 'cache/DocumentPicker/1.csv': '0123456789' });
    const asset = { uri: 'cache/DocumentPicker/1.csv', name: 'book.csv', size: null };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    return deviceDocumentPicker.pickFile('table');
  }

  test('gives the original name and the size of the copy when the provider has none', async () => {
    expect(await pickCopy()).toMatchObject({ name: 'book.csv', byteCount: 10 });
  });

  test('reads from an offset up to the end and closes the handle', async () => {
    const file = await pickCopy();

    expect(String(await file.readBytes(7, 100))).toBe('789');
    expect(mockDisk.openHandleCount).toBe(0);
  });

  test('reports a copy that the system has evicted', async () => {
    const file = await pickCopy();
    setFiles({});

    await expect(file.readBytes(0, 1)).rejects.toMatchObject({ code: 'fileReadFailed' });
  });

  test('resolves to null when cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceDocumentPicker.pickFile('json')).toBeNull();
  });

  test('reports a failed copy', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('FileNotFoundException'));

    await expect(deviceDocumentPicker.pickFile('json')).rejects.toMatchObject({ code: 'fileReadFailed' });
  });

  test.each([
    ['table', 'text/comma-separated-values'],
    ['table', 'application/vnd.ms-excel'],
    ['table', 'application/octet-stream'],
    ['json', 'application/json'],
    ['json', 'application/octet-stream'],
  ])('accepts a %s file of type %s', async (kind, mimeType) => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    await deviceDocumentPicker.pickFile(kind);

    expect(jest.mocked(getDocumentAsync).mock.lastCall[0].type).toContain(mimeType);
  });
});

describe('share sheet', () => {
  test('declares the type of the file to both platforms', async () => {
    await deviceShareSheet.shareFile('a.json', 'json');

    expect(shareAsync).toHaveBeenCalledWith('a.json', { mimeType: 'application/json', UTI: 'public.json' });
  });

  test('reports a sheet that cannot open', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('SharingInProgressException'));

    await expect(deviceShareSheet.shareFile('a.csv', 'csv')).rejects.toMatchObject({
      code: 'fileShareFailed',
    });
  });
});

describe('database recovery', () => {
  const DIRECTORY = 'file:///SQLite';

  test('deletes only an abandoned replacement before it opens a new one', async () => {
    setFiles({ [`${DIRECTORY}/farm-finance.db`]: 'old', [`${DIRECTORY}/replacement.db-wal`]: 'abandoned' });

    await deviceDatabaseRecovery.openReplacement();

    expect(readFiles()).toEqual({ [`${DIRECTORY}/farm-finance.db`]: 'old' });
  });

  test('keeps the unreadable database and its log under another name', async () => {
    jest.spyOn(Date, 'now').mockReturnValueOnce(7);
    setFiles({
      [`${DIRECTORY}/farm-finance.db`]: 'old',
      [`${DIRECTORY}/farm-finance.db-wal`]: 'old log',
      [`${DIRECTORY}/farm-finance.db-journal`]: 'old journal',
      [`${DIRECTORY}/replacement.db`]: 'new',
    });

    await deviceDatabaseRecovery.activateReplacement();

    expect(readFiles()).toEqual({
      [`${DIRECTORY}/farm-finance.db`]: 'new',
      [`${DIRECTORY}/unreadable-7.db`]: 'old',
      [`${DIRECTORY}/unreadable-7.db-wal`]: 'old log',
      [`${DIRECTORY}/unreadable-7.db-journal`]: 'old journal',
    });
  });
});
