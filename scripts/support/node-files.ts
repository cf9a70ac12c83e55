import { appendFile, open, stat, writeFile } from 'node:fs/promises';
import { basename } from 'node:path';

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

export async function createNodeFile(path: string): Promise<WritableFile> {
  await writeFile(path, '');
  return { uri: path, appendText: (text) => appendFile(path, text) };
}
