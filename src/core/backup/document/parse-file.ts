import type { ReadableFile } from '@/core/common/devices/files';
import { processInChunks, type ProgressListener, yieldToEventLoop } from '@/core/common/progress';
import { rejectInput } from '@/core/common/result';

import { MAX_REFORMATTED_BYTE_COUNT } from '../limits';
import {
  checkFormatAndVersion,
  type DocumentFormat,
  type DocumentVisitor,
  isJsonObject,
  parseJson,
} from './format';
import { createLineParser, HEADER_LINE_PATTERN } from './line-parser';

const READ_BYTE_COUNT = 512 * 1024;
/** Parsing less at a time keeps the tasks short and the heap small. */
const PARSE_BYTE_COUNT = 96 * 1024;
const CHUNK_ROW_COUNT = 500;
const SAMPLE_BYTE_COUNT = 4096;
const LINE_FEED = 0x0a;
const IDENTITY_PATTERN = /"format"\s*:\s*"([^"]*)"\s*,\s*"version"\s*:\s*(\d+)/;
const DOCUMENT_END_PATTERN = /\][\s,]*\}\s*$/;

function readBytes(file: ReadableFile, offset: number, length: number): Promise<Uint8Array> {
  return file.readBytes(offset, length).catch(() => rejectInput({ code: 'fileReadFailed' }));
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return rejectInput({ code: 'backupMalformed' });
  }
}

/** Returns at least one whole line from `offset`. A line feed is never part of a multi-byte character. */
async function readWholeLines(file: ReadableFile, offset: number): Promise<Uint8Array> {
  for (let length = READ_BYTE_COUNT; length <= MAX_REFORMATTED_BYTE_COUNT; length *= 2) {
    const bytes = await readBytes(file, offset, length);
    if (bytes.length < length) return bytes;
    const lineFeedIndex = bytes.lastIndexOf(LINE_FEED);
    if (lineFeedIndex >= 0) return bytes.subarray(0, lineFeedIndex + 1);
  }
  return rejectInput({ code: 'backupMalformed' });
}

/** Splits `bytes` at the first line feed after each `PARSE_BYTE_COUNT` bytes. */
function splitAtLines(bytes: Uint8Array): Uint8Array[] {
  const slices: Uint8Array[] = [];
  let start = 0;
  while (start < bytes.length) {
    const lineFeedIndex = bytes.indexOf(LINE_FEED, start + PARSE_BYTE_COUNT);
    const end = lineFeedIndex < 0 ? bytes.length : lineFeedIndex + 1;
    slices.push(bytes.subarray(start, end));
    start = end;
  }
  return slices;
}

/** Parses a file in the layout of `writeDocument`, in bounded memory. */
export async function parseFileByLine(
  file: ReadableFile,
  visitor: DocumentVisitor,
  onProgress?: ProgressListener,
): Promise<void> {
  const parser = createLineParser(visitor);
  let offset = 0;
  while (offset < file.byteCount) {
    const bytes = await readWholeLines(file, offset);
    if (bytes.length === 0) rejectInput({ code: 'fileReadFailed' });
    for (const slice of splitAtLines(bytes)) {
      await parser.parseLines(decodeText(slice));
      await yieldToEventLoop();
    }
    offset += bytes.length;
    onProgress?.({ completedCount: offset, totalCount: file.byteCount });
  }
  parser.finishParsing();
}

/** Parses a small file in any JSON layout. */
export async function parseWholeFile(
  file: ReadableFile,
  visitor: DocumentVisitor,
  onProgress?: ProgressListener,
): Promise<void> {
  if (file.byteCount > MAX_REFORMATTED_BYTE_COUNT) rejectInput({ code: 'backupMalformed' });
  const document = parseJson(decodeText(await readBytes(file, 0, file.byteCount)));
  if (!isJsonObject(document)) rejectInput({ code: 'backupUnrecognised' });
  const { format, version, exportedAt, controlTotals, rowCounts, ...members } = document;
  visitor.visitHeader({ format, version, exportedAt, controlTotals, rowCounts });

  const entries = Object.entries(members);
  for (const [index, [name, value]] of entries.entries()) {
    if (Array.isArray(value) && value.length > 0) {
      await processInChunks(value, CHUNK_ROW_COUNT, (rows) => visitor.visitMember(name, rows));
    } else {
      await visitor.visitMember(name, value);
    }
    onProgress?.({ completedCount: index + 1, totalCount: entries.length });
  }
}

async function readSample(file: ReadableFile, offset: number): Promise<string> {
  return new TextDecoder().decode(await readBytes(file, Math.max(offset, 0), SAMPLE_BYTE_COUNT));
}

/** Rejects a file that neither parser accepts with the most specific cause that its two ends show. */
export async function rejectMalformedFile(file: ReadableFile, format: DocumentFormat): Promise<never> {
  if (file.byteCount === 0) rejectInput({ code: 'backupTruncated' });
  const start = await readSample(file, 0);
  // UTF-16 has a zero byte beside each ASCII character.
  if (start.includes('"\0f\0o\0r\0m\0a\0t\0"')) rejectInput({ code: 'backupNotUtf8' });
  const [, foundFormat, version] = IDENTITY_PATTERN.exec(start) ?? [];
  checkFormatAndVersion({ format: foundFormat, version: Number(version) }, format);

  const end = await readSample(file, file.byteCount - SAMPLE_BYTE_COUNT);
  if (!DOCUMENT_END_PATTERN.test(end)) rejectInput({ code: 'backupTruncated' });
  const firstLine = start.slice(0, start.indexOf('\n') + 1);
  if (file.byteCount > MAX_REFORMATTED_BYTE_COUNT && !HEADER_LINE_PATTERN.test(firstLine.trim())) {
    rejectInput({ code: 'backupReformatted', params: { megabytes: MAX_REFORMATTED_BYTE_COUNT / 1e6 } });
  }
  return rejectInput({ code: 'backupMalformed' });
}
