import { appendFile, closeSync, openSync } from 'node:fs';
import { open, stat, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { promisify } from 'node:util';

import type { ReadableFile, WritableFile } from '@/core/common/devices/files';

export async function openNodeFile(path: string): Promise<ReadableFile> {
  const { size } = await stat(path);
  return {
    name: basename(path),
    byteCount: size,
    async readBytes(offset, length) {
      const handle = await open(path);
      try {
        const { buffer, bytesRead } = await handle.read(Buffer.allocUnsafe(length), 0, length, offset);
        return buffer.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
  };
}

/** Like the device's file, it opens and closes synchronously around one asynchronous write. */
async function appendText(path: string, text: string): Promise<void> {
  const descriptor = openSync(path, 'a');
  try {
    await promisify(appendFile)(descriptor, text);
  } finally {
    closeSync(descriptor);
  }
}

export async function createNodeFile(path: string): Promise<WritableFile> {
  await writeFile(path, '');
  return { uri: path, appendText: (text) => appendText(path, text) };
}
