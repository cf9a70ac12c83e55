export interface ReadableFile {
  name: string;
  /** Known without reading the file, so that a limit can be checked first. */
  byteCount: number;
  /** Returns fewer than `length` bytes only at the end of the file. Rejects with a `FileError`. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface WritableFile {
  uri: string;
  /** Appends `text` as UTF-8. Rejects with a `FileError`. */
  appendText(text: string): Promise<void>;
}

/** Temporary files in the app's cache. */
export interface FileCache {
  /** Creates an empty file, replacing an earlier one of that name. Rejects with a `FileError`. */
  createFile(fileName: string): Promise<WritableFile>;
  /** Deletes every exported, printed and picked file. It is called at launch. */
  deleteFiles(): Promise<void>;
}

/** `table` is a cash book, a master list or a bank statement. */
export type DocumentKind = 'table' | 'json';

export interface DocumentPicker {
  /** Resolves to null if the user cancels. Rejects with a `FileError`. */
  pickFile(kind: DocumentKind): Promise<ReadableFile | null>;
}

export type FileExtension = 'csv' | 'json' | 'pdf';

export interface ShareSheet {
  /** Resolves the same way whether the user shares or cancels. Rejects with a `FileError`. */
  shareFile(uri: string, extension: FileExtension): Promise<void>;
}

export type FileErrorCode = 'fileReadFailed' | 'fileWriteFailed' | 'fileShareFailed';

/** A failed device call, such as a write to full storage. */
export class FileError extends Error {
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, cause: unknown) {
    super(`file operation failed with code ${code}`, { cause });
    this.name = 'FileError';
    this.code = code;
  }
}

/** Runs `operation` and converts any failure to a `FileError` with `code`. */
export async function runFileOperation<Value>(
  code: FileErrorCode,
  operation: () => Promise<Value>,
): Promise<Value> {
  try {
    return await operation();
  } catch (error) {
    throw new FileError(code, error);
  }
}
