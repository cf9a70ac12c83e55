import type { ErrorCode } from '@/core/common/error-codes';
import { createFailure, createSuccess, type Result } from '@/core/common/result';

import { MAX_IMPORT_BYTES, MAX_IMPORT_MEGABYTES } from '../limits';

const BINARY_SIGNATURES: { bytes: number[]; code: ErrorCode }[] = [
  // ZIP container: .xlsx, .ods and .numbers.
  { bytes: [0x50, 0x4b, 0x03, 0x04], code: 'fileIsWorkbook' },
  // OLE container: .xls and password-protected .xlsx.
  { bytes: [0xd0, 0xcf, 0x11, 0xe0], code: 'fileIsWorkbook' },
  { bytes: [0x25, 0x50, 0x44, 0x46], code: 'fileIsPdf' },
];

/** Some programs save an HTML table or an XML spreadsheet with the extension .xls. */
const MARKUP_PATTERN = /^\s*<(\?xml|!doctype|html|table)/i;

/** Call this before reading a picked file, so that an oversized one is never loaded. */
export function checkFileSize(byteCount: number): Result<void> {
  return byteCount > MAX_IMPORT_BYTES
    ? createFailure({ code: 'importTooLarge', params: { megabytes: MAX_IMPORT_MEGABYTES } })
    : createSuccess(undefined);
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    // Hermes implements TextDecoder natively, including `fatal`.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Returns the text of `bytes` with `\n` line endings and no byte-order marks. */
export function decodeFile(bytes: Uint8Array): Result<string> {
  const sizeResult = checkFileSize(bytes.length);
  if (!sizeResult.ok) return sizeResult;
  const signature = BINARY_SIGNATURES.find((candidate) =>
    candidate.bytes.every((byte, index) => bytes[index] === byte),
  );
  if (signature) return createFailure({ code: signature.code });

  const text = decodeUtf8(bytes);
  // ASCII saved as UTF-16 without a byte-order mark is valid UTF-8 with a NUL after each character.
  if (text === null || text.includes('\0')) return createFailure({ code: 'fileNotUtf8' });
  if (MARKUP_PATTERN.test(text)) return createFailure({ code: 'fileIsWorkbook' });
  return createSuccess(text.replaceAll('\uFEFF', '').replace(/\r\n?/g, '\n'));
}
